from dataclasses import replace

import pytest

from scorelark.domain.chord_symbols import QUALITY_INTERVALS
from scorelark.domain.instruments import Mode
from scorelark.domain.revision import StringFret, Technique
from tests.exporters.builders import (
    build_band_revision,
    build_exact_revision,
    build_pedal_marks,
    change_note,
    export_music_xml,
)
from tests.exporters.readers import list_expected_notes, read_music_xml_notes


def test_every_note_of_a_band_score_is_read_back():
    revision = build_band_revision()

    assert read_music_xml_notes(export_music_xml(revision), revision.start_tick) == list_expected_notes(revision)


def test_every_part_starts_with_the_pickup_and_ends_with_a_final_barline():
    for part in export_music_xml(build_band_revision()).iterfind("part"):
        assert dict(part[0].attrib) == {"number": "0", "implicit": "yes"}
        assert part[-1].findtext("barline/bar-style") == "light-heavy"


def test_a_compound_meter_has_a_dotted_quarter_tempo_mark():
    root = export_music_xml(build_exact_revision({"flute": "C5:3"}, "6/8", tempo_bpm=60))

    assert [child.text for child in root.find(".//metronome")] == ["quarter", None, "60"]
    assert root.find(".//sound").get("tempo") == "90"


def test_swing_is_a_word_over_straight_eighths():
    root = export_music_xml(build_exact_revision({"flute": "C5:1/2*8"}, is_swing=True))

    assert root.xpath(".//words/text()") == ["Swing"]
    assert set(root.xpath(".//type/text()")) == {"eighth"}


def test_a_single_part_has_multi_measure_rests():
    revision = build_exact_revision({"flute": "C5:4 r:12 C5:4", "cello": "C3:20"})

    assert export_music_xml(revision).find(".//multiple-rest") is None
    assert export_music_xml(revision, part_ids=("p1",)).xpath(".//multiple-rest/text()") == ["3"]


def test_the_chord_in_force_is_restated_after_a_multi_measure_rest():
    root = export_music_xml(build_exact_revision({"flute": "C5:4 r:8 B4:4"}, chords={0: "C", 4: "F", 8: "G"}))

    assert [measure.findtext(".//root-step") for measure in root.iter("measure")] == ["C", None, None, "G"]


def test_a_lead_sheet_keeps_the_chords_of_its_empty_measures():
    revision = build_exact_revision({"flute": "C5:4 r:8 B4:4"}, chords={0: "C", 4: "F", 8: "G"}, mode=Mode.LEAD_SHEET)

    assert export_music_xml(revision).xpath(".//root-step/text()") == ["C", "F", "G"]


def test_chord_symbols_stand_over_the_guitar_rather_than_the_trumpet():
    assert export_music_xml(build_band_revision()).xpath("part[.//harmony]/@id") == ["p3"]


def test_hidden_chord_symbols_are_not_exported():
    assert export_music_xml(replace(build_band_revision(), shows_chords=False)).find(".//harmony") is None


def test_a_chord_change_under_a_held_note_has_an_offset():
    root = export_music_xml(build_exact_revision({"flute": "C5:4"}, chords={0: "C", 2: "F"}))

    assert [harmony.findtext("offset") for harmony in root.iter("harmony")] == [None, "960"]


def test_every_chord_quality_keeps_its_text():
    chords = {position: f"C{quality}" for position, quality in enumerate(QUALITY_INTERVALS)}

    root = export_music_xml(build_exact_revision({"flute": f"C5:{len(chords)}"}, chords=chords))

    assert root.xpath(".//kind/@text") == list(QUALITY_INTERVALS)


def test_a_guitar_chord_has_a_diagram_at_its_first_occurrence():
    root = export_music_xml(build_exact_revision({"acoustic_guitar": "C3:12"}, chords={0: "C", 4: "G", 8: "C"}))

    assert ["".join(harmony.xpath(".//fret/text()")) for harmony in root.iter("harmony")] == ["32010", "320003", ""]


def test_tab_prints_the_tuning_and_the_capo():
    revision = build_exact_revision({"acoustic_guitar": "E4"})
    part = replace(revision.parts[0], tuning=(62, 57, 54, 50, 45, 38), capo=2)

    root = export_music_xml(replace(revision, parts=(part,)))

    assert root.findtext(".//words") == "Tuning: D A D F♯ A D, capo 2"
    assert root.findtext(".//capo") == "2"


@pytest.mark.parametrize(
    ("line", "technique", "expected_tag"),
    [
        ("G4 A4", Technique.HAMMER_ON, "hammer-on"),
        ("A4 G4", Technique.HAMMER_ON, "pull-off"),
        ("G4 A4", Technique.SLIDE, "slide"),
    ],
)
def test_a_technique_leads_to_the_next_note_on_its_string(line, technique, expected_tag):
    revision = build_exact_revision({"electric_guitar": line})
    notes = tuple(replace(note, string_fret=StringFret(1, note.pitch_midi - 64)) for note in revision.notes)

    root = export_music_xml(change_note(replace(revision, notes=notes), "n1", technique=technique))

    assert root.xpath(f".//note[.//{expected_tag}/@type='start']/@id") == ["n1", "n1_tab"]
    assert root.xpath(f".//note[.//{expected_tag}/@type='stop']/@id") == ["n2", "n2_tab"]


def test_a_tied_note_has_its_finger_number_once():
    revision = change_note(build_exact_revision({"piano": "C5:6"}), "n1", finger=3)

    assert export_music_xml(revision).xpath(".//fingering/text()") == ["3"]


def test_hyphens_join_syllables_into_words():
    revision = build_exact_revision({"vocals": "C4*4"})
    lyrics = ["A-", "ma-", "zing", "<grace>"]
    notes = tuple(replace(note, lyric=lyric) for note, lyric in zip(revision.notes, lyrics, strict=True))

    root = export_music_xml(replace(revision, notes=notes))

    assert root.xpath(".//syllabic/text()") == ["begin", "middle", "end", "single"]
    assert root.xpath(".//lyric/text/text()") == ["A", "ma", "zing", "<grace>"]


def test_a_pedal_change_on_a_barline_lifts_in_the_measure_before():
    root = export_music_xml(build_exact_revision({"piano": "C5:4*2"}, pedal_marks=build_pedal_marks((0, 4), (4, 6))))

    assert [measure.xpath(".//pedal/@type") for measure in root.iter("measure")] == [["start", "stop"]] * 2


def test_an_orchestra_has_a_bracket_for_each_family():
    codes = ("flute", "oboe", "french_horn", "trumpet", "piano", "violin", "viola")

    part_list = export_music_xml(build_exact_revision(dict.fromkeys(codes, "C5"))).find("part-list")

    entries = " ".join(entry.get("id") or entry.get("type") for entry in part_list)
    assert entries == "start p1 p2 stop start p3 p4 stop p5 start p6 p7 stop"
