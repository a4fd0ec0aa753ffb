"""`Revision` to a Standard MIDI File."""
