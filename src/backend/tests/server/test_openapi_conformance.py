"""Schemathesis sends generated requests to every operation of openapi.json."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.openapi import OPENAPI_FILE
from tests.server.support.api import build_bearer_header, post_export, start_session

CONFIG = schemathesis.Config.from_dict({"seed": 1, "phases": {"coverage": {"enabled": False}}})

schema = schemathesis.openapi.from_path(OPENAPI_FILE, config=CONFIG)


@pytest.fixture
def existing_values(client, transcription):
    """Values that replace generated ones, so that a request gets past the look-up of its resource."""
    return {
        "source_id": str(transcription.source_id),
        "transcription_id": str(transcription.id),
        "export_id": post_export(client, transcription).json["id"],
        "number": 1,
        "sourceId": str(transcription.source_id),
        "transcriptionId": str(transcription.id),
        "baseRevisionNumber": 1,
    }


@pytest.fixture
def headers(user):
    # Schemathesis does not decompress the responses of a WSGI application.
    return build_bearer_header(start_session(user).access_token) | {"Accept-Encoding": "identity"}


@schema.parametrize()
@settings(max_examples=25, derandomize=True, database=None, deadline=None, suppress_health_check=list(HealthCheck))
def test_response_is_no_server_error_and_matches_its_schema(case, app, existing_values, headers):
    for values in (case.path_parameters, case.body):
        if isinstance(values, dict):
            values.update({name: existing_values[name] for name in values.keys() & existing_values.keys()})

    response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
