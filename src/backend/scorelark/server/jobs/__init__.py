"""Background work that survives lost messages and killed workers.

The `jobs` table is the record of outstanding work. A Celery message carries no job id: it only tells a worker to
claim the next job of a kind. A duplicate message is therefore harmless, and a periodic task replaces a lost one.
"""
