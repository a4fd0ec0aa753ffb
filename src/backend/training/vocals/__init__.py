"""The network that divides a sung contour into notes."""
