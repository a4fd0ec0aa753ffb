"""Loading of the engine's models when a worker process starts, so that its first job does not wait for them."""

import structlog

from scorelark.analysis.inference import WEIGHTS_DIRECTORY, load_session
from scorelark.analysis.vocals.contour import load_detector

logger = structlog.get_logger(__name__)


def warm_up_engine(**_signal_arguments: object) -> None:
    for weights_file in WEIGHTS_DIRECTORY.glob("*.onnx"):
        load_session(weights_file.stem)
    load_detector()
    logger.info("engine_ready")
