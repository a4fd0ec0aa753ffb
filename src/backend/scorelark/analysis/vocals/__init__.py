"""Transcription of the sung melody from the vocal stem."""
