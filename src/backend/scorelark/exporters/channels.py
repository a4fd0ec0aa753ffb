"""The MIDI channel of each part, which MIDI, MusicXML and Guitar Pro files all state."""

from collections.abc import Iterable
from itertools import count
from typing import NamedTuple

from scorelark.domain.instruments import INSTRUMENTS
from scorelark.domain.midi import CHANNELS_PER_PORT, DRUM_CHANNEL_INDEX
from scorelark.domain.revision import Part


class Channel(NamedTuple):
    port_index: int
    channel_index: int


def assign_channels(parts: Iterable[Part]) -> dict[str, Channel]:
    """Return a channel by part id. Pitched parts beyond the 15th continue on the next port."""
    channels = (Channel(*divmod(index, CHANNELS_PER_PORT)) for index in count())
    pitched_channels = (channel for channel in channels if channel.channel_index != DRUM_CHANNEL_INDEX)
    drum_channel = Channel(0, DRUM_CHANNEL_INDEX)
    return {
        part.id: drum_channel if INSTRUMENTS[part.instrument].is_drums else next(pitched_channels) for part in parts
    }
