from dataclasses import replace

import pytest
from lxml import etree
from mido import tempo2bpm

from scorelark.domain.errors import EngineError
from scorelark.domain.options import ExportFormat
from scorelark.exporters.files import build_file_name
from scorelark.exporters.layout.score import lay_out_score
from scorelark.exporters.pdf.mei_score import write_mei
from tests.exporters.builders import HOSTILE_TITLE, build_band_revision, export_file, export_music_xml
from tests.exporters.readers import parse_guitar_pro, parse_midi, read_pdf_text
from tests.support.factories import build_revision

FILE_SIGNATURES = {
    ExportFormat.PDF: b"%PDF",
    ExportFormat.MIDI: b"MThd",
    ExportFormat.MUSICXML: b"<?xml",
    ExportFormat.GUITAR_PRO: b"\x18FICHIER GUITAR PRO v5.10",
}


@pytest.mark.parametrize(("beat_count", "tempo_bpm"), [(4, 90), (3, 140)])
class TestMeterAndTempoOfEightMeasures:
    @pytest.fixture
    def revision(self, beat_count, tempo_bpm):
        return build_revision({"piano": f"C5:1*{8 * beat_count}"}, tempo_bpm, meter=f"{beat_count}/4")

    def test_music_xml_has_them(self, revision, beat_count, tempo_bpm):
        root = export_music_xml(revision)

        assert root.xpath(".//beats/text() | .//beat-type/text()") == [str(beat_count), "4"]
        assert root.xpath(".//sound/@tempo") == [str(tempo_bpm)]
        assert len(root.findall(".//measure")) == 8

    def test_midi_has_them(self, revision, beat_count, tempo_bpm):
        track = parse_midi(export_file(revision, ExportFormat.MIDI)).tracks[0]

        meters = [(message.numerator, message.denominator) for message in track if message.type == "time_signature"]
        tempos = [tempo2bpm(message.tempo) for message in track if message.type == "set_tempo"]
        assert (meters, tempos) == ([(beat_count, 4)], [pytest.approx(tempo_bpm, abs=0.001)])

    def test_guitar_pro_has_them(self, revision, beat_count, tempo_bpm):
        song = parse_guitar_pro(export_file(revision, ExportFormat.GUITAR_PRO))

        meters = [
            (header.timeSignature.numerator, header.timeSignature.denominator.value) for header in song.measureHeaders
        ]
        assert (meters, song.tempo) == ([(beat_count, 4)] * 8, tempo_bpm)

    def test_pdf_has_them(self, revision, beat_count, tempo_bpm):
        # The digits of a time signature are outlines in the PDF, so the meter is read from the engraver's input.
        signatures = etree.fromstring(write_mei(lay_out_score(revision))).iter("{*}meterSig")

        assert {(signature.get("count"), signature.get("unit")) for signature in signatures} == {(str(beat_count), "4")}
        assert f"={tempo_bpm}" in read_pdf_text(export_file(revision, ExportFormat.PDF))


def test_selected_parts_keep_the_score_order():
    assert export_music_xml(build_band_revision(), part_ids=("p5", "p2")).xpath("part/@id") == ["p2", "p5"]


def test_an_unknown_part_is_refused_by_name():
    with pytest.raises(EngineError, match="p9"):
        export_music_xml(build_band_revision(), part_ids=("p1", "p9"))


@pytest.mark.parametrize("export_format", ExportFormat)
def test_a_score_without_notes_is_written(export_format):
    content = export_file(replace(build_band_revision(), notes=()), export_format)

    assert content.startswith(FILE_SIGNATURES[export_format])


def test_the_title_and_the_composer_stay_text_in_music_xml():
    root = export_music_xml(build_band_revision(), title=HOSTILE_TITLE)

    assert (root.findtext(".//work-title"), root.findtext(".//creator")) == (HOSTILE_TITLE, "Пётр Чайковский")


def test_the_title_stays_text_in_midi():
    assert (
        parse_midi(export_file(build_band_revision(), ExportFormat.MIDI, HOSTILE_TITLE)).tracks[0].name == HOSTILE_TITLE
    )


def test_control_characters_in_a_title_become_spaces():
    assert (
        export_music_xml(build_band_revision(), title="Take\x00\r\nFive\x1b").findtext(".//work-title") == "Take Five"
    )


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        (HOSTILE_TITLE, f"{HOSTILE_TITLE}.pdf"),
        ("Fu\N{COMBINING DIAERESIS}r", "Für.pdf"),
        ("../AC/DC\\live", "-AC-DC-live.pdf"),
        ("Line\r\nbreak", "Line break.pdf"),
        (" .. ", "Score.pdf"),
        ("🎵" * 80, "🎵" * 60 + ".pdf"),
    ],
)
def test_a_file_name_is_the_title_as_one_path_component(title, expected):
    assert build_file_name(title, ExportFormat.PDF) == expected
