"""`Performance` to `Performance`: lead sheets and arrangements."""
