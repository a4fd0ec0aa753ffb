"""Rendered clips for the part network and its calibration."""

from enum import StrEnum
from pathlib import Path

import numpy as np

from scorelark.analysis.spectrogram import Spectrogram, compute_log_magnitudes
from training.data.bank import Bank, Split
from training.engine_input import resample_for_spectrogram
from training.parts.ensembles import arrange_ensemble, arrange_jazz_combo, arrange_piano_trio, choose_lines
from training.rendering.expression import add_expression
from training.rendering.mixing import RenderedClip
from training.rendering.parts import Part
from training.rendering.randomness import Rng, choose_item
from training.rendering.renderer import Renderer
from training.rendering.scenarios import Scenario, arrange_scenario, arrange_solo

HELD_OUT_LIBRARY = "TimGM6mb"


class PartScenario(StrEnum):
    ENSEMBLE = "ensemble"
    PIANO_TRIO = "piano_trio"
    JAZZ_COMBO = "jazz_combo"
    VARIED_GUITAR = "varied_guitar"


SCENARIO_WEIGHTS: dict[Scenario | PartScenario, float] = {
    PartScenario.ENSEMBLE: 0.25,
    PartScenario.PIANO_TRIO: 0.06,
    PartScenario.JAZZ_COMBO: 0.1,
    PartScenario.VARIED_GUITAR: 0.03,
    Scenario.BAND: 0.34,
    Scenario.ACCOMPANIED: 0.05,
    Scenario.SOLO: 0.08,
    Scenario.SINGING: 0.02,
    Scenario.GUITAR: 0.02,
    Scenario.KEYS: 0.02,
    Scenario.PIANO: 0.03,
}


def create_renderer(data_directory: Path, split: Split) -> Renderer:
    """Return a renderer that holds out, of the pitched instruments' libraries, only `HELD_OUT_LIBRARY`.

    Most instruments have two or three recorded libraries, too few to spare one when learning their timbres.
    """
    renderer = Renderer(data_directory, split)
    for code, patches in Bank(data_directory, Split.VALIDATION).patches_by_instrument.items():
        if code in ("drums", "vocals"):
            continue
        if split is Split.TRAIN:
            renderer.bank.patches_by_instrument[code] += [
                patch for patch in patches if patch.library != HELD_OUT_LIBRARY
            ]
        elif held_out_patches := [patch for patch in patches if patch.library == HELD_OUT_LIBRARY]:
            renderer.bank.patches_by_instrument[code] = held_out_patches
    return renderer


def arrange_parts(rng: Rng, bank: Bank, duration_sec: float, scenario: Scenario | PartScenario) -> list[Part]:
    if isinstance(scenario, Scenario):
        return list(arrange_scenario(rng, bank, duration_sec, scenario).parts)
    arrangers = {
        PartScenario.ENSEMBLE: arrange_ensemble,
        PartScenario.PIANO_TRIO: arrange_piano_trio,
        PartScenario.JAZZ_COMBO: arrange_jazz_combo,
        PartScenario.VARIED_GUITAR: arrange_varied_guitar,
    }
    return arrangers[scenario](rng, bank, duration_sec)


def arrange_varied_guitar(rng: Rng, bank: Bank, duration_sec: float) -> list[Part]:
    """Return one guitar that plays a melody over a bass line, or changes its technique halfway."""
    code = choose_item(rng, ("acoustic_guitar", "electric_guitar"))
    if rng.random() < 0.35:
        return [Part(code, np.concatenate(choose_lines(rng, bank, duration_sec, 2)))]
    first, second = (add_expression(rng, arrange_solo(rng, bank, duration_sec, code).parts[0]).notes for _ in range(2))
    change_sec = rng.uniform(0.3, 0.7) * duration_sec
    notes = np.concatenate([first[first["start_sec"] < change_sec], second[second["start_sec"] >= change_sec]])
    return [Part(code, notes, has_expression=True)]


def compute_clip_spectrogram(clip: RenderedClip) -> Spectrogram:
    samples = resample_for_spectrogram(clip.mixture)
    return Spectrogram(compute_log_magnitudes(samples), tuning_semitones=0)
