"""The songbook, and the job that turns a source into a score."""
