"""Samples to a `Performance`."""
