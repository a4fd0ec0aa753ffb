"""Samples to a `Performance`."""

import os

# onnxruntime reads this on import. Setting it here precedes every import of it, including swift_f0's.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
