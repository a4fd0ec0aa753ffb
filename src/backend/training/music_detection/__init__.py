"""Training of the music detector."""
