import json

import pytest
from click.testing import CliRunner

from dev.clips.tunes import load_tunes
from scorelark.audio.decoding import decode_audio
from scorelark.audio.encoding import encode_mp3
from scorelark.cli import main


def write_excerpt(tune_name, audio_file):
    audio_file.parent.mkdir(exist_ok=True)
    encode_mp3(decode_audio(load_tunes()[tune_name].audio_file, end_sec=8), audio_file)
    return audio_file


@pytest.fixture
def output_directory(tmp_path):
    return tmp_path / "my scores"


@pytest.fixture
def run_transcribe(output_directory):
    def invoke_command(*arguments):
        arguments = ["transcribe", "--output-directory", output_directory, *arguments]
        return CliRunner().invoke(main, list(map(str, arguments)), catch_exceptions=False)

    return invoke_command


def test_every_format_is_written_under_the_name_of_the_file(tmp_path, output_directory, run_transcribe):
    audio_file = write_excerpt("ode_to_joy", tmp_path / "Op. 125 桜.mp3")
    format_flags = [f"--format={name}" for name in ("json", "musicxml", "midi", "pdf", "guitarpro")]

    run_transcribe(audio_file, "--mode=single", "--instrument=piano", "--write-stems", *format_flags)

    assert {str(path.relative_to(output_directory)) for path in output_directory.rglob("*") if path.is_file()} == {
        f"Op. 125 桜.{extension}" for extension in ("json", "musicxml", "mid", "pdf", "gp5", "stems/p1.mp3")
    }


@pytest.mark.parametrize(
    "mode_flags",
    [
        ["--mode=multi"],
        ["--mode=rock"],
        ["--mode=ensemble"],
        ["--mode=Lead-Sheet"],
        ["--mode=arrangement", "--instrument=Alto Saxophone"],
    ],
)
def test_each_mode_transcribes_a_band(tmp_path, output_directory, run_transcribe, mode_flags):
    run_transcribe(write_excerpt("when_the_saints", tmp_path / "song.mp3"), *mode_flags)

    assert len(json.loads((output_directory / "song.json").read_text())["notes"]) >= 6


def test_tuning_capo_and_meter_flags_reach_the_score(tmp_path, output_directory, run_transcribe):
    audio_file = write_excerpt("greensleeves", tmp_path / "song.mp3")
    flags = ["--tuning=d2, a2, d3, g3, b3, e4", "--capo=2", "--time-signature=6 / 8"]

    run_transcribe(audio_file, "--mode=single", "--instrument=acoustic_guitar", *flags)

    document = json.loads((output_directory / "song.json").read_text())
    assert (document["parts"][0]["tuning"], document["parts"][0]["capo"]) == ([64, 59, 55, 50, 45, 38], 2)
    assert document["timeSignature"] == "6/8"


def test_a_failed_file_does_not_stop_the_others(tmp_path, output_directory, run_transcribe):
    (tmp_path / "broken.mp3").write_text("not audio")

    result = run_transcribe(tmp_path / "broken.mp3", write_excerpt("ode_to_joy", tmp_path / "song.mp3"), "--mode=multi")

    assert result.exit_code == 1
    assert "broken.mp3: UNSUPPORTED_FORMAT" in result.stderr
    assert (output_directory / "song.json").exists()


def test_an_unexpected_error_does_not_stop_the_others(tmp_path, run_transcribe, replace_ffmpeg):
    audio_files = [tmp_path / "first.mp3", tmp_path / "second.mp3"]
    for audio_file in audio_files:
        audio_file.touch()

    with replace_ffmpeg("kill -KILL $$"):
        result = run_transcribe(*audio_files, "--mode=multi")

    assert (result.exit_code, result.stderr.count(".mp3: INTERNAL_ERROR")) == (1, 2)


def test_new_stems_replace_only_the_previous_stems(tmp_path, output_directory, run_transcribe):
    stem_directory = output_directory / "song.stems"
    stem_directory.mkdir(parents=True)
    for name in ("p2.mp3", "p1 slowed.mp3"):
        (stem_directory / name).touch()

    audio_file = write_excerpt("ode_to_joy", tmp_path / "song.mp3")
    run_transcribe(audio_file, "--mode=single", "--instrument=piano", "--write-stems")

    assert {path.name for path in stem_directory.iterdir()} == {"p1.mp3", "p1 slowed.mp3"}


def test_a_missing_file_is_named(tmp_path, run_transcribe):
    assert "absent.mp3: FILE_ERROR" in run_transcribe(tmp_path / "absent.mp3", "--mode=multi").stderr


def test_two_files_of_one_name_do_not_overwrite_each_other(tmp_path, run_transcribe):
    audio_files = [write_excerpt("ode_to_joy", tmp_path / directory / "song.mp3") for directory in ("first", "second")]

    assert "would overwrite" in run_transcribe(*audio_files, "--mode=multi").stderr


def test_single_mode_without_an_instrument_is_a_usage_error(run_transcribe):
    result = run_transcribe("song.mp3", "--mode=single")

    assert (result.exit_code, "INVALID_OPTIONS" in result.stderr) == (2, True)
