"""Mixing must align with the engine's decoding to the sample, or a backing track keeps its part."""

import pytest

from scorelark.audio.decoding import decode_audio
from scorelark.audio.encoding import encode_mp3
from scorelark.audio.samples import compute_power
from scorelark.server.audio_streams import AudioSpan, mix_to_mp3
from tests.server.support.audio import encode_audio


@pytest.mark.parametrize(
    ("extension", "sample_rate", "channel_count", "start_sec"),
    [("mp3", 48_000, 2, 1.2345), ("mp3", 22_050, 1, 0), ("wav", 32_000, 1, 0)],
)
def test_subtracting_a_stem_of_the_whole_source_leaves_silence(
    tmp_path, extension, sample_rate, channel_count, start_sec
):
    noise = ("-f", "lavfi", "-i", f"anoisesrc=d=6:r={sample_rate}:seed=1,lowpass=2000", "-ac", str(channel_count))
    source = AudioSpan(tmp_path / "source", (extension,), start_sec, start_sec + 4)
    source.file.write_bytes(encode_audio(*noise, extension=extension))
    samples = decode_audio(source.file, source.demuxers, source.start_sec, source.end_sec)
    encode_mp3(samples, tmp_path / "stem.mp3")

    mix_to_mp3([source], [AudioSpan(tmp_path / "stem.mp3")], tmp_path / "mix.mp3")

    assert compute_power(decode_audio(tmp_path / "mix.mp3")) < 0.03 * compute_power(samples)
