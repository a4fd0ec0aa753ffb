"""Invariants of the exports of any valid revision."""

from collections import Counter
from dataclasses import replace

from hypothesis import given, settings
from hypothesis import strategies as st

from scorelark.domain.errors import EngineError
from scorelark.domain.meter import parse_time_signature
from scorelark.domain.options import ExportFormat, MidiTiming, PaperSize
from scorelark.domain.timeline import list_measures
from scorelark.exporters.chunks import count_chunks, find_changed_chunks, write_chunks
from scorelark.exporters.layout.page import lay_out_page
from scorelark.exporters.layout.score import lay_out_score
from scorelark.exporters.pdf.engraving import engrave_systems
from scorelark.exporters.pdf.mei_score import write_mei
from scorelark.notation.editing import apply_operations
from tests.exporters.builders import build_exact_revision, build_note, export_file, export_music_xml
from tests.exporters.readers import (
    list_expected_notes,
    parse_guitar_pro,
    parse_midi,
    read_guitar_pro_pitches,
    read_midi_notes,
    read_music_xml_notes,
    read_pdf_text,
    read_sounding_pitch,
)
from tests.support.strategies import draw_operation, draw_revision

TICK_RESOLUTION = 20


@st.composite
def draw_irregular_voice(draw):
    """Overlapping notes at any multiples of 20 ticks, in any meter: far worse than edits can produce."""
    meter = f"{draw(st.integers(1, 16))}/{draw(st.sampled_from([2, 4, 8]))}"
    ticks = st.integers(1, parse_time_signature(meter).measure_ticks // TICK_RESOLUTION).map(
        lambda count: count * TICK_RESOLUTION
    )
    notes = [build_note(name, draw(ticks), draw(ticks)) for name in ("C4", "E4", "G4", "B4", "D5")]
    return build_exact_revision({"vibraphone": notes}, meter)


def list_attacks(notes_by_part):
    return [[(note.start_tick, note.pitch_midi) for note in notes] for notes in notes_by_part]


def write_all_chunks(revision):
    return write_chunks(revision, range(count_chunks(revision)))


@given(draw_revision() | draw_irregular_voice())
def test_every_voice_fills_its_measure_exactly(revision):
    for part in export_music_xml(revision).iterfind("part"):
        for measure, span in zip(part, list_measures(revision), strict=True):
            ticks_by_voice = Counter()
            for note in measure.xpath("note[not(chord)]"):
                ticks_by_voice[note.findtext("voice")] += int(note.findtext("duration"))
            assert set(ticks_by_voice.values()) == {span.end_tick - span.start_tick}


@given(draw_revision())
def test_ties_pair_up_and_music_xml_has_every_attack(revision):
    notes_by_part = read_music_xml_notes(export_music_xml(revision), revision.start_tick)

    assert list_attacks(notes_by_part) == list_attacks(list_expected_notes(revision))


@given(draw_irregular_voice())
def test_sliced_notes_keep_their_lengths(revision):
    assert read_music_xml_notes(export_music_xml(revision)) == list_expected_notes(revision)


@given(draw_revision())
def test_tuning_plus_capo_plus_fret_equals_pitch(revision):
    for part, element in zip(revision.parts, export_music_xml(revision).iterfind("part"), strict=True):
        for note in element.xpath(".//note[.//fret]"):
            open_pitch = part.tuning[int(note.findtext(".//string")) - 1]
            assert open_pitch + part.capo + int(note.findtext(".//fret")) == read_sounding_pitch(note)


@given(draw_revision(), st.sampled_from(MidiTiming))
def test_midi_has_every_pitch_and_no_stuck_note(revision, timing):
    tracks = parse_midi(export_file(revision, ExportFormat.MIDI, midi_timing=timing)).tracks[1:]

    for track, expected_notes in zip(tracks, list_expected_notes(revision), strict=True):
        assert {note.pitch_midi for note in read_midi_notes(track)} == {note.pitch_midi for note in expected_notes}


@given(draw_revision() | draw_irregular_voice())
def test_guitar_pro_has_every_note(revision):
    tracks = parse_guitar_pro(export_file(revision, ExportFormat.GUITAR_PRO)).tracks

    pitches = [pitch for track in tracks for pitch in read_guitar_pro_pitches(track)]
    assert Counter(pitches) == Counter(note.pitch_midi for note in revision.notes)


@settings(max_examples=15)
@given(draw_revision())
def test_the_engraver_draws_every_note(revision):
    score = lay_out_score(revision)

    svg = "".join(engrave_systems(write_mei(score), lay_out_page(score, PaperSize.A4)))

    assert [note.id for note in revision.notes if f'id="{note.id}"' not in svg] == []


@settings(max_examples=15)
@given(draw_revision())
def test_a_pdf_is_written(revision):
    assert read_pdf_text(export_file(revision, ExportFormat.PDF, "Title")).startswith("Title")


@given(st.data())
def test_a_chunk_that_is_not_reported_as_changed_is_identical(data):
    old_revision = data.draw(draw_revision(max_operation_count=1))
    try:
        new_revision = apply_operations(old_revision, [data.draw(draw_operation(old_revision))])
    except EngineError:
        new_revision = replace(old_revision, notes=old_revision.notes[1:])

    differing_chunks = set(write_all_chunks(new_revision)) - set(write_all_chunks(old_revision))

    assert {chunk.index for chunk in differing_chunks} <= set(find_changed_chunks(old_revision, new_revision))
