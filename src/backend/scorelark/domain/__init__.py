"""The data that the engine's stages exchange, and the instrument catalogue."""
