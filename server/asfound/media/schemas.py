from datetime import datetime

from asfound.schemas import ApiModel


class MediaLink(ApiModel):
    key: str
    url: str
    expires_at: datetime


class PhotoUploadResponse(ApiModel):
    remote_key: str


class LogoResponse(ApiModel):
    logo_key: str
