"""Time signatures and the tick resolution of notated time."""

import re
from dataclasses import dataclass
from typing import Annotated

from pydantic import Field

from scorelark.domain.serialization import JsonSerializable

TICKS_PER_QUARTER = 480
TIME_SIGNATURE_PATTERN = r"^([1-9]|1[0-6])/(2|4|8)$"

TimeSignatureText = Annotated[str, Field(pattern=TIME_SIGNATURE_PATTERN)]


@dataclass(frozen=True, slots=True)
class TimeSignature(JsonSerializable):
    numerator: int = 4
    denominator: int = 4

    @property
    def is_compound(self) -> bool:
        """Whether the beat is a dotted quarter, as in 6/8, 9/8 and 12/8."""
        return self.denominator == 8 and self.numerator > 3 and self.numerator % 3 == 0

    @property
    def beat_count(self) -> int:
        return self.numerator // 3 if self.is_compound else self.numerator

    @property
    def measure_ticks(self) -> int:
        return 4 * TICKS_PER_QUARTER * self.numerator // self.denominator

    @property
    def beat_ticks(self) -> int:
        return self.measure_ticks // self.beat_count

    def __str__(self) -> str:
        return f"{self.numerator}/{self.denominator}"


def parse_time_signature(text: str) -> TimeSignature:
    match = re.fullmatch(TIME_SIGNATURE_PATTERN, "".join(text.split()))
    if match is None:
        raise ValueError(f"time_signature={text!r} must be 1 to 16 over 2, 4 or 8, such as '6/8'")
    return TimeSignature(int(match[1]), int(match[2]))
