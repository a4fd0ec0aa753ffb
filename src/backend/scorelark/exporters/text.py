"""Preparation of text for the exported formats."""

import re
import unicodedata

# Control characters, lone surrogates and the two noncharacters that XML 1.0 cannot hold.
UNPRINTABLE_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff\ufffe\uffff]+")
ACCIDENTAL_SIGNS = str.maketrans("b#", "♭♯")


def normalize_text(text: str) -> str:
    """Return a user's `text` as one line in composed form, with a space for each run of unprintable characters."""
    return unicodedata.normalize("NFC", UNPRINTABLE_PATTERN.sub(" ", text)).strip()


def format_accidentals(text: str) -> str:
    """Replace the ASCII accidentals of a note name or a chord symbol with the musical signs."""
    return text.translate(ACCIDENTAL_SIGNS)
