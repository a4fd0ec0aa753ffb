"""The transcription job. Only the transcription worker imports this module, and with it the engine.

The transcription is ready before its stems are separated. If the worker dies after that, the next attempt
repeats the analysis only to obtain the stems, and leaves the saved score alone.
"""

from uuid import UUID

from celery import shared_task
from celery.signals import worker_process_init

from scorelark.audio.decoding import decode_audio
from scorelark.audio.samples import StereoSamples
from scorelark.domain.revision import Revision
from scorelark.pipeline import TranscriptionResult, transcribe_audio, write_stems
from scorelark.server import storage
from scorelark.server.audio_streams import measure_audio
from scorelark.server.database import db
from scorelark.server.errors import ErrorCode
from scorelark.server.jobs.leases import Lease, begin_leased_write
from scorelark.server.jobs.models import JobKind
from scorelark.server.jobs.runner import run_next_job
from scorelark.server.revisions.files import stage_revision
from scorelark.server.revisions.service import add_first_revision
from scorelark.server.services import get_services
from scorelark.server.sources.models import Source
from scorelark.server.storage import FileStatus
from scorelark.server.transcriptions import lifecycle
from scorelark.server.transcriptions.models import Part, Transcription, TranscriptionStatus
from scorelark.server.transcriptions.progress import ProgressReporter
from scorelark.server.transcriptions.warm_up import warm_up_engine

worker_process_init.connect(warm_up_engine)


@shared_task(name=JobKind.TRANSCRIPTION.value)
def run_next_transcription() -> None:
    run_next_job(JobKind.TRANSCRIPTION, transcribe_source, record_failure)


def transcribe_source(lease: Lease) -> None:
    with begin_leased_write(lease):
        transcription = db.session.get_one(Transcription, lease.subject_id)
        needs_score = transcription.status is not TranscriptionStatus.READY
        if needs_score:
            lifecycle.set_status(transcription, TranscriptionStatus.PROCESSING)
    source = transcription.source
    if source.video_url and source.sample_rate is None:
        download_video(lease, source, source.video_url)
    if source.video_url and needs_score:
        transcription = charge_measured_duration(lease)

    span = transcription.audio_span
    progress_reporter = ProgressReporter(lease)
    samples = decode_audio(span.file, span.demuxers, span.start_sec, span.end_sec)
    result = transcribe_audio(samples, transcription.build_options(), progress_reporter.report_progress)
    if needs_score:
        store_score(lease, result.revision)
    store_stems(lease, samples, result)


def download_video(lease: Lease, source: Source, video_url: str) -> None:
    end_sec = source.trim_start_sec + source.requested_duration_sec
    with storage.stage_file(source.file_key) as scratch_file:
        get_services().video_downloader.download_audio(video_url, source.trim_start_sec, end_sec, scratch_file)
        properties = measure_audio(source.build_span(scratch_file))
    with begin_leased_write(lease):
        source = db.session.get_one(Source, source.id)
        source.duration_sec, source.sample_rate = properties.duration_sec, properties.sample_rate


def charge_measured_duration(lease: Lease) -> Transcription:
    with begin_leased_write(lease):
        transcription = db.session.get_one(Transcription, lease.subject_id)
        lifecycle.charge_transcription(transcription)
    return transcription


def store_score(lease: Lease, revision: Revision) -> None:
    with stage_revision(revision) as staged_revision, begin_leased_write(lease):
        add_first_revision(db.session.get_one(Transcription, lease.subject_id), staged_revision)


def store_stems(lease: Lease, samples: StereoSamples, result: TranscriptionResult) -> None:
    with storage.open_scratch_directory() as directory:
        for part_id in write_stems(samples, result, directory):
            with begin_leased_write(lease):
                transcription = db.session.get_one(Transcription, lease.subject_id)
                storage.store_file(directory / f"{part_id}.mp3", transcription.build_stem_key(part_id))
                db.session.get_one(Part, (transcription.id, part_id)).stem_status = FileStatus.READY
                lifecycle.publish_change(transcription)
    # A newer engine that repeats the analysis may find fewer parts than the saved score has.
    with begin_leased_write(lease):
        fail_pending_stems(db.session.get_one(Transcription, lease.subject_id))


def record_failure(transcription_id: UUID, error_code: ErrorCode) -> None:
    transcription = db.session.get_one(Transcription, transcription_id)
    if transcription.status is TranscriptionStatus.READY:
        fail_pending_stems(transcription)
    else:
        lifecycle.mark_failed(transcription, error_code)


def fail_pending_stems(transcription: Transcription) -> None:
    for part in transcription.parts:
        if part.stem_status is FileStatus.PENDING:
            part.stem_status = FileStatus.FAILED
            lifecycle.publish_change(transcription)
