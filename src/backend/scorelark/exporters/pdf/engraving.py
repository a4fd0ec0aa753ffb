"""Engraving of MEI with Verovio."""

from importlib.resources import files

import verovio

from scorelark.exporters.layout.page import PAGE_MARGIN_MM, PageLayout

UNITS_PER_MM = 10
HALF_SPACES_PER_STAFF = 8
TEXT_STYLE = """
    text { font-family: "Libertinus Serif"; }
    g.tabGrp text { font-weight: bold; }
    g.harm tspan[font-family="Leipzig"] { baseline-shift: 9%; }
"""
HOUSE_STYLE = {
    "font": "Leland",
    "fontFallback": "Leipzig",
    "multiRestStyle": "block",
    "minLastJustification": 0.5,
    "spacingLinear": 0.39,
    "spacingNonLinear": 0.52,
    "spacingStaff": 11,
    "spacingBracketGroup": 10,
    "spacingBraceGroup": 12,
    "harmDist": 3,
    "lyricSize": 5.1,
    "octaveAlternativeSymbols": True,
    "useBraceGlyph": True,
    "condense": "none",
    "svgCss": TEXT_STYLE,
}
ONE_SYSTEM_PER_IMAGE = {
    "systemMaxPerPage": 1,
    "adjustPageHeight": True,
    "pageHeight": 20_000,
    "pageMarginTop": 10,
    "pageMarginBottom": 10,
    "header": "none",
    "footer": "none",
    "mmOutput": True,
    "svgFormatRaw": True,
    "smuflTextFont": "none",  # typst ignores a font inside an SVG, and takes this one from the font directory.
}


def engrave_systems(mei: str, page: PageLayout) -> list[str]:
    """Return each system as an SVG image as wide as the page, because braces reach into the margin."""
    # The default resource path is thread-local, so each toolkit is given its own.
    toolkit = verovio.toolkit(False)
    toolkit.setResourcePath(str(files(verovio) / "data"))
    dimensions = {
        "pageWidth": round(page.width_mm * UNITS_PER_MM),
        "pageMarginLeft": PAGE_MARGIN_MM * UNITS_PER_MM,
        "pageMarginRight": PAGE_MARGIN_MM * UNITS_PER_MM,
        "unit": page.staff_height_mm * UNITS_PER_MM / HALF_SPACES_PER_STAFF,
    }
    toolkit.setOptions(HOUSE_STYLE | ONE_SYSTEM_PER_IMAGE | dimensions)
    if not toolkit.loadData(mei):
        raise RuntimeError(f"Verovio rejected the MEI document: {toolkit.getLog()}")
    return [toolkit.renderToSVG(number) for number in range(1, toolkit.getPageCount() + 1)]
