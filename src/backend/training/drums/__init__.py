"""The network that detects drum hits."""
