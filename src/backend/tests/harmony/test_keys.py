from dataclasses import replace

import pytest

from scorelark.domain.pitch import Key
from tests.rhythm.support import COMMON_TIME_LINES, analyze_parts, build_rock_beat
from tests.support.factories import build_performed_part

MINOR_CADENCE = "A2+A3+C4+E4:1*4 D3+A3+D4+F4*4 E2+G#3+B3+E4*4 A2+A3+C4+E4*4 " * 2


def find_transposed_key(part, semitones):
    notes = tuple(replace(note, pitch_midi=note.pitch_midi + semitones) for note in part.notes)
    return str(analyze_parts(replace(part, notes=notes)).key)


@pytest.mark.parametrize(("semitones", "key"), [(0, "C major"), (1, "Db major"), (6, "Gb major"), (-1, "B major")])
def test_a_major_key_has_the_signature_with_fewer_accidentals(semitones, key):
    assert find_transposed_key(build_performed_part("piano", *COMMON_TIME_LINES), semitones) == key


@pytest.mark.parametrize(("semitones", "key"), [(0, "A minor"), (1, "Bb minor"), (4, "C# minor"), (6, "Eb minor")])
def test_a_minor_cadence_gives_the_minor_key(semitones, key):
    assert find_transposed_key(build_performed_part("piano", MINOR_CADENCE), semitones) == key


def test_an_unaccompanied_melody_gives_its_key():
    assert find_transposed_key(build_performed_part("flute", COMMON_TIME_LINES[0]), 2) == "D major"


def test_drums_alone_have_no_key_signature():
    assert analyze_parts(build_rock_beat(8)).key == Key()
