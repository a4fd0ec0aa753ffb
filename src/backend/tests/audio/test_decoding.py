import subprocess

import numpy as np
import pytest

from scorelark.audio.decoding import decode_audio
from scorelark.audio.encoding import encode_mp3
from scorelark.audio.samples import SAMPLE_RATE, downmix_to_mono, get_duration_sec
from scorelark.domain.errors import EngineError, EngineErrorCode


def write_tone(audio_file, duration_sec, *output_arguments):
    source = f"sine=frequency=440:sample_rate=8000:duration={duration_sec}"
    subprocess.run(["ffmpeg", "-v", "error", "-f", "lavfi", "-i", source, *output_arguments, audio_file], check=True)
    return audio_file


def catch_decoding_error(audio_file, *arguments):
    with pytest.raises(EngineError) as error_info:
        decode_audio(audio_file, *arguments)
    return error_info.value


def test_8_khz_mono_is_resampled_to_stereo(tmp_path):
    assert decode_audio(write_tone(tmp_path / "tone.wav", 3)).shape == (3 * SAMPLE_RATE, 2)


def test_the_duration_of_vbr_without_a_header_comes_from_the_samples(tmp_path):
    audio_file = write_tone(tmp_path / "tone.mp3", 20, "-q:a", "9", "-write_xing", "0")

    assert get_duration_sec(decode_audio(audio_file)) == pytest.approx(20, abs=0.3)


def test_a_truncated_mp3_gives_the_audio_that_it_has(tmp_path):
    audio_file = write_tone(tmp_path / "tone.mp3", 20)
    audio_file.write_bytes(audio_file.read_bytes()[: audio_file.stat().st_size // 2])

    assert get_duration_sec(decode_audio(audio_file)) == pytest.approx(10, abs=0.5)


def test_concatenated_mp3s_are_decoded_whole(tmp_path):
    audio_file = write_tone(tmp_path / "tone.mp3", 5)
    audio_file.write_bytes(audio_file.read_bytes() * 2)

    assert get_duration_sec(decode_audio(audio_file)) == pytest.approx(10, abs=0.5)


def test_a_large_cover_image_is_ignored(tmp_path):
    cover_input = ["-f", "lavfi", "-i", "color=size=1300x1300:duration=0.04,format=rgb24,noise=alls=100:allf=u"]
    audio_file = write_tone(tmp_path / "tone.mp3", 4, *cover_input, "-map", "0", "-map", "1", "-c:v", "png")

    assert get_duration_sec(decode_audio(audio_file, ["mp3"])) == pytest.approx(4, abs=0.1)


@pytest.mark.parametrize(("muxer", "expected_format"), [("wav", "wav"), ("adts", "aac"), ("mp4", "mov,mp4")])
def test_another_format_named_mp3_is_rejected_by_its_real_name(tmp_path, muxer, expected_format):
    audio_file = write_tone(tmp_path / "tone.mp3", 4, "-f", muxer)

    assert f"format={expected_format}" in str(catch_decoding_error(audio_file, ["mp3"]))


@pytest.mark.parametrize(
    "playlist",
    [
        "ffconcat version 1.0\nfile other.mp3\n",
        "#EXTM3U\n#EXT-X-TARGETDURATION:4\n#EXTINF:4,\nother.mp3\n#EXT-X-ENDLIST\n",
    ],
)
def test_a_playlist_cannot_read_a_neighbouring_file(tmp_path, playlist):
    write_tone(tmp_path / "other.mp3", 4)
    (tmp_path / "song.mp3").write_text(playlist)

    assert catch_decoding_error(tmp_path / "song.mp3").code is EngineErrorCode.UNSUPPORTED_FORMAT


def test_an_empty_file_is_rejected(tmp_path):
    (tmp_path / "song.mp3").touch()

    assert catch_decoding_error(tmp_path / "song.mp3").code is EngineErrorCode.UNSUPPORTED_FORMAT


@pytest.mark.parametrize(
    ("duration_sec", "expected_code"), [(2.9, EngineErrorCode.AUDIO_TOO_SHORT), (700, EngineErrorCode.AUDIO_TOO_LONG)]
)
def test_a_duration_outside_the_limits_is_rejected(tmp_path, duration_sec, expected_code):
    assert catch_decoding_error(write_tone(tmp_path / "tone.wav", duration_sec)).code is expected_code


def test_the_limits_apply_after_trimming(tmp_path):
    samples = decode_audio(write_tone(tmp_path / "tone.wav", 700), start_sec=650, end_sec=655)

    assert get_duration_sec(samples) == pytest.approx(5, abs=0.001)


def test_a_file_name_that_resembles_an_option_or_a_url_stays_a_file_name(tmp_path):
    audio_file = write_tone(tmp_path / "tone.wav", 3).rename(tmp_path / "-i http:Für Élise 桜.wav")

    assert get_duration_sec(decode_audio(audio_file)) == 3


def test_anti_phase_stereo_does_not_cancel():
    channel = np.sin(np.arange(SAMPLE_RATE, dtype=np.float32) / 10)

    mono = downmix_to_mono(np.column_stack([channel, -channel]), 16_000)

    assert mono.std() == pytest.approx(channel.std(), rel=0.01)


def test_an_encoded_mp3_stays_aligned_with_its_source(tmp_path):
    samples = np.zeros((4 * SAMPLE_RATE, 2), np.float32)
    samples[50_000] = 0.9

    encode_mp3(samples, tmp_path / "click.mp3")

    assert decode_audio(tmp_path / "click.mp3")[:, 0].argmax() == 50_000
