"""The PDF file."""

import json
from dataclasses import asdict
from itertools import groupby
from pathlib import Path

import typst

from scorelark.domain.options import ExportOptions
from scorelark.domain.revision import Revision
from scorelark.exporters.chord_diagrams import DIAGRAM_FRET_COUNT, build_chord_diagrams
from scorelark.exporters.layout.model import ScoreLayout
from scorelark.exporters.layout.multi_rests import add_multi_rests
from scorelark.exporters.layout.page import PAGE_MARGIN_MM, lay_out_page
from scorelark.exporters.layout.score import lay_out_score
from scorelark.exporters.layout.systems import format_full_name, format_tuning
from scorelark.exporters.pdf.engraving import engrave_systems
from scorelark.exporters.pdf.mei_score import write_mei
from scorelark.exporters.text import format_accidentals

TEMPLATE_FILE = Path(__file__).with_name("score.typ")
FONT_DIRECTORY = Path(__file__).with_name("fonts")


def write_pdf(revision: Revision, options: ExportOptions) -> bytes:
    score = add_multi_rests(lay_out_score(revision), revision.mode)
    page = lay_out_page(score, options.paper_size)
    content = {
        "title": options.title,
        "composer": revision.composer,
        "captions": list_captions(score),
        "diagrams": list_diagrams(score),
        "is_full_score": len(score.parts) > 1,
        "page": {**asdict(page), "margin_mm": PAGE_MARGIN_MM},
        "systems": engrave_systems(write_mei(score), page),
    }
    # The user's text travels as data, so typst never reads it as markup.
    return typst.compile(
        TEMPLATE_FILE, font_paths=[FONT_DIRECTORY], ignore_system_fonts=True, sys_inputs={"score": json.dumps(content)}
    )


def list_captions(score: ScoreLayout) -> list[str]:
    """Return the lines at the top left of the first page: the name of a single part, and each tuning."""
    fretted_parts = [layout.part for layout in score.parts if layout.part.has_tab]
    if len(score.parts) == 1:
        return [format_full_name(score.parts[0]), *map(format_tuning, fretted_parts)]
    return [
        f"{', '.join(part.display_name for part in parts)} – {tuning}"
        for tuning, parts in groupby(fretted_parts, format_tuning)
    ]


def list_diagrams(score: ScoreLayout) -> list[dict[str, object]]:
    return [
        {
            "symbol": format_accidentals(symbol),
            "frets": diagram.frets,
            "first_fret": diagram.first_fret,
            "fret_count": DIAGRAM_FRET_COUNT,
            "barre": diagram.barre._asdict() if diagram.barre else None,
        }
        for symbol, diagram in build_chord_diagrams(score).items()
    ]
