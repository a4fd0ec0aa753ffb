"""Note-by-note comparison after import into alphaTab, which `npm ci` installs."""

import json
import subprocess
from pathlib import Path

from scorelark.domain.options import ExportFormat
from tests.exporters.builders import build_band_revision, export_file
from tests.exporters.readers import SoundingNote, list_expected_notes, list_expected_notes_by_staff

READER_SCRIPT = Path(__file__).with_name("read_with_alphatab.mjs")


def import_into_alphatab(content, start_tick=0):
    output = subprocess.run(["node", READER_SCRIPT], input=content, stdout=subprocess.PIPE, check=True).stdout
    return [sorted(SoundingNote(start_tick + tick, *rest) for tick, *rest in track) for track in json.loads(output)]


def test_alphatab_reads_every_note_of_the_guitar_pro_file():
    revision = build_band_revision()

    assert import_into_alphatab(export_file(revision, ExportFormat.GUITAR_PRO)) == list_expected_notes_by_staff(
        revision
    )


def test_alphatab_reads_every_note_of_the_music_xml_file():
    revision = build_band_revision()

    tracks = import_into_alphatab(export_file(revision, ExportFormat.MUSICXML), revision.start_tick)

    assert tracks == list_expected_notes(revision)
