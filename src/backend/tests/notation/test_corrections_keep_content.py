"""A whole-score correction loses no note, lyric, chord symbol or edited rhythm."""

import pytest

from scorelark.domain import operations
from scorelark.domain.errors import EngineError
from scorelark.domain.instruments import Mode
from scorelark.domain.revision import Grid
from scorelark.notation.editing import apply_operations
from tests.support.edits import edit_note, save_each_operation
from tests.support.factories import build_performed_part, build_revision, notate_parts
from tests.support.readers import format_lengths, format_onsets, list_pitches

SIXTEENTHS = build_revision({"flute": "C5:0.25 D5 E5 F#5 G5 G5 A5 B5 C6:2"}, tempo_bpm=80)
QUARTERS = build_revision({"vocals": "C4:1 D4 E4 F4 G4:4"})
OPEN_CHORDS = build_revision({"acoustic_guitar": "E2+B2+E3+G#3+B3+E4:2 G2+B2+D3+G3+B3+G4"})

QUARTER_GRID, AUTO_GRID = operations.SetGrid(grid=Grid.QUARTER), operations.SetGrid(grid=Grid.AUTO)
MOVE_DOWNBEAT = operations.MoveDownbeat(beat_offset=1)
THREE_FOUR = operations.SetTimeSignature(time_signature="3/4")


def build_set_capo(capo):
    return operations.SetTuning(part_id="p1", tuning=OPEN_CHORDS.parts[0].tuning, capo=capo)


def build_set_instrument(code):
    return operations.SetInstrument(part_id="p1", instrument=code)


def test_a_finer_grid_restores_the_notes_that_a_saved_coarse_grid_omitted():
    assert save_each_operation(SIXTEENTHS, QUARTER_GRID, AUTO_GRID).notes == SIXTEENTHS.notes


@pytest.mark.parametrize("instrument", ["piano", "acoustic_guitar", "violin"])
def test_a_finer_grid_separates_the_notes_that_a_coarse_grid_joined_into_chords(instrument):
    run = build_revision({instrument: "C4:1 D4:0.75 E4:0.25 F4 G4 A4 B4 C5:1"}, tempo_bpm=130)

    assert format_onsets(save_each_operation(run, QUARTER_GRID, AUTO_GRID).notes) == format_onsets(run.notes)


def test_omitted_notes_follow_a_transposition():
    revision = save_each_operation(SIXTEENTHS, QUARTER_GRID, operations.Transpose(semitones=2), AUTO_GRID)

    assert list_pitches(revision.notes) == [pitch + 2 for pitch in list_pitches(SIXTEENTHS.notes)]


def test_omitted_notes_keep_their_pitches_when_the_written_note_is_edited():
    coarse_revision = edit_note(save_each_operation(SIXTEENTHS, QUARTER_GRID), 1, pitch_midi=90)

    notes = save_each_operation(coarse_revision, AUTO_GRID).notes

    assert [note.pitch_midi for note in notes if note not in SIXTEENTHS.notes] == [90]


def test_a_deleted_passage_stays_deleted_on_a_finer_grid():
    coarse_revision = save_each_operation(SIXTEENTHS, QUARTER_GRID)
    deletions = [operations.DeleteNote(id=note.id) for note in coarse_revision.notes]

    assert save_each_operation(coarse_revision, *deletions, AUTO_GRID).notes == ()


def test_a_coarse_grid_writes_the_note_that_has_a_lyric():
    revision = save_each_operation(edit_note(SIXTEENTHS, 7, lyric="la"), QUARTER_GRID)

    assert "la" in [note.lyric for note in revision.notes]


def test_a_merge_in_unison_keeps_the_lyrics():
    duet = build_revision({"vocals": "C4:1 r:3", "violin": "C4:4"})

    revision = save_each_operation(
        edit_note(duet, 0, lyric="la"), operations.MergeParts(source_part_id="p2", target_part_id="p1")
    )

    assert [note.lyric for note in revision.notes] == ["la"]


