"""Detection of pitched notes."""
