"""Random labelled audio clips."""
