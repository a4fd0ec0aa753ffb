"""Training examples: random remixes of rendered clips, with the errors that a transcription has."""

from collections import deque
from collections.abc import Iterator, Sequence
from itertools import compress

import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor

from scorelark.analysis.inference import FloatArray
from scorelark.analysis.parts.classes import is_melodic
from scorelark.analysis.stems.features import REFERENCE_DEVIATION, compute_stem_features
from scorelark.analysis.stems.groups import StemGroup, get_stem_group
from scorelark.analysis.stems.templates import MIDI_PITCH_COUNT, build_piano_roll
from scorelark.analysis.stems.transform import (
    ANALYZED_BIN_COUNT,
    FFT_SIZE,
    WINDOW,
    Spectrum,
)
from scorelark.domain.performance import PerformedNote, PerformedPart
from training.data.bank import BAND
from training.rendering.expression import find_top_notes
from training.rendering.parts import Part
from training.rendering.randomness import Rng
from training.rendering.renderer import Renderer
from training.stems.clips import Source, StemClip, render_stem_clip
from training.stems.equalizers import generate_channel_gains
from training.stems.loss import compute_error_coefficients
from training.stems.stereo import generate_side_channel

FRAME_COUNT = 64
BATCH_SIZE = 6
POOL_SIZE = 350
NEW_CLIP_PROBABILITY = 0.5
MONO_PROBABILITY = 0.25
REFERENCE_FRAME_POWER = REFERENCE_DEVIATION**2 * float(np.square(WINDOW).sum()) * FFT_SIZE / 2
MIN_RECALLS = {StemGroup.VOCALS: 0.25, StemGroup.BASS: 0.72, StemGroup.OTHER: 0.4, StemGroup.DRUMS: 0.72}
MELODIC_ERROR_RATE = 0.13
POLYPHONIC_ERROR_RATE = 0.04
BASS_ERROR_RATE = 0.04
FALSE_NOTE_INTERVALS = (-12, -1, 1, 7, 12, 19)


def generate_batches(rng: Rng, renderer: Renderer) -> Iterator[tuple[Tensor, Tensor]]:
    """Yield features and error coefficients. Each clip is rendered once and remixed many times."""
    pool = deque((render_stem_clip(rng, renderer) for _ in range(BATCH_SIZE)), POOL_SIZE)
    while True:
        if rng.random() < NEW_CLIP_PROBABILITY:
            pool.append(render_stem_clip(rng, renderer))
        clip_indices = rng.choice(len(pool), BATCH_SIZE, replace=False)
        features, coefficients = zip(*(build_example(rng, pool[index]) for index in clip_indices), strict=True)
        yield torch.from_numpy(np.stack(features)), torch.from_numpy(np.stack(coefficients))


def build_example(rng: Rng, clip: StemClip) -> tuple[FloatArray, FloatArray]:
    clip_frame_count = len(clip.sources[0].spectrum)
    first_frame = int(rng.integers(clip_frame_count - FRAME_COUNT))
    frames = slice(first_frame, first_frame + FRAME_COUNT)
    stems = remix_sources(rng, clip.sources, frames)
    parts = [transcribed for part in clip.parts for transcribed in simulate_transcription(rng, part)]
    features = compute_stem_features(stems.sum(axis=0), build_piano_roll(parts, clip_frame_count)[:, :, frames])
    coefficients = compute_error_coefficients(stems, features.side_gains)
    if any(source.instrument == BAND for source in clip.sources):
        # The stems of a real band are unknown, so only the vocal mask has an error.
        coefficients[1:, :, [group for group in StemGroup if group is not StemGroup.VOCALS]] = 0
    return features.channels, coefficients


def remix_sources(rng: Rng, sources: Sequence[Source], frames: slice) -> Spectrum:
    """Return shape (group, 2, frame, bin), with a new level, equalizer and stereo position for each source."""
    stems = np.zeros((len(StemGroup), 2, FRAME_COUNT, ANALYZED_BIN_COUNT), np.complex64)
    is_stereo = rng.random() > MONO_PROBABILITY
    groups = [get_stem_group(source.instrument) for source in sources]
    for source, group in zip(sources, groups, strict=True):
        # Each of many accompanying instruments is mixed lower than a single one.
        mid = source.spectrum[frames] * (generate_channel_gains(rng, group) * groups.count(group) ** -0.25)
        stems[group, 0] += mid
        if is_stereo:
            stems[group, 1] += generate_side_channel(rng, mid, group)
    frame_power = float(np.square(np.abs(stems[:, 0].sum(axis=0))).sum()) / FRAME_COUNT
    # A rest in the clip stays quiet, as it does in a recording whose level is normalized as a whole.
    stems *= rng.lognormal(-0.05, 0.3) * (REFERENCE_FRAME_POWER / (frame_power + 0.1 * REFERENCE_FRAME_POWER)) ** 0.5
    return stems


def simulate_transcription(rng: Rng, part: Part) -> list[PerformedPart]:
    """Miss, move and invent notes of `part`, and give some or all of them to the wrong stem group."""
    group = get_stem_group(part.instrument)
    rows = part.notes[rng.random(len(part.notes)) < rng.uniform(MIN_RECALLS[group], 1.1)]
    pitches = rows["pitch"]
    if group is not StemGroup.DRUMS:
        pitches = pitches + (rng.random(len(rows)) < 0.04) * rng.choice(FALSE_NOTE_INTERVALS, len(rows))
    starts_sec = rows["start_sec"] + rng.normal(0, 0.004 if group is StemGroup.DRUMS else 0.012, len(rows))
    durations_sec = (rows["sound_end_sec"] - rows["start_sec"]) * rng.lognormal(-0.05, 0.2, len(rows))
    columns = pitches.clip(max=MIDI_PITCH_COUNT - 1).tolist(), starts_sec.tolist(), durations_sec.tolist()
    notes = [PerformedNote(*row) for row in zip(*columns, strict=True)]
    is_wrong = choose_misassigned_notes(rng, Part(part.instrument, rows))
    return [
        PerformedPart("right", part.instrument, tuple(compress(notes, ~is_wrong))),
        PerformedPart("wrong", choose_wrong_instrument(part), tuple(compress(notes, is_wrong))),
    ]


def choose_misassigned_notes(rng: Rng, part: Part) -> NDArray[np.bool_]:
    """Return scattered notes, or else a whole line: the top one of a polyphonic instrument."""
    if part.instrument == "drums":
        return np.zeros(len(part.notes), bool)
    error_rate = MELODIC_ERROR_RATE if is_melodic(part.instrument) else POLYPHONIC_ERROR_RATE
    if get_stem_group(part.instrument) is StemGroup.BASS:
        error_rate = BASS_ERROR_RATE
    if len(part.notes) and rng.random() < error_rate:
        return find_top_notes(part.notes)
    return rng.random(len(part.notes)) < 3 * error_rate * rng.random() ** 2


def choose_wrong_instrument(part: Part) -> str:
    if get_stem_group(part.instrument) is not StemGroup.OTHER:
        return "electric_guitar"
    return "bass_guitar" if (part.notes["pitch"] < 60).all() else "vocals"
