"""The whole engine: samples to a `Revision`, and then to stems."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass, replace
from pathlib import Path

from scorelark.analysis.rhythm.analysis import analyze_rhythm
from scorelark.analysis.stems.separation import separate_stems
from scorelark.analysis.transcription import PartTranscription, transcribe_parts
from scorelark.arrangement.arranger import arrange_performance
from scorelark.arrangement.lead_sheet import build_lead_sheet
from scorelark.audio.encoding import encode_mp3
from scorelark.audio.samples import StereoSamples, get_duration_sec
from scorelark.domain.instruments import Mode
from scorelark.domain.options import TranscriptionOptions
from scorelark.domain.performance import Performance
from scorelark.domain.revision import Revision
from scorelark.notation.notating import notate_performance

PART_TRANSCRIPTION_TIME_FRACTION = 0.85
RHYTHM_ANALYSIS_TIME_FRACTION = 0.1


@dataclass(frozen=True)
class TranscriptionResult:
    revision: Revision
    part_transcription: PartTranscription


def transcribe_audio(
    samples: StereoSamples, options: TranscriptionOptions, report_progress: Callable[[float], None] = lambda _: None
) -> TranscriptionResult:
    """Transcribe `samples`, calling `report_progress` with the completed fraction of the work."""
    part_transcription = transcribe_parts(
        samples, options, lambda fraction: report_progress(PART_TRANSCRIPTION_TIME_FRACTION * fraction)
    )
    rhythm = analyze_rhythm(samples, part_transcription.all_parts, options)
    report_progress(PART_TRANSCRIPTION_TIME_FRACTION + RHYTHM_ANALYSIS_TIME_FRACTION)
    performance = Performance(
        get_duration_sec(samples), part_transcription.all_parts, rhythm.beat_grid, rhythm.key, rhythm.chords
    )
    if options.mode is Mode.ARRANGEMENT:
        performance = arrange_performance(performance, options)
    elif options.mode is Mode.LEAD_SHEET:
        performance = build_lead_sheet(performance, options)
    else:
        performance = replace(performance, parts=part_transcription.selected_parts)
    revision = notate_performance(performance, options)
    report_progress(1)
    return TranscriptionResult(revision, part_transcription)


def write_stems(samples: StereoSamples, result: TranscriptionResult, output_directory: Path) -> Iterator[str]:
    """Write `<part id>.mp3` for each part of the revision, yielding the id when its file is complete."""
    output_directory.mkdir(parents=True, exist_ok=True)
    part_ids = [part.id for part in result.revision.parts]
    for part_id, stem in separate_stems(samples, result.part_transcription, part_ids):
        encode_mp3(stem, output_directory / f"{part_id}.mp3")
        del stem  # A 10 min stem takes 212 MB, so free it before the next one is computed.
        yield part_id
