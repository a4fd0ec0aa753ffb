"""`ScoreLayout` to MusicXML 4.0, using only elements that readers of version 3.1 also accept."""
