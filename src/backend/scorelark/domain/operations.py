"""The operations of an edit. `notation.editing.apply_operations` applies a list of them in order."""

from dataclasses import dataclass
from typing import Annotated, Literal

from pydantic import Field

from scorelark.domain.meter import TimeSignatureText
from scorelark.domain.options import MAX_CAPO, MAX_STRING_COUNT, MAX_STRING_PITCH, MIN_STRING_COUNT, MIN_STRING_PITCH
from scorelark.domain.pitch import Key, NoteName
from scorelark.domain.revision import Grid, Technique
from scorelark.domain.serialization import JsonSerializable

Identifier = Annotated[str, Field(pattern=r"^[A-Za-z][A-Za-z0-9]{0,31}$")]
Tick = Annotated[int, Field(ge=0, le=10_000_000)]
Tuning = Annotated[
    tuple[Annotated[int, Field(ge=MIN_STRING_PITCH, le=MAX_STRING_PITCH)], ...],
    Field(min_length=MIN_STRING_COUNT, max_length=MAX_STRING_COUNT),
]


@dataclass(frozen=True, kw_only=True)
class PutNote(JsonSerializable):
    """Add the note `id`, or replace it.

    `start_tick` and `duration_ticks` are snapped to the nearest 32nd or sixteenth triplet. A null `staff`,
    `spelling` or `string` keeps the current value where it still fits, and is otherwise chosen by the engine.
    """

    type: Literal["putNote"] = "putNote"
    id: Identifier
    part_id: Identifier
    pitch_midi: Annotated[int, Field(ge=0, le=127)]
    start_tick: Tick
    duration_ticks: Annotated[Tick, Field(gt=0)]
    velocity: Annotated[int, Field(ge=1, le=127)] = 80
    staff: Annotated[int, Field(ge=1, le=2)] | None = None
    spelling: NoteName | None = None
    string: Annotated[int, Field(ge=1, le=MAX_STRING_COUNT)] | None = None
    lyric: Annotated[str, Field(max_length=40)] | None = None
    finger: Annotated[int, Field(ge=0, le=5)] | None = None
    technique: Technique | None = None


@dataclass(frozen=True, kw_only=True)
class DeleteNote(JsonSerializable):
    type: Literal["deleteNote"] = "deleteNote"
    id: Identifier


@dataclass(frozen=True, kw_only=True)
class PutChord(JsonSerializable):
    """Add the chord `id`, or replace it. It replaces any other chord at `tick`; `symbol` may be as typed."""

    type: Literal["putChord"] = "putChord"
    id: Identifier
    tick: Tick
    symbol: Annotated[str, Field(min_length=1, max_length=32)]


@dataclass(frozen=True, kw_only=True)
class DeleteChord(JsonSerializable):
    type: Literal["deleteChord"] = "deleteChord"
    id: Identifier


@dataclass(frozen=True, kw_only=True)
class SetTimeSignature(JsonSerializable):
    type: Literal["setTimeSignature"] = "setTimeSignature"
    time_signature: TimeSignatureText


@dataclass(frozen=True, kw_only=True)
class MoveDownbeat(JsonSerializable):
    """Move every barline `beat_offset` beats later; a negative offset moves them earlier."""

    type: Literal["moveDownbeat"] = "moveDownbeat"
    beat_offset: Annotated[float, Field(ge=-16, le=16, multiple_of=0.5)]


@dataclass(frozen=True, kw_only=True)
class ScaleTempo(JsonSerializable):
    """Count the same audio in half or twice as many beats."""

    type: Literal["scaleTempo"] = "scaleTempo"
    scale: Literal["half", "double"]


@dataclass(frozen=True, kw_only=True)
class SetKey(JsonSerializable):
    """Change the key signature and the spelling, but no pitch."""

    type: Literal["setKey"] = "setKey"
    key: Key


@dataclass(frozen=True, kw_only=True)
class Transpose(JsonSerializable):
    type: Literal["transpose"] = "transpose"
    semitones: Annotated[int, Field(ge=-24, le=24)]


@dataclass(frozen=True, kw_only=True)
class SetGrid(JsonSerializable):
    type: Literal["setGrid"] = "setGrid"
    grid: Grid


@dataclass(frozen=True, kw_only=True)
class SetSwing(JsonSerializable):
    type: Literal["setSwing"] = "setSwing"
    is_swing: bool


@dataclass(frozen=True, kw_only=True)
class SetTuning(JsonSerializable):
    type: Literal["setTuning"] = "setTuning"
    part_id: Identifier
    tuning: Tuning
    capo: Annotated[int, Field(ge=0, le=MAX_CAPO)] = 0


@dataclass(frozen=True, kw_only=True)
class SetInstrument(JsonSerializable):
    type: Literal["setInstrument"] = "setInstrument"
    part_id: Identifier
    instrument: Annotated[str, Field(max_length=40)]


@dataclass(frozen=True, kw_only=True)
class MergeParts(JsonSerializable):
    """Move the notes of `source_part_id` into `target_part_id`."""

    type: Literal["mergeParts"] = "mergeParts"
    source_part_id: Identifier
    target_part_id: Identifier


@dataclass(frozen=True, kw_only=True)
class RemovePart(JsonSerializable):
    type: Literal["removePart"] = "removePart"
    part_id: Identifier


@dataclass(frozen=True, kw_only=True)
class SetComposer(JsonSerializable):
    type: Literal["setComposer"] = "setComposer"
    composer: Annotated[str, Field(max_length=80)]


@dataclass(frozen=True, kw_only=True)
class SetChordVisibility(JsonSerializable):
    type: Literal["setChordVisibility"] = "setChordVisibility"
    shows_chords: bool


LocalEdit = PutNote | DeleteNote | PutChord | DeleteChord
Correction = (
    SetTimeSignature
    | MoveDownbeat
    | ScaleTempo
    | SetKey
    | Transpose
    | SetGrid
    | SetSwing
    | SetTuning
    | SetInstrument
    | MergeParts
    | RemovePart
    | SetComposer
    | SetChordVisibility
)
Operation = Annotated[LocalEdit | Correction, Field(discriminator="type")]
