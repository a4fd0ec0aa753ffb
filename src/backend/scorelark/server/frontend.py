"""The built browser version, and the files that let the phone app open its view links."""

from pathlib import PurePosixPath

from apiflask import APIBlueprint
from flask import abort, jsonify, redirect, send_from_directory
from werkzeug import Response

from scorelark.server.settings import get_settings

HASHED_ASSET_PREFIX = "assets/"
HASHED_ASSET_MAX_AGE_SEC = 365 * 24 * 3600

blueprint = APIBlueprint("frontend", __name__, enable_openapi=False)


@blueprint.get("/")
def redirect_to_frontend() -> Response:
    return redirect(get_settings().browser_url)


@blueprint.get("/app/", defaults={"path": ""})
@blueprint.get("/app/<path:path>")
def send_frontend_file(path: str) -> Response:
    """Send a built file. A `path` without an extension is a client-side route, which index.html handles."""
    directory = get_settings().frontend_directory or abort(404)
    file_name = path if PurePosixPath(path).suffix else "index.html"
    max_age_sec = HASHED_ASSET_MAX_AGE_SEC if file_name.startswith(HASHED_ASSET_PREFIX) else None
    return send_from_directory(directory.absolute(), file_name, max_age=max_age_sec)


@blueprint.get("/.well-known/apple-app-site-association")
def get_apple_app_association() -> Response:
    settings = get_settings()
    team_id = settings.apple_team_id or abort(404)
    details = {"appIDs": [f"{team_id}.{settings.application_id}"], "components": [{"/": "/app/shared/*"}]}
    return jsonify(applinks={"details": [details]})


@blueprint.get("/.well-known/assetlinks.json")
def get_android_asset_links() -> Response:
    settings = get_settings()
    target = {
        "namespace": "android_app",
        "package_name": settings.application_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints or abort(404),
    }
    return jsonify([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])
