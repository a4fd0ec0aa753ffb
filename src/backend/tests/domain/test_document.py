import json

import pytest

from scorelark.domain.document import serialize_revision
from scorelark.domain.pitch import Key
from tests.support.factories import build_revision


@pytest.fixture(scope="module")
def document():
    revision = build_revision({"bass_guitar": "Eb2:1 Bb1 Eb2:2"}, tempo_bpm=96, meter="6/8", key=Key(-3))
    return json.loads(serialize_revision(revision))


def test_the_document_states_tempo_meter_and_key(document):
    assert (document["tempoBpm"], document["timeSignature"], document["keySignature"]) == (96, "6/8", "Eb major")


def test_the_document_has_the_downbeat_times(document):
    assert document["downbeatTimesSec"] == pytest.approx([0.4, 1.65, 2.9])


def test_nested_values_have_camel_case_keys(document):
    assert document["notes"][0]["stringFret"] == {"string": 2, "fret": 1}
