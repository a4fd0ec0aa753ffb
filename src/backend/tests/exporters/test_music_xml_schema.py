"""Validation against the MusicXML 4.0 schema in the directory that MUSICXML_SCHEMA_DIRECTORY names."""

import os
from functools import cache
from pathlib import Path

import pytest
from hypothesis import example, given, settings
from lxml import etree

from scorelark.exporters.chunks import count_chunks, write_chunks
from tests.exporters.builders import HOSTILE_TITLE, build_band_revision, export_music_xml
from tests.support.strategies import draw_revision

pytestmark = pytest.mark.integration


@cache
def load_schema():
    return etree.XMLSchema(file=str(Path(os.environ["MUSICXML_SCHEMA_DIRECTORY"]) / "musicxml.xsd"))


@settings(max_examples=100)
@example(build_band_revision())
@given(draw_revision())
def test_the_file_and_every_chunk_are_valid(revision):
    load_schema().assertValid(export_music_xml(revision, title=HOSTILE_TITLE))
    for chunk in write_chunks(revision, range(count_chunks(revision))):
        load_schema().assertValid(etree.fromstring(chunk.music_xml.encode()))
