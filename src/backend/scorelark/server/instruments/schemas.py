"""Body of the catalogue route."""

from pydantic import Field

from scorelark.domain.instruments import Family, Instrument, Mode
from scorelark.server.instruments.tuning_presets import list_tunings
from scorelark.server.schemas import ResponseModel


class TuningPreset(ResponseModel):
    name: str
    tuning: tuple[int, ...]


class InstrumentResponse(ResponseModel):
    code: str
    name: str
    abbreviation: str
    family: Family
    tab_capable: bool
    allowed_modes: tuple[Mode, ...]
    lowest_pitch_midi: int
    highest_pitch_midi: int
    staff_count: int
    transposition_semitones: int = Field(description="Written pitch minus sounding pitch.")
    midi_program: int = Field(description="Zero-based General MIDI program.")
    tuning: tuple[int, ...] = Field(description="Open-string MIDI pitches from string 1, the top line of the TAB.")
    fret_count: int
    tuning_presets: list[TuningPreset]


def describe_instrument(instrument: Instrument) -> InstrumentResponse:
    return InstrumentResponse(
        code=instrument.code,
        name=instrument.name,
        abbreviation=instrument.abbreviation,
        family=instrument.family,
        tab_capable=instrument.is_tab_capable,
        allowed_modes=instrument.allowed_modes,
        lowest_pitch_midi=instrument.pitch_range[0],
        highest_pitch_midi=instrument.pitch_range[1],
        staff_count=instrument.staff_count,
        transposition_semitones=instrument.transposition_semitones,
        midi_program=instrument.midi_program,
        tuning=instrument.tuning,
        fret_count=instrument.fret_count,
        tuning_presets=[TuningPreset(name=name, tuning=tuning) for name, tuning in list_tunings(instrument).items()],
    )
