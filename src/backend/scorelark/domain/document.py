"""The JSON form of a revision, as the API serves it and as it is stored."""

from dataclasses import dataclass, fields

from pydantic import TypeAdapter

from scorelark.domain.revision import Revision
from scorelark.domain.timeline import MeasureSpan, compute_tempo_bpm, list_measures

AUDIO_START_TOLERANCE_SEC = 0.05


@dataclass(frozen=True, kw_only=True)
class RevisionDocument(Revision):
    """A revision with the derived values that clients would otherwise need music logic for."""

    tempo_bpm: int
    time_signature: str
    key_signature: str
    beat_times_sec: tuple[float, ...]
    downbeat_times_sec: tuple[float, ...]
    measures: tuple[MeasureSpan, ...]


REVISION_ADAPTER = TypeAdapter(Revision)
DOCUMENT_ADAPTER = TypeAdapter(RevisionDocument)


def build_revision_document(revision: Revision) -> RevisionDocument:
    measures = list_measures(revision)
    barline_ticks = {measure.downbeat_tick for measure in measures} | {revision.end_tick}
    beats = [beat for beat in revision.beats if -AUDIO_START_TOLERANCE_SEC <= beat.time_sec <= revision.duration_sec]
    return RevisionDocument(
        **{field.name: getattr(revision, field.name) for field in fields(Revision)},
        tempo_bpm=compute_tempo_bpm(revision),
        time_signature=str(revision.meter_changes[0].time_signature),
        key_signature=str(revision.key_changes[0].key),
        beat_times_sec=tuple(max(0, beat.time_sec) for beat in beats),
        downbeat_times_sec=tuple(max(0, beat.time_sec) for beat in beats if beat.tick in barline_ticks),
        measures=tuple(measures),
    )


def serialize_revision(revision: Revision) -> bytes:
    return DOCUMENT_ADAPTER.dump_json(build_revision_document(revision))


def parse_revision(content: bytes) -> Revision:
    return REVISION_ADAPTER.validate_json(content)
