"""Preparation of the sounds and pieces that the renderer draws from."""
