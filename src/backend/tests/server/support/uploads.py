"""Requests that create sources."""

VIDEO_URL = "https://www.youtube.com/watch?v=aB3_x-9Zq0k"


def create_upload(client, content, **fields):
    return client.post("/sources", json={"kind": "upload", "sizeBytes": len(content)} | fields).json["id"]


def put_chunk(client, source_id, content, start=0, stop=None):
    chunk = content[start:stop]
    headers = {"Content-Range": f"bytes {start}-{start + len(chunk) - 1}/{len(content)}"}
    return client.put(f"/sources/{source_id}", data=chunk, headers=headers)


def upload_content(client, content, **fields):
    return put_chunk(client, create_upload(client, content, **fields), content)


def create_video_source(client, **fields):
    return client.post("/sources", json={"kind": "videoLink", "videoUrl": VIDEO_URL} | fields).json["id"]
