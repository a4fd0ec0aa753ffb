"""Page size, and the staff size at which a score's systems fill the page."""

from dataclasses import dataclass

from scorelark.domain.options import PaperSize
from scorelark.exporters.layout.model import PartLayout, ScoreLayout

PAPER_SIZES_MM = {PaperSize.A4: (210.0, 297.0), PaperSize.LETTER: (215.9, 279.4)}
PAGE_MARGIN_MM = 14
TITLE_HEIGHT_MM = 30
PART_STAFF_HEIGHT_MM = 7.0
MAX_SCORE_STAFF_HEIGHT_MM = 6.4
MIN_SCORE_STAFF_HEIGHT_MM = 4.0
"""A score gets smaller staves only if a single system would not fit on the page."""
STAFF_PITCH = 2.8
"""Typical distance from the top of a staff to the top of the next, in staff heights."""
TAB_GAP = 0.6
TAB_LINE_PITCH = 0.44


@dataclass(frozen=True, slots=True)
class PageLayout:
    width_mm: float
    height_mm: float
    staff_height_mm: float


def lay_out_page(score: ScoreLayout, paper_size: PaperSize) -> PageLayout:
    width_mm, height_mm = PAPER_SIZES_MM[paper_size]
    if len(score.parts) == 1:
        return PageLayout(width_mm, height_mm, PART_STAFF_HEIGHT_MM)
    available_height_mm = height_mm - 2 * PAGE_MARGIN_MM - TITLE_HEIGHT_MM
    single_system_staff_mm = available_height_mm / sum(estimate_height(layout) for layout in score.parts)
    # Two systems on a page halve the page turns, which is worth smaller staves.
    system_count = 2 if single_system_staff_mm >= 2 * MIN_SCORE_STAFF_HEIGHT_MM else 1
    staff_height_mm = min(MAX_SCORE_STAFF_HEIGHT_MM, single_system_staff_mm / system_count)
    return PageLayout(width_mm, height_mm, round(staff_height_mm, 1))


def estimate_height(layout: PartLayout) -> float:
    """Return the height of the part in a system, in staff heights."""
    height = layout.instrument.staff_count * STAFF_PITCH
    if layout.part.has_tab:
        height += TAB_GAP + TAB_LINE_PITCH * (len(layout.part.tuning) - 1)
    return height
