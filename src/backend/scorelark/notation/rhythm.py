"""Written rhythm from performed times, for one part or for the whole score."""

from collections.abc import Sequence
from dataclasses import replace

from scorelark.domain.fretboard import get_part_fretboard
from scorelark.domain.instruments import INSTRUMENTS, Mode
from scorelark.domain.performance import BeatGrid
from scorelark.domain.ranges import fold_into_range
from scorelark.domain.revision import Note, Part, Revision
from scorelark.notation.drums import notate_drum_hits
from scorelark.notation.durations import assign_durations
from scorelark.notation.edited_lengths import restore_edited_lengths
from scorelark.notation.fingering import assign_strings
from scorelark.notation.grouping import group_notes, list_written_chords
from scorelark.notation.marks import quantize_chords, quantize_pedal_marks
from scorelark.notation.measure_layout import lay_out_measures, remove_empty_end_measures
from scorelark.notation.omitted_notes import list_omitted_notes, omit_other_notes
from scorelark.notation.parts import get_writable_range
from scorelark.notation.quantization import quantize_onsets
from scorelark.notation.spelling import choose_spelling
from scorelark.notation.subdivisions import get_beat_ticks
from scorelark.notation.voices import assign_voices, is_multi_voice


def notate_rhythm(revision: Revision, beat_grid: BeatGrid) -> Revision:
    """Lay out the measures of `beat_grid`, and derive the ticks of every note and mark from its performed times."""
    revision = lay_out_measures(revision, beat_grid)
    notes_by_part = group_notes(revision.notes, lambda note: note.part_id)
    notes = [note for part in revision.parts for note in notate_part_rhythm(part, notes_by_part[part.id], revision)]
    revision = remove_empty_end_measures(replace(revision, notes=tuple(notes), chords=quantize_chords(revision)))
    return replace(revision, chords=quantize_chords(revision), pedal_marks=quantize_pedal_marks(revision))


def notate_part_rhythm(part: Part, notes: Sequence[Note], revision: Revision) -> list[Note]:
    if not notes:
        return []
    instrument = INSTRUMENTS[part.instrument]
    # Chords that are already written, such as those of an edit or a merge, stay whatever the instrument.
    written_chords = list_written_chords(note for note in notes if note.duration_ticks)
    max_polyphony = max([instrument.max_polyphony, *map(len, written_chords)])
    notes = quantize_onsets(restore_omitted_notes(part, notes, revision), revision, instrument.family, max_polyphony)
    notes = [note for chord in list_written_chords(notes) for note in limit_chord(chord, max_polyphony)]
    if instrument.is_drums:
        return notate_drum_hits(notes, get_beat_ticks(revision))
    if not is_multi_voice(instrument):
        notes = [replace(note, voice=1) for note in notes]
    elif revision.mode is not Mode.ARRANGEMENT:  # An arrangement comes with its voices.
        notes = assign_voices(notes, revision)
    notes = restore_edited_lengths(assign_durations(notes, revision), instrument, revision)
    return assign_strings(notes, get_part_fretboard(part)) if part.has_tab else notes


def restore_omitted_notes(part: Part, notes: Sequence[Note], revision: Revision) -> list[Note]:
    """Return `notes`, followed by the omitted notes that they held."""
    restored_notes = [
        replace(
            note,
            pitch_midi=fold_into_range(note.pitch_midi, get_writable_range(part)),
            spelling=choose_spelling(note, revision),
            technique=note.technique if part.has_tab else None,
        )
        for holder in notes
        for note in list_omitted_notes(holder)
    ]
    return [replace(note, omitted_notes=()) if note.omitted_notes else note for note in notes] + restored_notes


def limit_chord(chord: list[Note], max_note_count: int) -> list[Note]:
    """Write one note of `chord` per pitch: those with a lyric, and then the most prominent."""
    ranked_notes = sorted(chord, key=lambda note: (bool(note.lyric), note.confidence * note.duration_sec), reverse=True)
    unisons = group_notes(ranked_notes, lambda note: note.pitch_midi).values()
    return omit_other_notes([unison[0] for unison in unisons][:max_note_count], chord)
