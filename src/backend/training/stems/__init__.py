"""Training of the stem network."""
