"""MP3 files that all start at the beginning of the transcribed audio. Each is mixed on its first request."""

from collections.abc import Sequence
from pathlib import Path

from scorelark.server import storage
from scorelark.server.audio_streams import AudioSpan, mix_to_mp3
from scorelark.server.database import release_connection
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.revisions.files import load_revision
from scorelark.server.revisions.service import get_current_revision
from scorelark.server.storage import FileStatus
from scorelark.server.transcriptions.models import Transcription


def prepare_original(transcription: Transcription) -> Path:
    if transcription.source.sample_rate is None:
        raise ApiError(ErrorCode.FILE_NOT_READY, f"sourceId={transcription.source_id} has no complete audio file")
    # A retry under another plan changes `is_demo`, and with it the length.
    file_name = "original-demo.mp3" if transcription.is_demo else "original.mp3"
    return prepare_mix(f"{transcription.directory_key}/{file_name}", [transcription.audio_span])


def prepare_stem(transcription: Transcription, part_id: str) -> Path:
    """An unmerged part's key is that of its separated stem, so only a merged part needs mixing."""
    stem_ids = get_stem_ids(transcription, part_id)
    return prepare_mix(transcription.build_stem_key("+".join(stem_ids)), build_stem_spans(transcription, stem_ids))


def prepare_backing_track(transcription: Transcription, part_id: str) -> Path:
    """Subtracting the part keeps everything else, including sounds that no other part transcribes."""
    stem_ids = get_stem_ids(transcription, part_id)
    key = f"{transcription.directory_key}/backing-{'+'.join(stem_ids)}.mp3"
    return prepare_mix(key, [transcription.audio_span], build_stem_spans(transcription, stem_ids))


def get_stem_ids(transcription: Transcription, part_id: str) -> list[str]:
    """Return the stems that add up to the part `part_id` of the current revision."""
    revision = load_revision(get_current_revision(transcription).score_file_key)
    part = next((part for part in revision.parts if part.id == part_id), None)
    if part is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"partId={part_id!r} is not in the current revision")
    for source_part in transcription.parts:
        if source_part.id in part.source_part_ids and source_part.stem_status is not FileStatus.READY:
            raise ApiError(
                ErrorCode.FILE_NOT_READY, f"partId={source_part.id} has stemStatus={source_part.stem_status}"
            )
    return sorted(part.source_part_ids)


def build_stem_spans(transcription: Transcription, stem_ids: Sequence[str]) -> list[AudioSpan]:
    return [AudioSpan(storage.get_path(transcription.build_stem_key(stem_id))) for stem_id in stem_ids]


def prepare_mix(key: str, added_spans: Sequence[AudioSpan], subtracted_spans: Sequence[AudioSpan] = ()) -> Path:
    release_connection()
    path = storage.get_path(key)
    if not path.exists():
        with storage.stage_file(key) as scratch_file:
            mix_to_mp3(added_spans, subtracted_spans, scratch_file)
    return path
