import pytest

from dev.clips.tunes import load_tunes
from scorelark.analysis.transcription import transcribe_parts
from scorelark.audio.decoding import decode_audio
from scorelark.audio.synthesis import synthesize_parts
from scorelark.domain.instruments import INSTRUMENTS, Family, Mode
from scorelark.domain.options import TranscriptionOptions
from tests.parts.support import compute_onset_f1, list_instruments, load_excerpt, transcribe_samples
from tests.support.factories import build_performed_part

PICKED_MEASURES = "C3:0.5 G3 C4 E4 C4 G3 C4 E4 | A2 E3 A3 C4 E4 C4 A3 E3 | G2 D3 G3 B3 G4 B3 G3 D3 | "
STRUMMED_MEASURES = "C3+E3+G3+C4+E4:1*4 | A2+E3+A3+C4+E4*4 | G2+B2+D3+G3+B3+G4*4 | "


@pytest.fixture(scope="module", params=list(load_tunes()))
def expected_and_actual_parts(request):
    tune = load_tunes()[request.param]
    return tune.parts, transcribe_samples(decode_audio(tune.audio_file)).selected_parts


def test_seed_clip_has_its_instruments_in_score_order(expected_and_actual_parts):
    expected_parts, actual_parts = expected_and_actual_parts

    assert list_instruments(actual_parts) == list_instruments(expected_parts)


def test_seed_clip_has_each_note_in_the_part_of_its_player(expected_and_actual_parts):
    for expected, actual in zip(*expected_and_actual_parts, strict=True):
        assert compute_onset_f1(expected.notes, actual.notes) >= 0.85, expected.instrument


def test_detected_parts_have_a_confidence_of_at_least_one_half(expected_and_actual_parts):
    _, actual_parts = expected_and_actual_parts

    assert all(0.5 <= part.confidence <= 1 for part in actual_parts)


@pytest.mark.parametrize("instrument", ["acoustic_guitar", "electric_guitar"])
def test_guitar_that_is_picked_for_30_seconds_and_then_strummed_is_one_part(instrument):
    guitar = build_performed_part(instrument, 5 * PICKED_MEASURES + 2 * STRUMMED_MEASURES)

    parts = transcribe_samples(synthesize_parts([guitar])).selected_parts

    assert [INSTRUMENTS[part.instrument].family for part in parts] == [Family.GUITAR]


def test_two_violins_are_two_parts_with_the_higher_one_first():
    first = build_performed_part(
        "violin", "E5:1 F#5 G5 A5 | B5:2 A5:1 G5 | F#5 E5 F#5 A5 | G5:0.5 A5 B5:1 C6 B5 | A5 F#5 G5:2"
    )
    second = build_performed_part("violin", "G4:2 B4:1 C5 | D4 G4 F#4 E4 | D4:2 A4:1 C5 | B4 D4 E4 G4 | D4 A4 B4:2")

    parts = transcribe_samples(synthesize_parts([second, first])).selected_parts

    assert list_instruments(parts) == ["violin", "violin"]
    assert compute_onset_f1(first.notes, parts[0].notes) >= 0.8
    assert compute_onset_f1(second.notes, parts[1].notes) >= 0.8


def test_player_who_returns_after_a_long_rest_keeps_the_part():
    phrase = "C5:0.5 D5 E5 G5 A5 G5 E5 D5 C5 E5 G5 C6 A5 G5:1 "
    flute = build_performed_part("flute", f"{phrase} r:24 {phrase}")

    assert len(transcribe_samples(synthesize_parts([flute])).selected_parts) == 1


def test_pedalled_piano_part_has_pedal_intervals():
    piano = build_performed_part("piano", 2 * PICKED_MEASURES, pedal_intervals_sec=((2.5, 8.4),))

    [part] = transcribe_samples(synthesize_parts([piano])).selected_parts

    assert any(down_sec < 7 < up_sec for down_sec, up_sec in part.pedal_intervals_sec)


def test_drum_solo_has_no_pitched_part():
    drums = build_performed_part("drums", "C2:1 D2 C2 D2 | " * 3 + "D3:0.5 D3 B2 B2 G2 G2 C2+C#3:1", "F#2:0.5*24")

    assert list_instruments(transcribe_samples(synthesize_parts([drums])).all_parts) == ["drums"]


def test_progress_rises_to_one():
    samples, _ = load_excerpt("ode_to_joy")
    fractions = []

    transcribe_parts(samples, TranscriptionOptions(Mode.MULTI), fractions.append)

    assert fractions == sorted(fractions)
    assert fractions[-1] == 1
