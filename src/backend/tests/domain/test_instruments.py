import pytest

from scorelark.domain.errors import EngineError
from scorelark.domain.instruments import INSTRUMENTS, Family, Mode
from scorelark.domain.options import TranscriptionOptions


def test_the_catalogue_has_at_least_thirty_instruments():
    assert len(INSTRUMENTS) >= 30


def test_only_guitars_and_basses_have_tab():
    tab_families = {instrument.family for instrument in INSTRUMENTS.values() if instrument.is_tab_capable}

    assert tab_families == {Family.GUITAR, Family.BASS}


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"mode": Mode.SINGLE}, "requires at least 1 instrument"),
        ({"mode": Mode.ARRANGEMENT, "instruments": ("piano", "flute")}, "instrument_count=2 exceeds limit=1"),
        ({"mode": Mode.ROCK, "instruments": ("oboe",)}, "instrument='oboe'"),
        ({"mode": Mode.MULTI, "instruments": ("kazoo",)}, "instrument='kazoo'"),
        ({"mode": Mode.MULTI, "auto_detect": False}, "requires at least 1 instrument"),
        ({"mode": Mode.MULTI, "tempo_bpm": float("nan")}, "tempo_bpm=nan"),
        ({"mode": Mode.MULTI, "capo": 13}, "capo=13"),
        ({"mode": Mode.MULTI, "tuning": (40, 45)}, "string_count=2"),
    ],
)
def test_invalid_options_name_the_cause(fields, expected_message):
    with pytest.raises(EngineError, match=expected_message):
        TranscriptionOptions(**fields)
