"""The sources that are held out of training."""

import zlib

from training.data.bank import Split

VALIDATION_SOURCES = frozenset(
    {
        # Sample libraries. FreePats collects independent recordings, so it is divided by instrument.
        "iowa",
        "tonejs",
        "freepats/piano",
        "freepats/bass_guitar",
        # Singers
        "vocalset/f1",
        "vocalset/m3",
        "kulning",
        "sms_tools",
        # A SoundFont that shares no samples with the others
        "TimGM6mb",
        # Drum kits
        "sams_sonor",
        "ColomboAcousticDrumkit",
        # Instrumental bands
        "0lhi/FreePD",
    }
)
VALIDATION_NAME_INTERVAL = 10


def get_source_split(source: str, *subsets: str) -> Split:
    """Return the split of `source`, or of its instrument or singer that `subsets` name."""
    names = {source, *(f"{source}/{subset}" for subset in subsets)}
    return Split.VALIDATION if names & VALIDATION_SOURCES else Split.TRAIN


def compute_name_split(name: str) -> Split:
    """Hold out one in `VALIDATION_NAME_INTERVAL` names."""
    return Split.TRAIN if zlib.crc32(name.encode()) % VALIDATION_NAME_INTERVAL else Split.VALIDATION
