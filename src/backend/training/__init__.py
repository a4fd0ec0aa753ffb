"""Data preparation, rendering, training and ONNX export of the engine's networks."""

import scorelark.analysis  # noqa: F401 (It turns off onnxruntime's telemetry before swift_f0 imports onnxruntime.)
