"""Every failure has a `{code, message}` body."""

from unittest.mock import Mock

import pytest

from scorelark.domain.errors import EngineErrorCode
from scorelark.server.accounts import service
from scorelark.server.errors import ErrorCode
from tests.server.support.api import get_error


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        (b"", 400),
        (b"{", 400),
        (b"\xff", 400),
        (b"[" * 100_000, 400),
        (rb'"\ud800"', 400),
        (b"[]", 422),
        (bytes(3_000_000), 413),
    ],
    ids=["empty", "truncated", "not UTF-8", "deeply nested", "lone surrogate", "array", "oversized"],
)
def test_malformed_body_is_an_invalid_request(anonymous_client, body, expected_status):
    response = anonymous_client.post("/auth/signin", data=body, content_type="application/json")

    assert get_error(response) == (expected_status, "INVALID_REQUEST")


@pytest.mark.parametrize("path", ["/unknown", "/transcriptions/not-a-uuid", "/shared/%00"])
def test_unknown_path_is_not_found(client, path):
    assert get_error(client.get(path)) == (404, "NOT_FOUND")


def test_unexpected_exception_reveals_no_detail(client, monkeypatch):
    monkeypatch.setattr(service, "describe_account", Mock(side_effect=RuntimeError("internal detail")))

    response = client.get("/account")

    assert get_error(response) == (500, "INTERNAL_ERROR")
    assert "internal detail" not in response.text


def test_every_engine_code_is_an_api_code():
    assert {code.value for code in EngineErrorCode} <= {code.value for code in ErrorCode}
