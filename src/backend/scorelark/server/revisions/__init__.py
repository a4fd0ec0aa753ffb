"""The saved versions of a score, edits, and MusicXML chunks for the viewer."""
