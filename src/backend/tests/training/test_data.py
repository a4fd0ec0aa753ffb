import io
import tarfile

import mido
import pytest

from training.data.bank import DrumKey, Split
from training.data.drum_kits import identify_drum
from training.data.pieces import assign_splits, load_pieces, read_groove_splits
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
