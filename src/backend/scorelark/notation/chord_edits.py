"""Edits of chord symbols."""

from dataclasses import replace

from scorelark.domain.chord_symbols import normalize_chord_symbol
from scorelark.domain.errors import EngineError, EngineErrorCode
from scorelark.domain.operations import DeleteChord, PutChord
from scorelark.domain.revision import Chord, Revision
from scorelark.notation.note_placement import convert_to_performed_time
from scorelark.notation.subdivisions import EIGHTH_TICKS


def put_chord(revision: Revision, operation: PutChord) -> Revision:
    try:
        symbol = normalize_chord_symbol(operation.symbol)
    except ValueError as error:
        raise EngineError(EngineErrorCode.INVALID_EDIT, str(error)) from error
    if operation.tick >= revision.end_tick:
        message = f"tick={operation.tick} is not before endTick={revision.end_tick}"
        raise EngineError(EngineErrorCode.INVALID_EDIT, message)
    tick = max(revision.start_tick, operation.tick - operation.tick % EIGHTH_TICKS)
    chords = [chord for chord in revision.chords if chord.id != operation.id and chord.tick != tick]
    chords.append(Chord(id=operation.id, tick=tick, time_sec=convert_to_performed_time(tick, revision), symbol=symbol))
    return replace(revision, chords=tuple(sorted(chords, key=lambda chord: chord.tick)))


def delete_chord(revision: Revision, operation: DeleteChord) -> Revision:
    return replace(revision, chords=tuple(chord for chord in revision.chords if chord.id != operation.id))
