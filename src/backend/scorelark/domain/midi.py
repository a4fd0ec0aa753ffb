"""General MIDI constants that the synthesizer and the exporters share."""

CHANNELS_PER_PORT = 16
DRUM_CHANNEL_INDEX = 9
SUSTAIN_CONTROLLER = 64
