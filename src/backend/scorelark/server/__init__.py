"""The HTTP API and its background tasks."""
