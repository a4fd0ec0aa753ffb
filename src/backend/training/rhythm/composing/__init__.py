"""Generated popular music: the syncopated accompaniments and solos that the MIDI corpora lack."""
