"""Short public-domain tunes for the seed songbook, the tests and a first upload."""
