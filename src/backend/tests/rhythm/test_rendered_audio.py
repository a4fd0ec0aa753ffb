import pytest

from scorelark.audio.synthesis import synthesize_parts
from scorelark.domain.document import build_revision_document
from scorelark.domain.instruments import Mode
from scorelark.domain.options import TranscriptionOptions
from scorelark.pipeline import transcribe_audio
from tests.rhythm.support import COMMON_TIME_LINES, WALTZ_LINES
from tests.support.factories import build_performed_part


@pytest.mark.parametrize(
    ("lines", "meter", "tempo_bpm"), [(COMMON_TIME_LINES, "4/4", 90), (WALTZ_LINES, "3/4", 140)], ids=["4/4", "3/4"]
)
def test_eight_rendered_measures_get_their_meter_and_tempo(lines, meter, tempo_bpm):
    samples = synthesize_parts([build_performed_part("piano", *lines, tempo_bpm=tempo_bpm)])

    document = build_revision_document(
        transcribe_audio(samples, TranscriptionOptions(Mode.SINGLE, ("piano",))).revision
    )

    assert (document.time_signature, document.tempo_bpm) == (meter, tempo_bpm)
    assert [measure.number for measure in document.measures] == list(range(1, 9))
