"""The kinds of ensemble that the renderer simulates: which instruments play which notes."""

from collections.abc import Callable, Sequence
from dataclasses import replace
from enum import StrEnum

import numpy as np

from scorelark.domain.instruments import INSTRUMENTS, Family
from training.data.bank import Bank
from training.rendering.drumming import generate_drum_part
from training.rendering.excerpts import Excerpt, choose_excerpt, create_grid
from training.rendering.guitar import generate_accompaniment
from training.rendering.lines import add_passagework, generate_line
from training.rendering.parts import Notes, Part
from training.rendering.randomness import Rng, choose_item, choose_key


class Scenario(StrEnum):
    PIANO = "piano"
    KEYS = "keys"
    GUITAR = "guitar"
    SOLO = "solo"
    SINGING = "singing"
    CHAMBER = "chamber"
    ACCOMPANIED = "accompanied"
    BAND = "band"
    DRUMS = "drums"


Weights = dict[str, float]

STRINGS: Weights = {"violin": 4, "viola": 2, "cello": 3, "double_bass": 1.2}
SAXOPHONES: Weights = {"soprano_saxophone": 0.6, "alto_saxophone": 1, "tenor_saxophone": 1, "baritone_saxophone": 0.6}
WOODWINDS: Weights = {"flute": 2, "oboe": 1.5, "clarinet": 2, "bassoon": 1.5, **SAXOPHONES}
RARE_WINDS: Weights = {"piccolo": 0.4, "recorder": 0.5, "english_horn": 0.4, "bass_clarinet": 0.5, "harmonica": 0.4}
BRASS: Weights = {"trumpet": 2.5, "french_horn": 1.5, "trombone": 1.8, "tuba": 1.5}
MELODIC = STRINGS | WOODWINDS | RARE_WINDS | BRASS
FRETTED: Weights = {"acoustic_guitar": 11, "electric_guitar": 5, "ukulele": 0.7, "mandolin": 0.5, "banjo": 0.5}
BASSES: Weights = {"bass_guitar": 7, "double_bass": 1}
BAND_GUITARS = FRETTED | {"electric_guitar": 20}
LEAD_INSTRUMENTS = MELODIC | {"electric_guitar": 45, "synthesizer": 6, "alto_saxophone": 5, "tenor_saxophone": 5}
KEYBOARDS: Weights = dict.fromkeys(
    ("electric_piano", "organ", "accordion", "harp", "vibraphone", "synthesizer", "string_ensemble"), 1
)
SOLO_INSTRUMENTS: dict[Scenario, Weights] = {
    Scenario.PIANO: {"piano": 1},
    Scenario.KEYS: KEYBOARDS,
    Scenario.GUITAR: FRETTED | {"bass_guitar": 1.5},
    Scenario.SOLO: MELODIC,
    Scenario.SINGING: {"vocals": 1},
    Scenario.DRUMS: {"drums": 1},
}

SONG_CORPORA: Weights = {"openscore_lieder": 1}
BAND_CORPORA: Weights = {"band_arrangements": 1, "game": 1}
CHAMBER_CORPORA: Weights = {"openscore_string_quartets": 2, "openscore_orchestra": 1}
KEYBOARD_CORPORA: Weights = {"openscore_lieder": 6, "openscore_string_quartets": 3, **BAND_CORPORA}
MELODY_CORPORA: Weights = {"lead_sheets": 1, "openscore_lieder": 1, "openscore_string_quartets": 1.5}
PASSAGEWORK_PROBABILITY = 0.33
LEAD_STYLE_PROBABILITY = 0.75
MAX_KEYBOARD_TRACK_COUNT = 4
MAX_BAND_TRACK_COUNT = 7
MAX_MEAN_BASS_PITCH = 47


