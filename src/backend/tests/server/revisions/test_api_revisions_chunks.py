"""GET /transcriptions/{id}/revisions/{number}/chunks"""

import gzip

import pytest
from lxml import etree


@pytest.fixture
def path(transcription):
    return f"/transcriptions/{transcription.id}/revisions/1/chunks"


def test_chunk_is_musicxml_of_its_own_measures(client, path):
    [chunk] = client.get(f"{path}?start=1&count=1").json["chunks"]

    score = etree.fromstring(chunk["musicXml"].encode())
    assert score.xpath("part[@id='p1']/measure/@number") == ["5", "6", "7", "8"]


@pytest.mark.parametrize(("query", "expected_indices"), [("", [0, 1, 2]), ("start=2&count=16", [2]), ("start=50", [])])
def test_range_is_clipped_to_the_score(client, path, query, expected_indices):
    page = client.get(f"{path}?{query}").json

    assert (page["chunkCount"], [chunk["index"] for chunk in page["chunks"]]) == (3, expected_indices)


def test_response_is_compressed_on_request(client, path):
    response = client.get(path, headers={"Accept-Encoding": "gzip, deflate, br"})

    assert gzip.decompress(response.data) == client.get(path).data
