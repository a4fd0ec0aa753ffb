"""What the mode and the named instruments say about the players."""

from dataclasses import dataclass, replace

from scorelark.domain.instruments import INSTRUMENTS, Family, Mode
from scorelark.domain.options import TranscriptionOptions

LOWERED_TUNING_SEMITONES = {Family.GUITAR: 2, Family.BASS: 5}
"""Drop D on a guitar and a five-string bass reach below the catalogue's range."""
MAX_TUNING_DISTANCE_SEMITONES = 7


@dataclass(frozen=True)
class PlayerConstraints:
    named_instruments: tuple[str, ...] = ()
    """One code for each player who is known to play."""
    allowed_instruments: frozenset[str] = frozenset(INSTRUMENTS)
    selects_unnamed_players: bool = True
    tuning: tuple[int, ...] = ()

    def get_pitch_range(self, instrument_code: str) -> tuple[int, int]:
        instrument = INSTRUMENTS[instrument_code]
        lowest, highest = instrument.pitch_range
        margin = LOWERED_TUNING_SEMITONES.get(instrument.family, 0)
        if margin and self.tuning and lowest - min(self.tuning) <= MAX_TUNING_DISTANCE_SEMITONES:
            margin = max(margin, lowest - min(self.tuning))
        return lowest - margin, highest

    def remove_named_players(self, instrument_code: str) -> "PlayerConstraints":
        return replace(
            self, named_instruments=tuple(code for code in self.named_instruments if code != instrument_code)
        )

    def forbid_instrument(self, instrument_code: str) -> "PlayerConstraints":
        return replace(self, allowed_instruments=self.allowed_instruments - {instrument_code})


def build_constraints(options: TranscriptionOptions) -> PlayerConstraints:
    if options.mode in (Mode.ARRANGEMENT, Mode.LEAD_SHEET):
        # Their instrument is the one to write for, which says nothing about the recording.
        return PlayerConstraints()
    return PlayerConstraints(
        options.instruments,
        frozenset(code for code, instrument in INSTRUMENTS.items() if options.mode in instrument.allowed_modes),
        options.auto_detect and options.mode is not Mode.SINGLE,
        options.tuning,
    )
