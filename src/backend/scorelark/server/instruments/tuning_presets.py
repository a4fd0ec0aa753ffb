"""Named tunings of the fretted instruments, as open-string MIDI pitches from string 1."""

from scorelark.domain.instruments import Instrument

Tunings = dict[str, tuple[int, ...]]

GUITAR_TUNINGS: Tunings = {
    "Drop D": (64, 59, 55, 50, 45, 38),
    "Half step down": (63, 58, 54, 49, 44, 39),
    "Whole step down": (62, 57, 53, 48, 43, 38),
    "Drop C": (62, 57, 53, 48, 43, 36),
    "DADGAD": (62, 57, 55, 50, 45, 38),
    "Open D": (62, 57, 54, 50, 45, 38),
    "Open E": (64, 59, 56, 52, 47, 40),
    "Open G": (62, 59, 55, 50, 43, 38),
    "7-string": (64, 59, 55, 50, 45, 40, 35),
}

ALTERNATE_TUNINGS: dict[str, Tunings] = {
    "acoustic_guitar": GUITAR_TUNINGS,
    "electric_guitar": GUITAR_TUNINGS,
    "bass_guitar": {
        "Drop D": (43, 38, 33, 26),
        "Half step down": (42, 37, 32, 27),
        "Whole step down": (41, 36, 31, 26),
        "5-string": (43, 38, 33, 28, 23),
        "6-string": (48, 43, 38, 33, 28, 23),
    },
    "ukulele": {"Low G": (69, 64, 60, 55), "Baritone": (64, 59, 55, 50)},
    "banjo": {"Irish tenor": (64, 57, 50, 43), "Chicago": (64, 59, 55, 50)},
}


def list_tunings(instrument: Instrument) -> Tunings:
    if not instrument.is_tab_capable:
        return {}
    return {"Standard": instrument.tuning, **ALTERNATE_TUNINGS.get(instrument.code, {})}
