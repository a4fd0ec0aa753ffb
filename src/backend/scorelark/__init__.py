"""Scorelark: audio to sheet music."""
