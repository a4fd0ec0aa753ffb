"""The audio that a transcription starts from: uploads, recordings and video links."""
