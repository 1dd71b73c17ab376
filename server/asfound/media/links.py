from asfound.integrations.storage import Storage
from asfound.media.schemas import MediaLink


def create_media_link(
    storage: Storage, key: str, *, download_file_name: str | None = None
) -> MediaLink:
    link = storage.create_link(key, download_file_name=download_file_name)
    return MediaLink(key=key, url=link.url, expires_at=link.expires_at)
