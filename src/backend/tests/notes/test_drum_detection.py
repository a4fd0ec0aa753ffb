"""Drum detection on audio from the bundled SoundFont."""

import numpy as np
import pytest
import soxr

from dev.clips.tunes import load_tunes
from scorelark.analysis.drums.detection import MIN_KIT_CONFIDENCE, detect_drums
from scorelark.audio.decoding import decode_audio
from scorelark.audio.samples import SAMPLE_RATE
from scorelark.audio.synthesis import synthesize_parts
from scorelark.domain.performance import PerformedNote, PerformedPart
from tests.notes.scoring import compute_onset_f1
from tests.support.factories import build_performed_part

KICK, SNARE, CLOSED_HI_HAT, OPEN_HI_HAT, CRASH, RIDE = 36, 38, 42, 46, 49, 51
LOW_TOM, MID_TOM, HIGH_TOM = 43, 47, 50
FLOOR_TOM, LOW_RACK_TOM = 41, 45
BEAT_SEC = 0.5


def build_hits(key, beats, velocity=100):
    return [PerformedNote(key, BEAT_SEC * beat, 0.1, velocity) for beat in beats]


def build_groove(cymbal_key, beat_count=12):
    kicks, snares = build_hits(KICK, range(0, beat_count, 2)), build_hits(SNARE, range(1, beat_count, 2))
    return kicks + snares + build_hits(cymbal_key, np.arange(0, beat_count, 0.5))


def synthesize_hits(hits):
    return synthesize_parts([PerformedPart("p1", "drums", tuple(hits))])


def select_hits(hits, *keys):
    return [hit for hit in hits if hit.pitch_midi in keys]


def test_every_kick_is_found_when_the_hi_hat_joins_it():
    kicks = build_hits(KICK, range(24))

    hits = detect_drums(synthesize_hits(kicks + build_hits(CLOSED_HI_HAT, range(8, 24))))

    assert compute_onset_f1(kicks, select_hits(hits, KICK)) == 1


@pytest.mark.parametrize("cymbal_key", [CLOSED_HI_HAT, OPEN_HI_HAT, RIDE])
def test_a_groove_is_transcribed_with_its_cymbal(cymbal_key):
    groove = build_groove(cymbal_key)

    assert compute_onset_f1(groove, detect_drums(synthesize_hits(groove))) >= 0.9


def test_a_crash_is_found_in_a_groove():
    crashes = build_hits(CRASH, [12], velocity=120)

    hits = detect_drums(synthesize_hits(build_groove(CLOSED_HI_HAT) + crashes + build_hits(KICK, [12, 14])))

    assert compute_onset_f1(crashes, select_hits(hits, CRASH)) == 1


def test_a_descending_fill_goes_down_the_toms():
    fill = build_hits(HIGH_TOM, [12, 12.5]) + build_hits(LOW_RACK_TOM, [13, 13.5]) + build_hits(FLOOR_TOM, [14, 14.5])

    hits = detect_drums(synthesize_hits(build_groove(CLOSED_HI_HAT) + fill))

    tom_keys = [hit.pitch_midi for hit in select_hits(hits, LOW_TOM, MID_TOM, HIGH_TOM)]
    assert tom_keys == [HIGH_TOM, HIGH_TOM, MID_TOM, MID_TOM, LOW_TOM, LOW_TOM]


def test_ghost_strokes_are_softer_than_the_backbeat():
    ghost_strokes = build_hits(SNARE, np.arange(1.75, 12, 2), velocity=55)

    hits = detect_drums(synthesize_hits(build_groove(CLOSED_HI_HAT) + ghost_strokes))

    velocities = [hit.velocity for hit in select_hits(hits, SNARE)]
    assert len(velocities) == 12
    assert max(velocities[1::2]) < min(velocities[::2])


def test_three_seconds_of_drums_are_complete():
    groove = build_groove(CLOSED_HI_HAT, beat_count=6)

    assert compute_onset_f1(groove, detect_drums(synthesize_hits(groove)[: 3 * SAMPLE_RATE])) >= 0.95


def test_kick_and_snare_stay_confident_at_a_sample_rate_of_8_khz():
    groove = build_groove(CLOSED_HI_HAT)
    samples = soxr.resample(soxr.resample(synthesize_hits(groove), SAMPLE_RATE, 8000), 8000, SAMPLE_RATE)

    hits = [hit for hit in detect_drums(samples) if hit.confidence >= MIN_KIT_CONFIDENCE]

    assert compute_onset_f1(select_hits(groove, KICK, SNARE), select_hits(hits, KICK, SNARE)) >= 0.95


def test_drums_are_transcribed_in_a_band():
    tune = load_tunes()["when_the_saints"]
    [expected] = [part.notes for part in tune.parts if part.instrument == "drums"]

    assert compute_onset_f1(expected, detect_drums(decode_audio(tune.audio_file))) >= 0.85


@pytest.mark.parametrize(
    ("instrument", "line"),
    [
        ("acoustic_guitar", "E2+B2+E3+G#3+B3+E4:0.5*12 A2+E3+A3+C#4+E4*12"),
        ("bass_guitar", "E1:0.5*12 A1*12"),
        ("piano", "C1+C2+C7:0.5*12 G1+G2+G7*12"),
    ],
)
def test_percussive_playing_is_not_a_drum_kit(instrument, line):
    assert detect_drums(synthesize_parts([build_performed_part(instrument, line)])) == ()


def test_silence_has_no_drums():
    assert detect_drums(np.zeros((3 * SAMPLE_RATE, 2), np.float32)) == ()
