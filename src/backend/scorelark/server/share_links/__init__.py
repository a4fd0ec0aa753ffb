"""Read-only view links."""
