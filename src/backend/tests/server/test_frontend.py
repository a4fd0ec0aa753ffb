"""GET /app/ and /.well-known/"""

import pytest


@pytest.fixture(autouse=True)
def frontend_directory(settings, tmp_path):
    settings.frontend_directory = tmp_path / "dist"
    (tmp_path / "dist/assets").mkdir(parents=True)
    (tmp_path / "dist/index.html").write_text("index")
    (tmp_path / "dist/assets/main-1a2b.js").write_text("script")
    (tmp_path / "outside.txt").write_text("private")


@pytest.mark.parametrize("path", ["/app/", "/app/shared/0a1b", "/app/reset-password?token=a.b"])
def test_client_side_route_gets_the_uncached_index(anonymous_client, path):
    response = anonymous_client.get(path)

    assert (response.text, response.headers["Cache-Control"]) == ("index", "no-cache")


def test_hashed_asset_is_cached_for_a_year(anonymous_client):
    response = anonymous_client.get("/app/assets/main-1a2b.js")

    assert (response.text, response.cache_control.max_age) == ("script", 31_536_000)


@pytest.mark.parametrize("path", ["/app/assets/missing.js", "/app/%2e%2e/outside.txt"])
def test_file_outside_the_build_is_not_found(anonymous_client, path):
    assert anonymous_client.get(path).status_code == 404


def test_ios_app_is_associated_with_view_links(anonymous_client, settings):
    settings.apple_team_id = "TEAM123456"

    [details] = anonymous_client.get("/.well-known/apple-app-site-association").json["applinks"]["details"]

    assert details == {"appIDs": ["TEAM123456.com.scorelark.app"], "components": [{"/": "/app/shared/*"}]}


def test_android_app_is_associated_by_its_certificate(anonymous_client, settings):
    settings.android_certificate_fingerprints = ("AA:BB",)

    [statement] = anonymous_client.get("/.well-known/assetlinks.json").json

    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:BB"]