def test_a_merge_keeps_the_rhythm_of_players_who_are_not_quite_together():
    duet = build_revision({"flute": "E5:1 F5 G5 A5", "oboe": "r:0.14 C5:1 F5 E5 F5"})

    revision = save_each_operation(duet, operations.MergeParts(source_part_id="p2", target_part_id="p1"))

    assert format_onsets(revision.notes) == "0 0 1 2 2 3 3"


def test_a_merge_of_keyboards_keeps_the_pedal():
    pedalled_part = build_performed_part("piano", "C3:4", pedal_intervals_sec=((0.5, 2.4),))
    duet = notate_parts(pedalled_part, build_performed_part("electric_piano", "E5:4"))

    revision = save_each_operation(duet, operations.MergeParts(source_part_id="p1", target_part_id="p2"))

    assert [mark.part_id for mark in revision.pedal_marks] == ["p2"]


def test_a_piano_that_was_taken_for_a_guitar_regains_its_unplayable_notes():
    revision = build_revision({"acoustic_guitar": "F2+A2+C3+F3+C4+F4+A4+C5:4"})

    assert len(save_each_operation(revision, build_set_instrument("piano")).notes) == 8


def test_a_capo_that_leaves_a_pitch_without_a_fret_is_refused():
    revision = build_revision({"mandolin": "C#5:4"})

    with pytest.raises(EngineError, match="pitchMidi=73 has no fret"):
        save_each_operation(revision, operations.SetTuning(part_id="p1", tuning=revision.parts[0].tuning, capo=12))


def test_a_rhythm_correction_keeps_an_added_note_of_a_wide_guitar_chord():
    revision = edit_note(build_revision({"acoustic_guitar": "F2:4"}), 0, id="added", pitch_midi=77)

    assert list_pitches(save_each_operation(revision, MOVE_DOWNBEAT).notes) == [41, 77]


@pytest.mark.parametrize("correction", [MOVE_DOWNBEAT, THREE_FOUR, build_set_instrument("piano")])
def test_an_edited_length_survives_a_correction(correction):
    revision = save_each_operation(edit_note(QUARTERS, 1, duration_ticks=120), correction)

    assert format_lengths(revision.notes[:3]) == "1 1/4 1"


def test_an_edited_length_survives_a_correction_in_swing():
    revision = edit_note(build_revision({"trumpet": "C4:1 D4 E4 F4"}, is_swing=True), 1, duration_ticks=240)

    assert format_lengths(save_each_operation(revision, THREE_FOUR).notes[:3]) == "1 1/2 1"


def test_an_edited_onset_survives_a_correction():
    revision = save_each_operation(edit_note(QUARTERS, 2, start_tick=840), THREE_FOUR)

    assert format_onsets(revision.notes) == "0 1 7/4 3 4"


def test_a_new_grid_also_rounds_edited_lengths():
    revision = save_each_operation(edit_note(QUARTERS, 1, duration_ticks=120), QUARTER_GRID)

    assert format_lengths(revision.notes[:3]) == "1 1 1"


def test_transposing_below_the_usual_range_keeps_every_interval():
    revision = save_each_operation(build_revision({"flute": "C4:1 E4 G4 C5"}), operations.Transpose(semitones=-2))

    assert list_pitches(revision.notes) == [58, 62, 65, 70]


@pytest.mark.parametrize(
    "corrections",
    [
        pytest.param([operations.Transpose(semitones=-2), operations.Transpose(semitones=2)], id="transposition"),
        pytest.param([build_set_capo(5), build_set_capo(0)], id="capo"),
        pytest.param([build_set_instrument("ukulele"), build_set_instrument("acoustic_guitar")], id="instrument"),
    ],
)
def test_trying_a_setting_and_returning_restores_the_notes(corrections):
    assert apply_operations(OPEN_CHORDS, corrections).notes == OPEN_CHORDS.notes


def test_a_lead_sheet_keeps_the_chords_before_and_after_its_melody():
    chords = {0: "C", 4: "Am", 8: "F", 12: "G7", 16: "C"}
    revision = build_revision({"vocals": "r:8 A4:4"}, chords=chords, mode=Mode.LEAD_SHEET)

    corrected_revision = save_each_operation(revision, QUARTER_GRID)

    assert {chord.tick // 480: chord.symbol for chord in corrected_revision.chords} == chords
