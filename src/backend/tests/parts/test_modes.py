from dataclasses import replace

import pytest

from scorelark.audio.synthesis import synthesize_parts
from scorelark.domain.errors import EngineError, EngineErrorCode
from scorelark.domain.instruments import INSTRUMENTS, ROCK_INSTRUMENT_CODES, Mode
from tests.parts.support import (
    compute_onset_f1,
    count_max_polyphony,
    list_instruments,
    load_excerpt,
    transcribe_samples,
)
from tests.support.factories import build_performed_part

MELODY = "G4:1 A4 B4 D5 | C5 B4 A4 F#4 | G4:2"


@pytest.mark.parametrize(
    ("tune_name", "instrument"),
    [
        ("when_the_saints", "trumpet"),
        ("when_the_saints", "electric_guitar"),
        ("when_the_saints", "bass_guitar"),
        ("when_the_saints", "drums"),
        ("amazing_grace", "clarinet"),
    ],
)
def test_single_mode_returns_only_the_chosen_instrument_of_a_mix(tune_name, instrument):
    samples, expected_notes = load_excerpt(tune_name)

    [part] = transcribe_samples(samples, Mode.SINGLE, instrument).selected_parts

    assert (part.id, part.instrument) == ("p1", instrument)
    assert compute_onset_f1(expected_notes[instrument], part.notes) >= 0.7


@pytest.mark.parametrize("chosen_instrument", ["violin", "acoustic_guitar", "vocals"])
def test_single_mode_keeps_a_solo_melody_that_sounds_like_another_instrument(chosen_instrument):
    clarinet = build_performed_part("clarinet", MELODY)

    [part] = transcribe_samples(synthesize_parts([clarinet]), Mode.SINGLE, chosen_instrument).selected_parts

    assert compute_onset_f1(clarinet.notes, part.notes) >= 0.9


def test_single_mode_keeps_a_polyphonic_solo_that_sounds_like_another_instrument():
    samples, expected_notes = load_excerpt("greensleeves")

    [part] = transcribe_samples(samples, Mode.SINGLE, "piano").selected_parts

    assert compute_onset_f1(expected_notes["acoustic_guitar"], part.notes) >= 0.9


def test_single_mode_moves_a_melody_by_octaves_into_the_range_of_the_instrument():
    clarinet = build_performed_part("clarinet", MELODY)

    [part] = transcribe_samples(synthesize_parts([clarinet]), Mode.SINGLE, "tuba").selected_parts

    expected_notes = [replace(note, pitch_midi=note.pitch_midi - 12) for note in clarinet.notes]
    assert compute_onset_f1(expected_notes, part.notes) >= 0.85


def test_single_mode_gives_a_wind_instrument_one_note_at_a_time():
    samples, _ = load_excerpt("ode_to_joy")

    [part] = transcribe_samples(samples, Mode.SINGLE, "clarinet").selected_parts

    assert count_max_polyphony(part.notes) == INSTRUMENTS["clarinet"].max_polyphony


def test_single_mode_for_drums_fails_on_a_recording_without_drums():
    samples, _ = load_excerpt("ode_to_joy")

    with pytest.raises(EngineError, match="instruments=drums") as error:
        transcribe_samples(samples, Mode.SINGLE, "drums")

    assert error.value.code is EngineErrorCode.NO_MUSIC_DETECTED


def test_named_instruments_replace_the_similar_ones_that_are_heard():
    samples, _ = load_excerpt("amazing_grace")
    instruments = ["recorder", "clarinet", "bassoon"]

    parts = transcribe_samples(samples, Mode.ENSEMBLE, *instruments, auto_detect=False).selected_parts

    assert list_instruments(parts) == instruments


def test_unnamed_players_are_left_out_without_auto_detection():
    samples, _ = load_excerpt("when_the_saints")

    parts = transcribe_samples(samples, Mode.MULTI, "drums", "bass_guitar", auto_detect=False).selected_parts

    assert list_instruments(parts) == ["bass_guitar", "drums"]


def test_unnamed_players_are_added_with_auto_detection():
    samples, _ = load_excerpt("when_the_saints")

    parts = transcribe_samples(samples, Mode.MULTI, "double_bass").selected_parts

    assert list_instruments(parts) == ["trumpet", "electric_guitar", "double_bass", "drums"]


def test_rock_mode_has_only_rock_instruments():
    samples, _ = load_excerpt("when_the_saints")

    instruments = set(list_instruments(transcribe_samples(samples, Mode.ROCK).selected_parts))

    assert {"electric_guitar", "bass_guitar", "drums"} <= instruments <= ROCK_INSTRUMENT_CODES


def test_target_of_an_arrangement_does_not_rename_the_players():
    samples, _ = load_excerpt("ode_to_joy")

    assert list_instruments(transcribe_samples(samples, Mode.ARRANGEMENT, "harp").all_parts) == ["piano"]
