"""Users, their sessions and their passwords."""
