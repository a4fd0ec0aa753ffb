from concurrent.futures import ThreadPoolExecutor

import pytest
from lxml import etree

from scorelark.domain.instruments import INSTRUMENTS
from scorelark.domain.options import MAX_PLAYER_COUNT, ExportFormat, PaperSize
from scorelark.domain.pitch import Key
from scorelark.domain.revision import KeyChange
from scorelark.exporters.layout.score import lay_out_score
from scorelark.exporters.pdf.mei_score import write_mei
from tests.exporters.builders import HOSTILE_TITLE, build_band_revision, build_exact_revision, change_note, export_file
from tests.exporters.readers import read_pdf_pages, read_pdf_text


def export_pdf(revision, **options):
    return export_file(revision, ExportFormat.PDF, **options)


@pytest.mark.parametrize(
    ("paper_size", "expected_points"), [(PaperSize.A4, (595, 842)), (PaperSize.LETTER, (612, 792))]
)
def test_pages_have_the_chosen_paper_size(paper_size, expected_points):
    page = read_pdf_pages(export_pdf(build_exact_revision({"flute": "C5"}), paper_size=paper_size))[0]

    assert (round(page.mediabox.width), round(page.mediabox.height)) == expected_points


@pytest.mark.parametrize(
    "title", [HOSTILE_TITLE, "Во поле берёза", "茉莉花 아리랑 さくら", '*a* _b_ `c` #panic("d") \\ //']
)
def test_a_title_stays_text(title):
    assert title.replace(" ", "") in read_pdf_text(export_pdf(build_exact_revision({"flute": "C5"}), title=title))


def test_a_long_title_without_spaces_is_wrapped():
    page = read_pdf_pages(export_pdf(build_exact_revision({"flute": "C5"}), title="W" * 80))[0]

    assert len(page.extract_text().splitlines()[0]) < 30


@pytest.mark.parametrize("lyric", ["<b>&amp;", "Ёлка", "桜"])
def test_a_lyric_stays_text(lyric):
    assert lyric in read_pdf_text(export_pdf(change_note(build_exact_revision({"vocals": "C5"}), "n1", lyric=lyric)))


def test_a_band_score_names_its_composer_parts_and_tunings():
    text = read_pdf_text(export_pdf(build_band_revision()))

    for expected in ("ПётрЧайковский", "Flute", "TrumpetinB", "Drums", "Tuning:EADGBE"):
        assert expected in text


def test_a_later_page_has_the_title_and_its_number():
    pages = read_pdf_pages(export_pdf(build_exact_revision({"piano": "C5:1/2*400"}), title="Etude"))

    assert "".join(pages[1].extract_text().split()).startswith("Etude2")


def test_the_largest_ensemble_fits_on_the_page_under_its_title():
    codes = sorted(INSTRUMENTS, key=lambda code: -INSTRUMENTS[code].staff_count - INSTRUMENTS[code].is_tab_capable)

    assert len(read_pdf_pages(export_pdf(build_exact_revision(dict.fromkeys(codes[:MAX_PLAYER_COUNT], "G4"))))) == 1


def test_a_key_change_is_engraved_in_the_key_of_each_instrument():
    key_changes = (KeyChange(0, Key(0)), KeyChange(1920, Key(-3)))
    revision = build_exact_revision({"flute": "C5:8", "trumpet": "C5:8"}, key_changes=key_changes)

    mei = etree.fromstring(write_mei(lay_out_score(revision)))

    assert [signature.get("sig") for signature in mei.iter("{*}keySig")] == ["0", "2s", "3f", "1f"]


def test_a_pdf_can_be_written_on_a_worker_thread():
    with ThreadPoolExecutor() as executor:
        content = executor.submit(export_pdf, build_exact_revision({"flute": "C5"})).result()

    assert "=120" in read_pdf_text(content)
