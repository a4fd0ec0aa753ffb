"""Access rules over the whole route table. A new route is covered unless it is listed as an exception."""

import pytest

from tests.server.support.api import build_client, create_ready_export, get_error
from tests.server.support.factories import UserFactory
from tests.server.support.operations import TRANSPOSE_UP_A_TONE

PUBLIC_PREFIXES = ("/app/", "/.well-known/", "/shared/", "/static/")
PUBLIC_PATHS = {"/", "/health", "/instruments", "/openapi.json"}
PUBLIC_PATHS |= {"/auth/signup", "/auth/signin", "/auth/forgot-password", "/auth/reset-password"}

OWN_DATA_ENDPOINTS = {
    "account.change_password",
    "account.delete_account",
    "account.get_account",
    "auth.refresh_tokens",
    "auth.sign_out",
    "billing.redeem_receipt",
    "sources.create_source",
    "sources.preview_video",
    "transcriptions.list_transcriptions",
}
"""These take no id, so they cannot name another user's data."""


@pytest.fixture
def private_requests(app, client, transcription):
    """For each private endpoint, the arguments of a valid request for the data of `user`."""
    path_values = {
        "source_id": transcription.source_id,
        "transcription_id": transcription.id,
        "export_id": client.get(create_ready_export(client, transcription)).json["id"],
        "part_id": "p1",
        "number": 1,
    }
    body = {"sourceId": transcription.source_id, "transcriptionId": transcription.id, "title": "Title", "mode": "multi"}
    body |= {"format": "midi", "baseRevisionNumber": 1, "operations": [TRANSPOSE_UP_A_TONE]}
    requests = {}
    for rule in app.url_map.iter_rules():
        if rule.rule not in PUBLIC_PATHS and not rule.rule.startswith(PUBLIC_PREFIXES):
            [method] = rule.methods - {"HEAD", "OPTIONS"}
            path = app.url_map.bind("").build(rule.endpoint, path_values, append_unknown=False)
            headers = {"Content-Range": "bytes 0-0/1"}
            requests[rule.endpoint] = {"method": method, "path": path, "json": body, "headers": headers}
    return requests


def test_anonymous_caller_gets_nothing(anonymous_client, private_requests):
    errors = {endpoint: get_error(anonymous_client.open(**request)) for endpoint, request in private_requests.items()}

    assert errors == dict.fromkeys(private_requests, (401, "UNAUTHORIZED"))


def test_another_user_gets_nothing(private_requests):
    other_client = build_client(UserFactory())
    endpoints = private_requests.keys() - OWN_DATA_ENDPOINTS

    messages = {endpoint: other_client.open(**private_requests[endpoint]).json.get("message") for endpoint in endpoints}

    assert len(messages) > 20
    assert [endpoint for endpoint, message in messages.items() if "does not exist" not in str(message)] == []
