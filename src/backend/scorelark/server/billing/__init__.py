"""Store subscriptions and the monthly usage cap."""
