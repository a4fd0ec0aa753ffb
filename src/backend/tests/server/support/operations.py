"""JSON operations on the duet of `ReadyTranscriptionFactory`."""

from tests.server.support.factories import build_duet_revision

TRANSPOSE_UP_A_TONE = {"type": "transpose", "semitones": 2}
MERGE_BASS_INTO_FLUTE = {"type": "mergeParts", "sourcePartId": "p2", "targetPartId": "p1"}


def get_first_flute_note():
    """A C5, MIDI pitch 72."""
    return next(note for note in build_duet_revision().notes if note.part_id == "p1")


def build_put_note(**fields):
    """Replace the first flute note."""
    note = get_first_flute_note()
    position = {"pitchMidi": note.pitch_midi, "startTick": note.start_tick, "durationTicks": note.duration_ticks}
    return {"type": "putNote", "id": note.id, "partId": note.part_id} | position | fields


def get_first_flute_pitch(document):
    return next(note["pitchMidi"] for note in document["notes"] if note["id"] == get_first_flute_note().id)