def arrange_scenario(rng: Rng, bank: Bank, duration_sec: float, scenario: Scenario) -> Excerpt:
    if scenario in SOLO_INSTRUMENTS:
        return arrange_solo(rng, bank, duration_sec, choose_key(rng, SOLO_INSTRUMENTS[scenario]))
    arrangers: dict[Scenario, Callable[[Rng, Bank, float], Excerpt]] = {
        Scenario.CHAMBER: arrange_chamber_music,
        Scenario.ACCOMPANIED: arrange_accompanied_melody,
        Scenario.BAND: arrange_band,
    }
    return arrangers[scenario](rng, bank, duration_sec)


def arrange_solo(rng: Rng, bank: Bank, duration_sec: float, code: str) -> Excerpt:
    instrument = INSTRUMENTS[code]
    if instrument.is_drums:
        grid = create_grid(rng, duration_sec, 115)
        return Excerpt(grid, (generate_drum_part(rng, bank, grid),))
    if code == "piano" or code in KEYBOARDS:
        excerpt = choose_excerpt(rng, bank, KEYBOARD_CORPORA, duration_sec)
        notes = reduce_for_keyboard(rng, get_pitched_parts(excerpt))
        while code == "piano" and rng.random() < PASSAGEWORK_PROBABILITY:
            notes = add_passagework(rng, notes, excerpt.grid)
        return Excerpt(excerpt.grid, (Part(code, notes),))
    if rng.random() < (0.3 if instrument.is_tab_capable else 0.12):
        grid = create_grid(rng, duration_sec, 110)
        return Excerpt(grid, (generate_line(rng, code, grid),))
    corpora = BAND_CORPORA | SONG_CORPORA if instrument.is_tab_capable else MELODY_CORPORA
    excerpt = choose_excerpt(rng, bank, corpora, duration_sec)
    parts = get_pitched_parts(excerpt)
    if instrument.family is Family.GUITAR and rng.random() < 0.72:
        return Excerpt(excerpt.grid, (generate_accompaniment(rng, code, merge_notes(parts), excerpt.grid),))
    weights = [measure_range_fit(part.notes, code) for part in parts]
    return Excerpt(excerpt.grid, (Part(code, choose_item(rng, parts, weights).notes),))


def arrange_chamber_music(rng: Rng, bank: Bank, duration_sec: float) -> Excerpt:
    excerpt = choose_excerpt(rng, bank, CHAMBER_CORPORA, duration_sec)
    instruments = choose_item(rng, (STRINGS, WOODWINDS, BRASS, SAXOPHONES, MELODIC), (6, 3, 4, 0.5, 7))
    parts = choose_subset(rng, get_pitched_parts(excerpt), choose_item(rng, (2, 3, 4, 4, 5)))
    return Excerpt(excerpt.grid, tuple(assign_instrument(rng, part.notes, instruments) for part in parts))


def arrange_accompanied_melody(rng: Rng, bank: Bank, duration_sec: float) -> Excerpt:
    excerpt = choose_excerpt(rng, bank, SONG_CORPORA, duration_sec)
    instruments = MELODIC if rng.random() < 0.45 else {"vocals": 1.0}
    written_parts = get_pitched_parts(excerpt)
    parts = [assign_instrument(rng, part.notes, instruments) for part in written_parts if part.instrument != "piano"]
    if piano_parts := [part for part in written_parts if part.instrument == "piano"]:
        harmony = merge_notes(piano_parts)
        if rng.random() < 0.35:
            parts.append(generate_accompaniment(rng, choose_key(rng, FRETTED), harmony, excerpt.grid))
        else:
            parts.append(Part("piano", harmony))
    return Excerpt(excerpt.grid, tuple(parts))


