"""Assignment of detected notes to players, and of players to instruments."""
