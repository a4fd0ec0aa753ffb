"""Beats, measures and swing, estimated from transcribed notes."""
