"""The four kinds of source that the stem network separates."""

from enum import IntEnum


class StemGroup(IntEnum):
    VOCALS = 0
    BASS = 1
    OTHER = 2
    DRUMS = 3


PITCHED_GROUP_COUNT = 3
GROUPS_BY_INSTRUMENT = {
    "vocals": StemGroup.VOCALS,
    "bass_guitar": StemGroup.BASS,
    "double_bass": StemGroup.BASS,
    "drums": StemGroup.DRUMS,
}


def get_stem_group(instrument_code: str) -> StemGroup:
    return GROUPS_BY_INSTRUMENT.get(instrument_code, StemGroup.OTHER)
