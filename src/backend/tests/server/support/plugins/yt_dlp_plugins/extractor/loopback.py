"""A yt-dlp plugin for the mock video host."""

from yt_dlp.extractor.common import InfoExtractor


class LoopbackIE(InfoExtractor):
    _VALID_URL = r"http://127\.0\.0\.1:\d+/videos/(?P<id>\w+)"

    def _real_extract(self, url):
        return self._download_json(url, self._match_id(url))
