from dataclasses import replace

from scorelark.domain.options import ExportFormat
from scorelark.domain.revision import Technique
from tests.exporters.builders import build_band_revision, build_exact_revision, change_note, export_file
from tests.exporters.readers import parse_guitar_pro, read_guitar_pro_pitches


def export_song(revision, **options):
    return parse_guitar_pro(export_file(revision, ExportFormat.GUITAR_PRO, **options))


def get_first_beat(song):
    return song.tracks[0].measures[0].voices[0].beats[0]


def test_a_piano_has_a_track_for_each_hand():
    song = export_song(build_band_revision(), part_ids=("p4",))

    assert [track.name for track in song.tracks] == ["Piano (right hand)", "Piano (left hand)"]


def test_only_fretted_parts_show_tab():
    tracks = export_song(build_band_revision()).tracks

    assert [track.name for track in tracks if track.settings.tablature] == ["Electric Guitar", "Bass Guitar"]


def test_a_chord_with_more_notes_than_strings_continues_on_another_track():
    song = export_song(build_exact_revision({"vibraphone": "C4+D4+E4+F4+G4+A4+B4+C5+D5"}))

    assert [len(read_guitar_pro_pitches(track)) for track in song.tracks] == [7, 2]


def test_a_track_has_the_tuning_and_the_capo_of_its_part():
    revision = build_exact_revision({"acoustic_guitar": "E4"})
    part = replace(revision.parts[0], tuning=(62, 57, 55, 50, 45, 38), capo=2)

    track = export_song(replace(revision, parts=(part,))).tracks[0]

    assert (tuple(string.value for string in track.strings), track.offset) == (part.tuning, 2)


def test_a_note_keeps_its_bend_finger_and_syllable():
    revision = build_exact_revision({"electric_guitar": "A4"})

    beat = get_first_beat(export_song(change_note(revision, "n1", technique=Technique.BEND, finger=3, lyric="la-")))

    assert (beat.notes[0].effect.bend.type.name, beat.notes[0].effect.leftHandFinger.name, beat.text) == (
        "bend",
        "annular",
        "la-",
    )


def test_a_guitar_chord_symbol_has_a_diagram():
    chord = get_first_beat(export_song(build_exact_revision({"acoustic_guitar": "A3"}, chords={0: "Am"}))).effect.chord

    assert (chord.name, chord.strings) == ("Am", [0, 1, 2, 2, 0, -1])


def test_text_is_transliterated_to_ascii():
    song = export_song(build_band_revision(), title="Für Élise <&> #1 $x")

    assert (song.title, song.music) == ("Fur Elise <&> #1 $x", "Petr Chaykovskiy")


def test_a_transliteration_is_cut_to_the_length_that_the_format_allows():
    assert len(export_song(build_exact_revision({"flute": "C5"}), title="桜" * 80).title) == 255
