"""A small HTTP client of a running stack, for the fault tests and the benchmarks."""

from pathlib import Path
from typing import Any
from uuid import uuid4

import requests

from dev.fake_receipts import build_fake_receipt
from dev.stack import DEFAULT_TIMEOUT_SEC, wait_until

CHUNK_BYTES = 4 * 1024 * 1024

JsonObject = dict[str, Any]


class ApiClient:
    """Signs up a new account, and sends each request as that user."""

    def __init__(self, api_url: str, *, is_pro: bool) -> None:
        self.api_url = api_url
        self.session = requests.Session()
        self.login = {"email": f"{uuid4()}@example.com", "password": str(uuid4())}
        self.access_token = self.post_json("/auth/signup", self.login)["accessToken"]
        self.session.headers["Authorization"] = f"Bearer {self.access_token}"
        if is_pro:
            self.post_json("/billing/receipts", {"store": "appStore", "receipt": build_fake_receipt(str(uuid4()))})

    def send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        """Raises `requests.HTTPError` for an error status."""
        response = self.session.request(method, self.api_url + path, timeout=DEFAULT_TIMEOUT_SEC, **options)
        if not response.ok:
            raise requests.HTTPError(f"{method} {path}: {response.status_code} {response.text}", response=response)
        return response

    def get_json(self, path: str) -> Any:
        return self.send_request("GET", path).json()

    def post_json(self, path: str, body: JsonObject) -> Any:
        return self.send_request("POST", path, json=body).json()

    def upload_chunk(self, source_id: str, content: bytes, start: int, stop: int) -> Any:
        chunk = content[start:stop]
        headers = {"Content-Range": f"bytes {start}-{start + len(chunk) - 1}/{len(content)}"}
        return self.send_request("PUT", f"/sources/{source_id}", data=chunk, headers=headers).json()

    def upload_mp3(self, mp3_file: Path) -> str:
        """Return the source's id."""
        content = mp3_file.read_bytes()
        source_id: str = self.post_json("/sources", {"kind": "upload", "sizeBytes": len(content)})["id"]
        for start in range(0, len(content), CHUNK_BYTES):
            self.upload_chunk(source_id, content, start, start + CHUNK_BYTES)
        return source_id

    def create_transcription(self, source_id: str, **fields: Any) -> str:
        """Return the transcription's path. `fields` have the API's names."""
        body = {"sourceId": source_id, "title": "Untitled", "mode": "multi", **fields}
        return f"/transcriptions/{self.post_json('/transcriptions', body)['id']}"

    def wait_until_finished(self, path: str) -> Any:
        """Return the transcription or export at `path` once it is ready or has failed."""
        wait_until(lambda: self.get_json(path)["status"] in ("ready", "failed"))
        return self.get_json(path)

    def wait_for_stems(self, path: str) -> Any:
        self.wait_until_finished(path)
        wait_until(lambda: all(part["stemStatus"] != "pending" for part in self.get_json(path)["parts"]))
        return self.get_json(path)
