"""`Revision` to MusicXML, MIDI, Guitar Pro and PDF."""
