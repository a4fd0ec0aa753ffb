"""GET /instruments"""

import pytest

from scorelark.domain.instruments import INSTRUMENTS, Mode
from scorelark.domain.options import TranscriptionOptions
from scorelark.server.instruments.tuning_presets import ALTERNATE_TUNINGS


@pytest.fixture
def catalogue(anonymous_client):
    return {instrument["code"]: instrument for instrument in anonymous_client.get("/instruments").json}


def test_catalogue_lists_every_instrument_in_score_order(catalogue):
    assert list(catalogue) == list(INSTRUMENTS)


def test_guitar_presets_start_with_standard_tuning(catalogue):
    assert catalogue["electric_guitar"]["tuningPresets"][0] == {"name": "Standard", "tuning": [64, 59, 55, 50, 45, 40]}


def test_only_tab_capable_instruments_have_presets(catalogue):
    assert all(bool(instrument["tuningPresets"]) == instrument["tabCapable"] for instrument in catalogue.values())


@pytest.mark.parametrize("code", ALTERNATE_TUNINGS)
def test_every_preset_is_a_valid_option(code):
    for tuning in ALTERNATE_TUNINGS[code].values():
        assert TranscriptionOptions(Mode.SINGLE, (code,), tuning=tuning).tuning == tuning
