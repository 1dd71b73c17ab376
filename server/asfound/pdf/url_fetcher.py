from collections.abc import Mapping
from pathlib import Path
from urllib.parse import quote

from weasyprint.urls import URLFetcher, URLFetcherResponse

PACKAGE_DIRECTORY = Path(__file__).parent
ASSET_CONTENT_TYPES = {".ttf": "font/ttf", ".svg": "image/svg+xml"}
ASSET_PATHS_BY_URL = {
    f"asset:{path.name}": path
    for pattern in ("fonts/*.ttf", "icons/*.svg")
    for path in PACKAGE_DIRECTORY.glob(pattern)
}


def build_image_url(key: str) -> str:
    return f"image:{quote(key)}"


# WeasyPrint ships no type information, so mypy sees its classes as Any.
class ReportUrlFetcher(URLFetcher):  # type: ignore[misc]
    """Serves the bundled assets and one report's images. It opens no other file and no socket."""

    def __init__(self, images_by_key: Mapping[str, bytes]) -> None:
        super().__init__()
        self._images_by_url = {build_image_url(key): data for key, data in images_by_key.items()}

    def fetch(self, url: str, headers: Mapping[str, str] | None = None) -> URLFetcherResponse:
        if url in self._images_by_url:
            return URLFetcherResponse(url, self._images_by_url[url])
        if path := ASSET_PATHS_BY_URL.get(url):
            content_type = ASSET_CONTENT_TYPES[path.suffix]
            return URLFetcherResponse(url, path.read_bytes(), {"Content-Type": content_type})
        raise ValueError(f"url {url!r} is neither a bundled asset nor an image of this report")
