"""Export files, their MIDI previews and their delivery by mail."""
