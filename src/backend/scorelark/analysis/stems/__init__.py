"""Separation of the mix into one stereo stem per part, guided by the transcribed notes."""
