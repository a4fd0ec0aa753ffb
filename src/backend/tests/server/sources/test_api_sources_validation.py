"""PUT /sources/{id}: the answer to the last chunk, for files as people really have them."""

import pytest

from tests.server.support.api import get_error, post_transcription
from tests.server.support.audio import encode_audio, encode_piano_clip, encode_telephone_silence, encode_tones
from tests.server.support.database import list_stored_files
from tests.server.support.uploads import create_upload, put_chunk, upload_content


def encode_vbr_without_header():
    """Silence and then noise, so the first frame's bitrate misleads an estimate from the file size."""
    return encode_audio("-f", "lavfi", "-i", "anoisesrc=d=8,adelay=2000", "-q:a", "2", "-write_xing", "0")


def encode_with_large_cover():
    cover = ("-f", "lavfi", "-i", "color=gray:1300x1300:d=1:r=1,format=gbrp,noise=alls=100:allf=u")
    return encode_audio("-f", "lavfi", "-i", "sine=d=4", *cover, "-map", "0", "-map", "1", "-c:v", "png")


def encode_truncated_half():
    content = encode_piano_clip(10)
    return content[: len(content) // 2]


@pytest.mark.parametrize(
    ("encode", "expected_duration_sec"),
    [
        pytest.param(encode_vbr_without_header, 10, id="VBR without a header"),
        pytest.param(encode_truncated_half, 5, id="truncated"),
        pytest.param(lambda: encode_piano_clip(6) + encode_tones(440), 10, id="concatenated"),
        pytest.param(lambda: encode_piano_clip(6) + encode_telephone_silence(6), 12, id="two sample rates"),
        pytest.param(encode_with_large_cover, 4, id="large cover"),
        pytest.param(lambda: encode_piano_clip(3), 3, id="shortest"),
        pytest.param(lambda: encode_telephone_silence(600), 600, id="longest"),
    ],
)
def test_duration_comes_from_the_decoded_samples(client, encode, expected_duration_sec):
    assert upload_content(client, encode()).json["durationSec"] == pytest.approx(expected_duration_sec, abs=0.4)


@pytest.mark.parametrize(("extension", "expected_format"), [("wav", "wav"), ("m4a", "mov"), ("aac", "aac")])
def test_another_format_is_rejected_by_its_real_name(client, extension, expected_format):
    response = upload_content(client, encode_tones(440, extension=extension))

    assert get_error(response) == (422, "UNSUPPORTED_FORMAT")
    assert response.json["message"].startswith(f"format={expected_format}")


@pytest.mark.parametrize(
    "playlist",
    ["#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\n{}\n#EXT-X-ENDLIST\n", "ffconcat version 1.0\nfile '{}'\n"],
)
def test_playlist_cannot_read_the_file_that_it_names(client, tmp_path, playlist):
    other_file = tmp_path / "other.mp3"
    other_file.write_bytes(encode_piano_clip(6))

    assert get_error(upload_content(client, playlist.format(other_file).encode())) == (422, "UNSUPPORTED_FORMAT")


@pytest.mark.parametrize(("duration_sec", "expected_code"), [(2, "AUDIO_TOO_SHORT"), (602, "AUDIO_TOO_LONG")])
def test_duration_outside_the_limits_is_rejected(client, duration_sec, expected_code):
    assert get_error(upload_content(client, encode_telephone_silence(duration_sec))) == (422, expected_code)


def test_limits_apply_after_the_trim(client):
    response = upload_content(client, encode_telephone_silence(602), trimStartSec=590, trimEndSec=700)

    assert response.json["durationSec"] == pytest.approx(12, abs=0.1)


def test_telephone_quality_is_accepted_with_a_warning(client):
    source_id = upload_content(client, encode_telephone_silence(6)).json["id"]

    assert post_transcription(client, source_id).json["hasLowSampleRate"]


def test_recording_with_zeroed_size_fields_is_accepted(client):
    content = bytearray(encode_tones(440, extension="wav"))
    for offset in (4, content.index(b"data") + 4):
        content[offset : offset + 4] = bytes(4)

    assert upload_content(client, bytes(content), kind="recording").json["durationSec"] == pytest.approx(4)


def test_rejected_file_is_not_kept(client):
    upload_content(client, b"not audio")

    assert list_stored_files() == []


def test_rejected_file_fails_the_waiting_transcription_permanently(client):
    source_id = create_upload(client, b"not audio")
    path = f"/transcriptions/{post_transcription(client, source_id).json['id']}"

    put_chunk(client, source_id, b"not audio")

    transcription = client.get(path).json
    assert (transcription["errorCode"], transcription["isRetryable"]) == ("UNSUPPORTED_FORMAT", False)
