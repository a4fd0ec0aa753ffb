import numpy as np
import pytest
from scipy import signal
from scipy.ndimage import uniform_filter1d

from scorelark.analysis.vocals.contour import convert_pitch_to_hz
from scorelark.audio.samples import SAMPLE_RATE
from scorelark.audio.synthesis import synthesize_parts
from scorelark.domain.instruments import Mode
from tests.parts.support import build_stereo, compute_onset_f1, list_instruments, transcribe_samples
from tests.support.factories import build_performed_part

MELODY = build_performed_part("vocals", "E4:1 F4 G4:2 | A4:1 G4 E4 D4 | F4:2 E4:1 D4 | B3 D4 C4:2").notes
BAND = (
    build_performed_part("piano", "C3+E3+G3:1*8 | D3+F3+A3*4 | B2+D3+G3*2 C3+E3+G3:2"),
    build_performed_part("bass_guitar", "C2:1 G1 C2 G1 | C2 G1 C2 C#2 | D2 A1 D2 A1 | G1 B1 C2:2"),
    build_performed_part("drums", "C2:1 D2 " * 8, "F#2:0.5*32"),
)
VOWEL_FORMANTS_HZ = ((750, 1200, 2700), (450, 1900, 2700), (480, 850, 2700))
FORMANT_BANDWIDTH_HZ = 130
FRICATIVE_SIZE = SAMPLE_RATE // 16
SAMPLE_COUNT = 9 * SAMPLE_RATE


def apply_vowel(source, vowel_index):
    for formant_hz in VOWEL_FORMANTS_HZ[vowel_index % len(VOWEL_FORMANTS_HZ)]:
        pole = np.exp(np.pi * (2j * formant_hz - FORMANT_BANDWIDTH_HZ) / SAMPLE_RATE)
        denominator = np.poly([pole, pole.conjugate()])
        source = signal.lfilter([denominator.sum()], denominator, source)
    return source / source.std()


def synthesize_voice(tuning_semitones=0):
    """Sing each note of `MELODY` on a fricative and a diphthong, with a scoop and a wide vibrato."""
    rng, samples = np.random.default_rng(0), np.zeros(SAMPLE_COUNT)
    for index, note in enumerate(MELODY):
        times_sec, start = np.arange(0, note.duration_sec, 1 / SAMPLE_RATE), round(note.start_sec * SAMPLE_RATE)
        ornaments = 0.6 * np.sin(2 * np.pi * 5.7 * times_sec) - 2 * np.exp(-times_sec / 0.03)
        phases = 2 * np.pi * convert_pitch_to_hz(note.pitch_midi + tuning_semitones + ornaments).cumsum() / SAMPLE_RATE
        source = sum(np.sin(harmonic * phases) / harmonic**1.5 for harmonic in range(1, 20))
        source *= uniform_filter1d(np.ones(len(source)), SAMPLE_RATE // 10, mode="constant") ** 4
        fade = times_sec / note.duration_sec
        samples[start:][: len(source)] += (1 - fade) * apply_vowel(source, index) + fade * apply_vowel(
            source, index + 1
        )
        samples[start - FRICATIVE_SIZE : start] += np.diff(rng.normal(0, 0.15, FRICATIVE_SIZE + 1))
    return build_stereo(0.1 * samples / samples.std())


@pytest.fixture(scope="module")
def song():
    band = synthesize_parts(BAND)[:SAMPLE_COUNT]
    return 0.1 * band / band.std() + synthesize_voice()


@pytest.fixture(scope="module")
def song_parts(song):
    return transcribe_samples(song).selected_parts


def test_singer_is_found_with_the_band(song_parts):
    assert list_instruments(song_parts).count("vocals") == 1
    assert len(song_parts) == 1 + len(BAND)


def test_singer_has_one_note_for_each_sung_pitch(song_parts):
    assert compute_onset_f1(MELODY, song_parts[0].notes) >= 0.9


def test_no_other_part_doubles_the_sung_line(song_parts):
    assert max(compute_onset_f1(MELODY, part.notes) for part in song_parts[1:]) < 0.1


def test_single_mode_returns_the_sung_line_of_a_song(song):
    [part] = transcribe_samples(song, Mode.SINGLE, "vocals").selected_parts

    assert compute_onset_f1(MELODY, part.notes) >= 0.9


@pytest.mark.parametrize("tuning_semitones", [0, -0.3])
def test_unaccompanied_voice_has_one_note_for_each_sung_pitch(tuning_semitones):
    [part] = transcribe_samples(synthesize_voice(tuning_semitones), Mode.SINGLE, "vocals").selected_parts

    assert [note.pitch_midi for note in part.notes] == [note.pitch_midi for note in MELODY]
