import io
import tarfile

import mido
import numpy as np
import pytest
import soundfile

from scorelark.domain.instruments import INSTRUMENTS
from training.data.bank import RENDER_SAMPLE_RATE, DrumKey, Split
from training.data.drum_kits import identify_drum
from training.data.pieces import assign_splits, load_pieces, read_groove_splits
from training.data.repositories import PatchEntry, Repository, read_manifests
from training.data.repository_patches import load_repository_patches, parse_pitch
from training.data.splits import get_source_split


def test_songs_of_the_evaluated_composer_are_excluded():
    splits = assign_splits({"openscore_lieder/schubert_1_gute_nacht.mid": b"", "openscore_lieder/parry_2.mid": b""})

    assert list(splits) == ["openscore_lieder/parry_2.mid"]


def test_a_lead_sheet_and_its_arrangements_share_a_split():
    titles = [f"tune_{number}" for number in range(200)]

    sheet_splits = assign_splits({f"lead_sheets/{title}.mid": b"" for title in titles})
    band_splits = assign_splits({f"band_arrangements/{title}__rock.mid": b"" for title in titles})

    assert list(sheet_splits.values()) == list(band_splits.values())
    assert set(sheet_splits.values()) == set(Split)


def test_the_groove_test_split_is_excluded():
    contents = {
        "groove_midi/info.csv": b"midi_filename,split\na.mid,train\nb.mid,test\n",
        "groove_midi/a.mid": b"",
        "groove_midi/b.mid": b"",
    }

    assert read_groove_splits(contents) == {"groove_midi/a.mid": Split.TRAIN}


def test_a_held_out_singer_leaves_the_rest_of_the_library_in_training():
    assert [get_source_split("vocalset", singer) for singer in ("f1", "f2")] == [Split.VALIDATION, Split.TRAIN]


def test_a_midi_archive_becomes_pieces_with_catalogue_instruments(tmp_path):
    note = [mido.Message("note_on", note=60), mido.Message("note_off", note=60, time=480)]
    track = mido.MidiTrack([mido.Message("program_change", program=73), *note * 16])
    mido.MidiFile(tracks=[track]).save(tmp_path / "tune.mid")
    with tarfile.open(tmp_path / "lead_sheets.tar.xz", "w:xz") as archive:
        archive.add(tmp_path / "tune.mid", "lead_sheets/tune.mid")

    [piece] = load_pieces(tmp_path / "lead_sheets.tar.xz", io.BytesIO())

    assert (piece.corpus, piece.track_instruments, piece.span) == ("lead_sheets", ("flute",), (0, 16))


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("c3 - bass drum 1", DrumKey.KICK),
        ("Sabian Hat Semi-Open", DrumKey.OPEN_HI_HAT),
        ('Ride (Custom, Zagrebin 22")', DrumKey.RIDE),
        ("Tambourine Pedal (Pearl PTM-10GH)", DrumKey.HAND_PERCUSSION),
        ("Crash/Ride Bow", None),
        ("Snare Roll", None),
    ],
)
def test_a_drum_is_identified_by_its_name(name, expected):
    assert identify_drum(name) is expected


@pytest.mark.parametrize(
    ("file_stem", "expected"),
    [("C4", 60), ("Bb3", 58), ("twang_db3_mf_rr1", 49), ("D#1v10", 27), ("PP B-1", 11), ("Player_vl1_rr1_A#2", 46)],
)
def test_a_pitch_is_parsed_from_a_file_name(file_stem, expected):
    assert parse_pitch(file_stem) == expected


def test_a_repository_sample_gets_the_pitch_that_sounds(tmp_path):
    repository = Repository(
        name="a/b", commit="", patches=[PatchEntry(instrument="flute", patterns=["*"], transposition=12)]
    )
    (tmp_path / "repositories/a/b").mkdir(parents=True)
    tone = np.sin(2 * np.pi * 440 * 2 ** (0.3 / 12) * np.arange(RENDER_SAMPLE_RATE) / RENDER_SAMPLE_RATE)
    soundfile.write(tmp_path / "repositories/a/b/a3.wav", tone, RENDER_SAMPLE_RATE)

    [patch] = load_repository_patches(repository, tmp_path, io.BytesIO())

    assert [sample.pitch for sample in patch.samples] == pytest.approx([69.3], abs=0.03)


def test_a_missing_repository_is_named(tmp_path):
    with pytest.raises(FileNotFoundError, match="owner/library"):
        Repository(name="owner/library", commit="").find_files(tmp_path, "*.wav")


def test_the_manifests_name_catalogue_instruments():
    assert {entry.instrument for repository in read_manifests() for entry in repository.patches} <= set(INSTRUMENTS)
