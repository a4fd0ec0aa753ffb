from dataclasses import replace

from lxml import etree

from scorelark.exporters.chunks import count_chunks, find_changed_chunks, write_chunks
from tests.exporters.builders import build_exact_revision, change_note


def build_ten_measures():
    return build_exact_revision({"flute": "F5:4*10", "bass_guitar": "r:14 C2:4"}, chords={0: "F", 16: "C"})


def parse_chunk(revision, index):
    return etree.fromstring(write_chunks(revision, [index])[0].music_xml.encode())


def test_chunks_cover_every_measure_and_skip_unknown_indices():
    revision = build_ten_measures()

    chunks = write_chunks(revision, range(-1, count_chunks(revision) + 1))

    assert [(chunk.first_measure_index, chunk.measure_count) for chunk in chunks] == [(0, 4), (4, 4), (8, 2)]


def test_a_part_with_tab_appears_twice_and_every_part_has_the_chords():
    assert parse_chunk(build_ten_measures(), 1).xpath("part[.//harmony]/@id") == ["p1", "p2", "p2_tab"]


def test_a_later_chunk_repeats_the_attributes_with_a_hidden_meter():
    attributes = parse_chunk(build_ten_measures(), 1).find(".//attributes")

    assert [child.tag for child in attributes] == ["divisions", "key", "time", "clef"]
    assert attributes.find("time").get("print-object") == "no"


def test_a_tie_continues_into_the_next_chunk_with_the_note_id():
    root = parse_chunk(build_ten_measures(), 1)

    assert root.xpath(".//note[tie/@type='stop']/@id") == ["n5_960", "n5_960_tab"]


def test_an_edit_changes_only_its_chunk():
    revision = build_ten_measures()

    assert find_changed_chunks(revision, change_note(revision, "n4", pitch_midi=79, spelling="G")) == [0]


def test_an_edit_that_calls_for_a_courtesy_accidental_changes_the_next_chunk():
    revision = build_ten_measures()

    assert find_changed_chunks(revision, change_note(revision, "n4", pitch_midi=78, spelling="F#")) == [0, 1]


def test_a_new_composer_changes_no_chunk():
    revision = build_ten_measures()

    assert find_changed_chunks(revision, replace(revision, number=2, composer="Traditional")) == []
