"""Structured logs."""

import logging
import time

import structlog
from flask import Flask, Response, g, request
from structlog.typing import Processor

logger = structlog.get_logger(__name__)


def configure_logging(level: str, renderer: Processor) -> None:
    """Write Scorelark's events and the libraries' warnings to standard error, each formatted by `renderer`."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(structlog.stdlib.ProcessorFormatter(renderer, foreign_pre_chain=processors))
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
    logging.getLogger("scorelark").setLevel(level)


def init_request_log(app: Flask) -> None:
    app.before_request(record_start_time)
    app.after_request(log_request)


def record_start_time() -> None:
    g.start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    """Log the route's pattern and not the URL, which may contain a view link's or a password reset's token."""
    logger.info(
        "request",
        method=request.method,
        route=str(request.url_rule),
        status=response.status_code,
        duration_ms=round(1000 * (time.perf_counter() - g.start_time)),
    )
    return response
