from dataclasses import replace
from itertools import accumulate

import pytest
from mido import tempo2bpm

from scorelark.domain.instruments import INSTRUMENTS
from scorelark.domain.options import ExportFormat, MidiTiming
from scorelark.domain.revision import Beat
from scorelark.exporters.midi.timing import TEMPO_TOLERANCE_SEC
from tests.exporters.builders import (
    build_band_revision,
    build_exact_revision,
    build_pedal_marks,
    change_note,
    export_file,
    parse_notes,
)
from tests.exporters.readers import list_expected_notes, list_timed_messages, parse_midi, read_midi_notes


def export_midi(revision, **options):
    return parse_midi(export_file(revision, ExportFormat.MIDI, **options))


def list_onsets_sec(midi_file):
    return [time_sec for time_sec, _ in list_timed_messages(list(midi_file), "note_on")]


def set_beat_times(revision, times_sec):
    return replace(
        revision, beats=tuple(Beat(beat.tick, time) for beat, time in zip(revision.beats, times_sec, strict=True))
    )


def test_quantized_timing_keeps_the_ticks_of_every_pitched_note():
    revision = build_band_revision()

    pitched_tracks = export_midi(revision).tracks[1:-1]

    assert [read_midi_notes(track) for track in pitched_tracks] == list_expected_notes(revision)[:-1]


def test_both_hands_of_a_piano_share_one_track_and_channel():
    midi_file = export_midi(build_exact_revision({"piano": [*parse_notes("E5:4"), *parse_notes("C3:4", staff=2)]}))

    assert [[message.channel for message in track if message.type == "note_on"] for track in midi_file.tracks] == [
        [],
        [0, 0],
    ]


def test_only_drums_use_the_percussion_channel():
    codes = [*list(INSTRUMENTS)[:16], "drums"]

    tracks = export_midi(build_exact_revision(dict.fromkeys(codes, "B3"))).tracks[1:]

    assert [track.name for track in tracks if list_timed_messages(track, "note_on")[0][1].channel == 9] == ["Drums"]


def test_the_jitter_of_a_steady_performance_gives_one_whole_tempo():
    revision = build_exact_revision({"flute": "C5*16"})
    revision = set_beat_times(revision, [index * 60 / 90 + 0.01 * (index % 3) for index in range(17)])

    tempo_messages = list_timed_messages(export_midi(revision).tracks[0], "set_tempo")

    assert [tempo2bpm(message.tempo) for _, message in tempo_messages] == [pytest.approx(90, abs=0.001)]


def test_the_tempo_map_follows_a_ritardando():
    times_sec = list(accumulate([0.5] * 8 + [0.5 + 0.06 * index for index in range(8)], initial=0))

    midi_file = export_midi(set_beat_times(build_exact_revision({"flute": "C5*16"}), times_sec))

    assert list_onsets_sec(midi_file) == pytest.approx(times_sec[:-1], abs=TEMPO_TOLERANCE_SEC)


def test_performed_timing_keeps_the_seconds_of_the_audio():
    revision = change_note(build_exact_revision({"flute": "C5 D5"}), "n2", start_sec=0.567)

    assert list_onsets_sec(export_midi(revision, midi_timing=MidiTiming.PERFORMED)) == pytest.approx(
        [0, 0.567], abs=0.001
    )


def test_swing_delays_off_beat_eighths_but_not_sixteenths():
    track = export_midi(build_exact_revision({"flute": "C5:1/2*2 C5:1/4*4"}, is_swing=True)).tracks[1]

    assert [note.start_tick for note in read_midi_notes(track)] == [0, 320, 480, 600, 720, 840]


def test_a_pedal_change_releases_the_old_notes_and_catches_the_new_ones():
    revision = build_exact_revision({"piano": "C5:4 D5"}, pedal_marks=build_pedal_marks((0, 4), (4, 8)))

    messages = list_timed_messages(export_midi(revision).tracks[1], "note_on", "control_change")

    assert [message.bytes()[1:] for tick, message in messages if tick == 1920] == [[64, 0], [74, 80], [64, 127]]


def test_a_held_key_is_released_when_the_other_voice_strikes_it():
    revision = build_exact_revision({"piano": [*parse_notes("r:1 C5:1"), *parse_notes("C5:4", voice=2)]})

    assert read_midi_notes(export_midi(revision).tracks[1]) == [(0, 72, 480), (480, 72, 480)]