def arrange_band(rng: Rng, bank: Bank, duration_sec: float) -> Excerpt:
    excerpt = choose_excerpt(rng, bank, BAND_CORPORA, duration_sec)
    tracks = sorted(get_pitched_parts(excerpt), key=lambda part: part.notes["pitch"].mean())
    harmony = merge_notes(tracks)
    parts = []
    if tracks[0].instrument in BASSES or tracks[0].notes["pitch"].mean() <= MAX_MEAN_BASS_PITCH:
        parts.append(Part(choose_key(rng, BASSES), tracks.pop(0).notes))
    tracks = [track for track in tracks if track.instrument not in BASSES]
    if tracks:
        melody = tracks.pop(int(np.argmax([measure_melody_likeness(track.notes) for track in tracks])))
        instruments = {"vocals": 1.0} if rng.random() < 0.6 else LEAD_INSTRUMENTS
        lead = assign_instrument(rng, melody.notes, instruments)
        parts.append(replace(lead, is_lead=lead.instrument != "vocals" and rng.random() < LEAD_STYLE_PROBABILITY))
    guitar_count = choose_item(rng, (0, 1, 2), (4, 5, 1))
    parts += [
        generate_accompaniment(rng, choose_key(rng, BAND_GUITARS), harmony, excerpt.grid) for _ in range(guitar_count)
    ]
    tracks = [track for track in tracks if not (guitar_count and track.instrument in FRETTED)]
    tracks = choose_subset(rng, tracks, int(rng.integers(not guitar_count, MAX_BAND_TRACK_COUNT - len(parts) + 1)))
    for code in sorted({track.instrument for track in tracks}):
        # A choir track would become a second lead singer.
        notes = merge_notes([track for track in tracks if track.instrument == code])
        parts.append(Part("synthesizer" if code == "vocals" else code, notes))
    if rng.random() < 0.9:
        drum_tracks = [part for part in excerpt.parts if part.instrument == "drums"]
        written_notes = merge_notes(drum_tracks) if drum_tracks and rng.random() < 0.4 else None
        parts.append(generate_drum_part(rng, bank, excerpt.grid, written_notes))
    return Excerpt(excerpt.grid, tuple(parts))


def reduce_for_keyboard(rng: Rng, parts: Sequence[Part]) -> Notes:
    """Merge some of `parts`, sometimes doubling or moving the treble or the bass by an octave."""
    notes = merge_notes(choose_subset(rng, parts, MAX_KEYBOARD_TRACK_COUNT))
    for quantile, direction in ((0.7, 1), (0.25, -1)):
        is_outer = direction * (notes["pitch"] - np.quantile(notes["pitch"], quantile)) >= 0
        moved_notes = notes[is_outer]
        moved_notes["pitch"] += 12 * direction
        if rng.random() < 0.25:
            notes = np.concatenate([notes if rng.random() < 0.35 else notes[~is_outer], moved_notes])
    return notes


def assign_instrument(rng: Rng, notes: Notes, instruments: Weights) -> Part:
    weights = {code: weight * measure_range_fit(notes, code) for code, weight in instruments.items()}
    return Part(choose_key(rng, weights), notes)


def measure_range_fit(notes: Notes, code: str) -> float:
    """Return a weight that is small unless `notes` lie in the instrument's range, without its extreme top."""
    lowest, highest = INSTRUMENTS[code].pitch_range
    return float(np.mean((notes["pitch"] >= lowest) & (notes["pitch"] <= highest - 5)) ** 4 + 1e-4)


def measure_melody_likeness(notes: Notes) -> float:
    single_note_fraction = np.mean(np.diff(notes["start_sec"], prepend=-np.inf) > 0.1)
    return float(single_note_fraction * min(len(np.unique(notes["pitch"])), 4) * (notes["pitch"].mean() > 52))


def get_pitched_parts(excerpt: Excerpt) -> list[Part]:
    return [part for part in excerpt.parts if part.instrument != "drums"]


def choose_subset(rng: Rng, parts: Sequence[Part], max_count: int) -> list[Part]:
    return [parts[index] for index in rng.permutation(len(parts))[:max_count]]


def merge_notes(parts: Sequence[Part]) -> Notes:
    return np.concatenate([part.notes for part in parts])
