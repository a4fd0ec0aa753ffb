"""Development entry point, stand-ins and seed data. No release contains this package."""
