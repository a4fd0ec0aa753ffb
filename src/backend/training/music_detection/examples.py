"""Labelled windows for the music detector. Music and other sounds go through the same rooms and microphones."""

from dataclasses import replace

import numpy as np

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.music_detection.detection import WINDOW_SEC
from scorelark.analysis.music_detection.features import compute_window_features
from scorelark.analysis.spectrogram import FRAME_RATE
from scorelark.analysis.vocals.contour import convert_pitch_to_hz
from scorelark.audio.decoding import MIN_DURATION_SEC
from training.data.bank import RENDER_SAMPLE_RATE
from training.data.sound_sources import SoundSources
from training.music_detection.non_music import generate_non_music, generate_speech
from training.music_detection.singing import retune_speech
from training.parts.clips import compute_clip_spectrogram
from training.rendering.mixing import choose_recording_excerpt, mix_parts
from training.rendering.parts import Part, RenderedPart, create_notes
from training.rendering.playback import add_at
from training.rendering.randomness import Rng, choose_item, choose_key, draw_log_uniform
from training.rendering.renderer import Renderer
from training.rendering.scenarios import Scenario, arrange_scenario

SCENARIO_WEIGHTS = dict.fromkeys(Scenario, 1.0) | {
    Scenario.DRUMS: 3.0,
    Scenario.SOLO: 2.0,
    Scenario.BAND: 2.0,
    Scenario.ACCOMPANIED: 2.0,
}
SAMPLE_COUNT = WINDOW_SEC * RENDER_SAMPLE_RATE
RETUNED_SPEECH_PROBABILITY = 0.18
RECORDING_PROBABILITY = 0.16
RAP_PROBABILITY = 0.3
SPARSE_PROBABILITY = 0.12
PURE_TONE_PROBABILITY = 0.04
BACKGROUND_PROBABILITY = 0.2


def render_window_features(rng: Rng, renderer: Renderer, sources: SoundSources, is_music: bool) -> list[FloatArray]:
    """Render one clip, and return the features of all of it and of a part as short as the shortest recording."""
    if is_music:
        parts = render_music(rng, renderer, sources)
    else:
        parts = [wrap_samples(generate_non_music(rng, renderer.bank, sources, SAMPLE_COUNT))]
    window = compute_clip_spectrogram(mix_parts(rng, renderer.bank, parts)).log_magnitudes
    short_frame_count = int(rng.uniform(MIN_DURATION_SEC, MIN_DURATION_SEC + 1) * FRAME_RATE)
    short_window = max(window[:short_frame_count], window[-short_frame_count:], key=np.max)
    return [compute_window_features(window), compute_window_features(short_window)]


def render_music(rng: Rng, renderer: Renderer, sources: SoundSources) -> list[RenderedPart]:
    bank = renderer.bank
    if rng.random() < RETUNED_SPEECH_PROBABILITY:
        return [wrap_samples(retune_speech(rng, generate_speech(rng, sources, SAMPLE_COUNT)))]
    if rng.random() < RECORDING_PROBABILITY:
        return [wrap_samples(choose_recording_excerpt(rng, bank, bank.singing + bank.phrases, SAMPLE_COUNT))]
    parts = render_scenario(rng, renderer)
    if len(parts) > 1 and rng.random() < RAP_PROBABILITY:
        parts.append(wrap_samples(rng.uniform(1, 4) * generate_speech(rng, sources, SAMPLE_COUNT)))
    elif rng.random() < BACKGROUND_PROBABILITY:
        parts.append(wrap_samples(rng.uniform(0.05, 0.4) * generate_non_music(rng, bank, sources, SAMPLE_COUNT)))
    return parts


def render_scenario(rng: Rng, renderer: Renderer) -> list[RenderedPart]:
    scenario = choose_key(rng, SCENARIO_WEIGHTS)
    parts = arrange_scenario(rng, renderer.bank, WINDOW_SEC, scenario).parts
    if scenario is not Scenario.DRUMS and rng.random() < SPARSE_PROBABILITY:
        parts = (keep_one_chord(rng, parts[0]),)
    if scenario is not Scenario.DRUMS and rng.random() < PURE_TONE_PROBABILITY:
        return [wrap_samples(render_pure_tones(parts[0]))]
    return renderer.render_dry_parts(rng, WINDOW_SEC, parts)


def keep_one_chord(rng: Rng, part: Part) -> Part:
    """Reduce `part` to one note or chord, as in very slow music."""
    pitches = part.notes["pitch"][part.notes["start_sec"] == choose_item(rng, part.notes["start_sec"].tolist())]
    start_sec = rng.uniform(0, WINDOW_SEC - 1)
    end_sec = start_sec + draw_log_uniform(rng, 0.3, WINDOW_SEC)
    return replace(part, notes=create_notes([(start_sec, end_sec, pitch, 80) for pitch in pitches]))


def render_pure_tones(part: Part) -> FloatArray:
    samples = np.zeros(SAMPLE_COUNT, np.float32)
    for note, frequency_hz in zip(part.notes, convert_pitch_to_hz(part.notes["pitch"]), strict=True):
        times_sec = np.arange(0, note["end_sec"] - note["start_sec"], 1 / RENDER_SAMPLE_RATE, dtype=np.float32)
        add_at(samples, np.sin(2 * np.pi * float(frequency_hz) * times_sec), note["start_sec"])
    return samples


def wrap_samples(samples: FloatArray) -> RenderedPart:
    return RenderedPart("", create_notes([]), samples)
