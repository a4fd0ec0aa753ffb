"""Which noteheads of a measure show an accidental."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from functools import cache

from scorelark.domain.pitch import Key, convert_fifths_to_name, get_alteration
from scorelark.domain.revision import Note
from scorelark.exporters.layout.events import Notehead, Voice


@cache
def list_diatonic_spellings(key_fifths: int) -> frozenset[str]:
    return frozenset(convert_fifths_to_name(fifths) for fifths in range(key_fifths - 1, key_fifths + 6))


def find_chromatic_spellings(notes: Iterable[Note], key: Key) -> frozenset[str]:
    """Return the spellings outside `key` that no later note of the same letter replaces."""
    last_spellings = {note.spelling[0]: note.spelling for note in notes}
    return frozenset(last_spellings.values()) - list_diatonic_spellings(key.fifths)


def assign_accidentals(voices: Sequence[Voice], key: Key, previously_altered_steps: Iterable[str]) -> None:
    """Set `shows_accidental` across the voices of one staff.

    Besides the required accidentals, the first note on a line or space gets a courtesy accidental when its
    letter was altered in the previous measure or in another octave of this one.
    """
    key_alterations = {name[0]: get_alteration(name) for name in list_diatonic_spellings(key.fifths)}
    altered_steps = set(previously_altered_steps)
    alterations_in_force: dict[int, int | None] = {}
    for noteheads in group_attacks(voices):
        pitches = {notehead.pitch for notehead in noteheads}
        altered_steps.update(pitch.step for pitch in pitches if pitch.alteration != key_alterations[pitch.step])
        if not altered_steps:
            continue
        pitch_counts = Counter(pitch.diatonic_index for pitch in pitches)
        # F and F sharp in one chord both need a sign, and so does the next note on their line.
        ambiguous_alterations = dict.fromkeys(index for index, count in pitch_counts.items() if count > 1)
        alterations_in_force.update(ambiguous_alterations)
        for notehead in noteheads:
            pitch = notehead.pitch
            if pitch.step in altered_steps:
                notehead.shows_accidental = alterations_in_force.get(pitch.diatonic_index) != pitch.alteration
                alterations_in_force[pitch.diatonic_index] = pitch.alteration
        alterations_in_force.update(ambiguous_alterations)


def group_attacks(voices: Sequence[Voice]) -> list[list[Notehead]]:
    """Group the noteheads that are not tie continuations by offset, in order of time."""
    noteheads_by_offset: defaultdict[int, list[Notehead]] = defaultdict(list)
    for voice in voices:
        for event in voice.events:
            noteheads_by_offset[event.offset] += [notehead for notehead in event.noteheads if not notehead.stops_tie]
    return [noteheads_by_offset[offset] for offset in sorted(noteheads_by_offset)]
