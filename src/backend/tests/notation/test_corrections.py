import pytest

from scorelark.domain import operations
from scorelark.domain.document import build_revision_document
from scorelark.domain.errors import EngineError
from scorelark.domain.pitch import Key
from scorelark.domain.revision import Grid
from scorelark.notation.editing import apply_operations
from tests.support.factories import build_revision
from tests.support.readers import format_lengths, format_onsets, format_spellings, list_string_frets, select_notes

MELODY = build_revision({"flute": "C5:1 D5 E5 F#5 G5 A5"}, chords={0: "C", 4: "D7/F#"})
BAND = build_revision({"flute": "C5:2 r:2", "acoustic_guitar": "r:2 E3:1 A3", "drums": "C2:1 D2 C2 D2"})


def correct(revision, operation):
    return build_revision_document(apply_operations(revision, [operation]))


def test_a_new_time_signature_moves_the_barlines():
    document = correct(MELODY, operations.SetTimeSignature(time_signature="3/4"))

    assert document.downbeat_times_sec == pytest.approx([0.4, 1.9, 3.4])


def test_three_four_to_six_eight_keeps_the_note_values():
    revision = build_revision({"flute": "C5:0.5 D5 E5 F5:1.5"}, meter="3/4")

    document = correct(revision, operations.SetTimeSignature(time_signature="6/8"))

    assert format_lengths(document.notes) == "1/2 1/2 1/2 3/2"


def test_triplets_become_the_eighths_of_a_compound_meter():
    revision = build_revision({"flute": "C5:0.3333 D5 E5 F5 G5 A5"}, tempo_bpm=80)

    document = correct(revision, operations.SetTimeSignature(time_signature="6/8"))

    assert format_onsets(document.notes) == "0 1/2 1 3/2 2 5/2"


def test_moving_the_downbeat_later_makes_a_pickup():
    document = correct(MELODY, operations.MoveDownbeat(beat_offset=1))

    assert (document.start_tick, document.downbeat_times_sec[0]) == (1440, pytest.approx(0.9))


def test_moving_the_downbeat_by_half_a_beat_puts_offbeat_notes_on_the_beat():
    revision = build_revision({"flute": "r:0.5 C5:1 D5 E5 F5"})

    assert format_onsets(correct(revision, operations.MoveDownbeat(beat_offset=0.5)).notes) == "0 1 2 3"


@pytest.mark.parametrize(("scale", "expected_bpm", "expected_ticks"), [("half", 60, 240), ("double", 240, 960)])
def test_scaling_the_tempo_scales_the_note_values(scale, expected_bpm, expected_ticks):
    document = correct(MELODY, operations.ScaleTempo(scale=scale))

    assert (document.tempo_bpm, document.notes[0].duration_ticks) == (expected_bpm, expected_ticks)


def test_chord_symbols_stay_with_their_notes_when_the_tempo_is_scaled():
    document = correct(MELODY, operations.ScaleTempo(scale="half"))

    assert document.chords[1].tick == document.notes[4].start_tick


def test_an_absurd_tempo_is_refused():
    with pytest.raises(EngineError, match="tempoBpm=960"):
        apply_operations(MELODY, [operations.ScaleTempo(scale="double")] * 3)


def test_a_rhythm_correction_keeps_edited_lyrics():
    lyric_edit = operations.PutNote(id="n1", part_id="p1", pitch_midi=72, start_tick=0, duration_ticks=480, lyric="la")

    revision = apply_operations(MELODY, [lyric_edit, operations.MoveDownbeat(beat_offset=1)])

    assert (revision.notes[0].id, revision.notes[0].lyric) == ("n1", "la")


def test_an_eighth_grid_leaves_no_sixteenths():
    revision = build_revision({"flute": "C5:1.35 D5:1.45 E5:1.2"})

    assert format_onsets(correct(revision, operations.SetGrid(grid=Grid.EIGHTH)).notes) == "0 3/2 3"


def test_swing_rewrites_triplet_pairs_as_eighths():
    revision = build_revision({"flute": "C5:0.6667 D5:0.3333 " * 2 + "E5:2"})

    assert format_onsets(correct(revision, operations.SetSwing(is_swing=True)).notes) == "0 1/2 1 3/2 2"


def test_a_new_key_respells_the_same_pitches():
    document = correct(MELODY, operations.SetKey(key=Key(-5)))

    assert (document.key_signature, document.notes[3].spelling, document.notes[3].pitch_midi) == ("Db major", "Gb", 78)


def test_transposing_moves_notes_key_and_chords_together():
    document = correct(MELODY, operations.Transpose(semitones=3))

    assert format_spellings(document.notes) == "Eb F G A Bb C"
    assert (document.key_signature, document.chords[1].symbol) == ("Eb major", "F7/A")


def test_transposing_leaves_the_drums_alone():
    document = correct(BAND, operations.Transpose(semitones=2))

    assert select_notes(document, part_id="p3") == select_notes(BAND, part_id="p3")


def test_a_capo_lowers_the_fret_numbers():
    revision = build_revision({"acoustic_guitar": "F#2+C#3+F#3:4"})

    document = correct(revision, operations.SetTuning(part_id="p1", tuning=revision.parts[0].tuning, capo=2))

    assert list_string_frets(document.notes) == [(6, 0), (5, 2), (4, 2)]


def test_a_part_that_becomes_a_guitar_gets_tab():
    document = correct(MELODY, operations.SetInstrument(part_id="p1", instrument="electric_guitar"))

    assert document.parts[0].has_tab
    assert all(note.string_fret for note in document.notes)


def test_a_part_that_becomes_a_piano_is_split_between_the_hands():
    revision = build_revision({"acoustic_guitar": "E2+G4:4"})

    document = correct(revision, operations.SetInstrument(part_id="p1", instrument="piano"))

    assert [note.staff for note in document.notes] == [2, 1]


def test_merged_parts_keep_all_notes_and_both_stems():
    document = correct(BAND, operations.MergeParts(source_part_id="p1", target_part_id="p2"))

    assert [note.pitch_midi for note in select_notes(document, part_id="p2")] == [72, 52, 57]
    assert document.parts[0].source_part_ids == ("p2", "p1")


def test_merging_two_wind_lines_loses_no_simultaneous_note():
    revision = build_revision({"flute": "E5:2 F5", "oboe": "C5:2 D5"})

    assert len(correct(revision, operations.MergeParts(source_part_id="p2", target_part_id="p1")).notes) == 4


def test_drums_cannot_merge_into_a_pitched_part():
    with pytest.raises(EngineError, match="only one is pitched"):
        correct(BAND, operations.MergeParts(source_part_id="p3", target_part_id="p1"))


def test_removing_a_part_removes_its_notes():
    assert {note.part_id for note in correct(BAND, operations.RemovePart(part_id="p3")).notes} == {"p1", "p2"}


def test_the_only_part_cannot_be_removed():
    with pytest.raises(EngineError, match="is the only part"):
        correct(MELODY, operations.RemovePart(part_id="p1"))
