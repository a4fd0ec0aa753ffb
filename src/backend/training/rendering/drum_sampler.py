"""Rendering of a drum part with a kit whose drums are retuned, damped and balanced at random."""

from dataclasses import dataclass

import numpy as np
from scipy import signal

from scorelark.analysis.inference import FloatArray
from training.data.bank import RENDER_SAMPLE_RATE, Bank, DrumKey, Patch, Sample
from training.rendering.artifacts import generate_thump
from training.rendering.parts import Notes, Part, RenderedPart
from training.rendering.playback import add_at, interpolate_samples
from training.rendering.randomness import Rng, choose_item, draw_log_uniform

LEVELS_DB = {
    DrumKey.KICK: 0,
    DrumKey.SIDE_STICK: -10,
    DrumKey.SNARE: -3,
    DrumKey.CLAP: -6,
    DrumKey.CLOSED_HI_HAT: -16,
    DrumKey.PEDAL_HI_HAT: -17,
    DrumKey.OPEN_HI_HAT: -13,
    DrumKey.LOW_TOM: -1,
    DrumKey.MID_TOM: -2,
    DrumKey.HIGH_TOM: -2,
    DrumKey.CRASH: -8,
    DrumKey.RIDE: -15,
    DrumKey.RIDE_BELL: -13,
    DrumKey.HAND_PERCUSSION: -15,
}
HI_HAT_KEYS = (DrumKey.CLOSED_HI_HAT, DrumKey.PEDAL_HI_HAT, DrumKey.OPEN_HI_HAT)
RINGING_KEYS = (DrumKey.OPEN_HI_HAT, DrumKey.CRASH, DrumKey.RIDE, DrumKey.RIDE_BELL)
LOW_DRUM_KEYS = (DrumKey.KICK, DrumKey.LOW_TOM, DrumKey.MID_TOM, DrumKey.HIGH_TOM)
SUBSTITUTION_PROBABILITY = 0.35
SYMPATHETIC_NOISE_PROBABILITY = 0.5
GATED_REVERB_PROBABILITY = 0.2
SUB_BASS_PROBABILITY = 0.45
SUB_BASS_HEADROOM_DB = 3
MAX_LAYER_COUNT = 3
LOUDNESS_SIZE = RENDER_SAMPLE_RATE // 10
CHOKE_GAINS = np.geomspace(1, 0.01, RENDER_SAMPLE_RATE // 16, dtype=np.float32)


@dataclass(frozen=True)
class Layer:
    dynamic: float
    samples: FloatArray


def render_drum_part(rng: Rng, bank: Bank, part: Part, sample_count: int) -> RenderedPart:
    output = np.zeros(sample_count, np.float32)
    patches = bank.patches_by_instrument["drums"]
    library = choose_item(rng, patches).library
    cymbal_gain_db = rng.normal(0, 3)
    for drum in map(DrumKey, np.unique(part.notes["pitch"])):
        is_cymbal = drum in (*HI_HAT_KEYS, *RINGING_KEYS)
        level_db = LEVELS_DB[drum] + rng.normal(0, 3.5) + is_cymbal * cymbal_gain_db
        layers = build_layers(rng, bank, choose_drum_patch(rng, patches, library, drum), level_db)
        add_hits(rng, output, part.notes, drum, layers)
    is_in_clip = (part.notes["start_sec"] >= 0) & (part.notes["start_sec"] < sample_count / RENDER_SAMPLE_RATE)
    return RenderedPart("drums", part.notes[is_in_clip], output)


def choose_drum_patch(rng: Rng, patches: list[Patch], library: str, drum: DrumKey) -> Patch:
    """Usually take `drum` from the kits of `library`, and otherwise from any kit."""
    candidates = [patch for patch in patches if patch.samples[0].pitch == drum]
    library_candidates = [patch for patch in candidates if patch.library == library]
    is_substituted = not library_candidates or rng.random() < SUBSTITUTION_PROBABILITY
    return choose_item(rng, candidates if is_substituted else library_candidates)


def build_layers(rng: Rng, bank: Bank, patch: Patch, level_db: float) -> list[Layer]:
    drum = DrumKey(int(patch.samples[0].pitch))
    rate = 2 ** (rng.normal(0, 1.8) / 12)
    damping_per_sample = draw_log_uniform(rng, 0.05, 1.5 if drum in RINGING_KEYS else 15) / RENDER_SAMPLE_RATE
    response = generate_drum_response(rng, drum)
    sympathetic_noise = generate_sympathetic_noise(rng, drum) * (rng.random() < SYMPATHETIC_NOISE_PROBABILITY)
    has_sub_bass = drum is DrumKey.KICK and rng.random() < SUB_BASS_PROBABILITY
    sub_bass = generate_sub_bass(rng) if has_sub_bass else np.zeros(0, np.float32)
    gain = np.float32(10 ** ((level_db - has_sub_bass * SUB_BASS_HEADROOM_DB) / 20))

    def build_layer(sample: Sample) -> Layer:
        source = bank.read_audio(sample.span)
        audible_size = min(len(source), (1.2 * sample.audible_sec + 0.025) * RENDER_SAMPLE_RATE)
        positions = np.arange(0, audible_size, rate, dtype=np.float32)
        samples = interpolate_samples(source, positions) * np.exp(-damping_per_sample * positions)
        samples = np.asarray(signal.convolve(samples, response), np.float32)
        samples /= np.sqrt(np.square(samples[:LOUDNESS_SIZE]).sum() / LOUDNESS_SIZE)
        samples = np.pad(samples, (0, max(0, len(sub_bass) - len(samples))))
        add_at(samples, sympathetic_noise, 0.004)
        add_at(samples, sub_bass, 0)
        return Layer(sample.dynamic, gain * samples)

    return [build_layer(patch.samples[index]) for index in rng.permutation(len(patch.samples))[:MAX_LAYER_COUNT]]


def generate_drum_response(rng: Rng, drum: DrumKey) -> FloatArray:
    """Return the impulse response of a drum's own channel: a treble boost or cut, or a gated reverb on a snare."""
    if drum in (DrumKey.SNARE, DrumKey.CLAP) and rng.random() < GATED_REVERB_PROBABILITY:
        tail = generate_noise_burst(rng, rng.uniform(0.12, 0.6), rng.uniform(0.08, 0.4))
        return np.append(np.float32(1), rng.uniform(0.3, 1.3) * tail)
    boost = draw_log_uniform(rng, 0.5, 12 if drum is DrumKey.KICK else 2.5) - 1
    return np.array([1 + boost, *[0] * int(rng.integers(3)), -boost], np.float32)


def generate_sympathetic_noise(rng: Rng, drum: DrumKey) -> FloatArray:
    """Return the buzz of the snare after a low drum, or the thump of a stand or pedal after any other."""
    if drum not in LOW_DRUM_KEYS:
        return generate_thump(rng) * draw_log_uniform(rng, 0.1, 0.9)
    buzz = np.convolve(generate_noise_burst(rng, 0.3, rng.uniform(0.03, 0.09)), np.ones(rng.integers(1, 6), np.float32))
    return np.asarray(buzz * draw_log_uniform(rng, 0.3, 5), np.float32)


def generate_sub_bass(rng: Rng) -> FloatArray:
    """Return the falling tone that swells after the beater, as a microphone at a kick's resonant head records it."""
    times_sec = np.arange(RENDER_SAMPLE_RATE // 2) / RENDER_SAMPLE_RATE
    frequencies_hz = rng.uniform(38, 62) * (1 + rng.uniform(0.3, 2) * np.exp(-times_sec / rng.uniform(0.008, 0.03)))
    rise = times_sec / draw_log_uniform(rng, 0.015, 0.065)
    envelope = (rise * np.exp(1 - rise)) ** rng.uniform(0.7, 2.5)
    tone = np.sin(2 * np.pi * (frequencies_hz.cumsum() / RENDER_SAMPLE_RATE + rng.random()))
    return np.asarray(draw_log_uniform(rng, 1, 4) * envelope * tone, np.float32)


def generate_noise_burst(rng: Rng, duration_sec: float, time_constant_sec: float) -> FloatArray:
    """Return decaying white noise with an energy of 1."""
    times_sec = np.arange(int(duration_sec * RENDER_SAMPLE_RATE), dtype=np.float32) / RENDER_SAMPLE_RATE
    burst = rng.standard_normal(len(times_sec), np.float32) * np.exp(-times_sec / time_constant_sec)
    return np.asarray(burst / np.linalg.norm(burst), np.float32)


def add_hits(rng: Rng, output: FloatArray, notes: Notes, drum: DrumKey, layers: list[Layer]) -> None:
    hi_hat_times_sec = notes["start_sec"][np.isin(notes["pitch"], HI_HAT_KEYS)]
    velocity_exponent = rng.uniform(1, 1.9)
    for start_sec, velocity in notes[notes["pitch"] == drum][["start_sec", "velocity"]].tolist():
        costs = np.abs(np.array([layer.dynamic for layer in layers]) - rng.normal(velocity / 127, 0.12))
        gain = (velocity / 100) ** velocity_exponent * rng.lognormal(0, 0.1)
        samples = gain * layers[int(costs.argmin())].samples
        # A weak comb filter makes every stroke differ, as on a real drum.
        delay = int(rng.integers(1, 40))
        samples[delay:] += rng.uniform(-0.2, 0.2) * samples[:-delay]
        later_times_sec = hi_hat_times_sec[hi_hat_times_sec > start_sec + 0.05]
        if drum is DrumKey.OPEN_HI_HAT and len(later_times_sec):
            samples = choke_cymbal(samples, later_times_sec.min() - start_sec)
        add_at(output, samples, start_sec)


def choke_cymbal(samples: FloatArray, time_sec: float) -> FloatArray:
    start = int(time_sec * RENDER_SAMPLE_RATE)
    tail = samples[start : start + len(CHOKE_GAINS)]
    return np.concatenate([samples[:start], tail * CHOKE_GAINS[: len(tail)]])
