"""Detection of drum hits."""
