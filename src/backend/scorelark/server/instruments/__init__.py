"""The instrument catalogue."""
