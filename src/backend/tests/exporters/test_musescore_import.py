"""Note-by-note comparison after import into MuseScore 3."""

import os
import subprocess

import pytest
from lxml import etree

from scorelark.domain.options import ExportFormat
from scorelark.exporters.files import build_file_name
from tests.exporters.builders import build_band_revision, export_file
from tests.exporters.readers import list_expected_notes, list_expected_notes_by_staff, read_music_xml_notes
from tests.support.factories import build_revision

pytestmark = pytest.mark.integration


def import_into_musescore(revision, export_format, directory):
    """Return the MusicXML that MuseScore writes after it opens the export."""
    input_file, output_file = directory / build_file_name("input", export_format), directory / "output.musicxml"
    input_file.write_bytes(export_file(revision, export_format))
    environment = {**os.environ, "QT_QPA_PLATFORM": "offscreen", "HOME": str(directory)}
    process = subprocess.run(
        ["musescore3", "-o", output_file, input_file], env=environment, capture_output=True, check=True
    )
    assert b"not a valid" not in process.stderr
    return etree.parse(output_file).getroot()


def test_musescore_reads_every_note_of_the_music_xml_file(tmp_path):
    revision = build_band_revision()

    root = import_into_musescore(revision, ExportFormat.MUSICXML, tmp_path)

    assert read_music_xml_notes(root, revision.start_tick) == list_expected_notes(revision)


def test_musescore_keeps_the_frets_of_a_bass_guitar(tmp_path):
    revision = build_revision({"bass_guitar": "E1:1 G1 C2 F2"})

    root = import_into_musescore(revision, ExportFormat.MUSICXML, tmp_path)

    assert root.xpath(".//fret/text()") == [str(note.string_fret.fret) for note in revision.notes]


def test_musescore_reads_every_note_of_the_guitar_pro_file(tmp_path):
    revision = build_band_revision()

    root = import_into_musescore(revision, ExportFormat.GUITAR_PRO, tmp_path)

    assert read_music_xml_notes(root) == list_expected_notes_by_staff(revision)


def test_musescore_opens_solo_piano_midi_as_one_instrument(tmp_path):
    revision = build_revision(
        {"piano": ["E5:1 F5 G5 | C5:3 | D5:1 E5 F5 | E5:3", "C3:3 | E3+G3 | G2 | C3"]}, meter="3/4"
    )

    root = import_into_musescore(revision, ExportFormat.MIDI, tmp_path)

    assert root.xpath("part/measure/attributes/staves/text()") == ["2"]
    assert read_music_xml_notes(root) == list_expected_notes(revision)
