"""The network that detects pitched notes."""
