from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from asfound.auth.dependencies import CurrentUser
from asfound.body_limit import LOGO_FILE_LIMIT, PHOTO_FILE_LIMIT, BodyLimit
from asfound.dependencies import DbSession, Services
from asfound.media.keys import get_original_key
from asfound.media.logos import replace_logo_key, store_logo
from asfound.media.renditions import create_renditions
from asfound.media.schemas import LogoResponse, PhotoUploadResponse
from asfound.media.service import (
    add_pending_upload,
    complete_upload,
    find_upload,
    store_upload_files,
)
from asfound.workspaces.dependencies import ManagerMembership

router = APIRouter(tags=["media"])


@router.post("/photos")
def upload_photo(
    photo_id: Annotated[UUID, Form(alias="id")],
    file: UploadFile,
    user: CurrentUser,
    db_session: DbSession,
    services: Services,
) -> PhotoUploadResponse:
    """Store a JPEG and its renditions. A repeated `id` returns the first upload unchanged."""
    upload = find_upload(db_session, uploader_id=user.id, photo_id=photo_id)
    if upload is None:
        jpeg_bytes = _read_file(file, PHOTO_FILE_LIMIT)
        photo = create_renditions(jpeg_bytes)
        pending_upload = add_pending_upload(db_session, photo_id, photo)
        db_session.commit()
        store_upload_files(services.storage, pending_upload.id, jpeg_bytes, photo)
        upload = complete_upload(db_session, pending_upload, uploader_id=user.id)
        db_session.commit()
    return PhotoUploadResponse(remote_key=get_original_key(upload.id))


@router.put("/workspace/logo")
def upload_logo(
    file: UploadFile, membership: ManagerMembership, db_session: DbSession, services: Services
) -> LogoResponse:
    image_bytes = _read_file(file, LOGO_FILE_LIMIT)
    logo_key = store_logo(services.storage, image_bytes)
    unused_keys = replace_logo_key(db_session, membership.workspace_id, logo_key)
    db_session.commit()
    services.storage.delete_files(unused_keys)
    return LogoResponse(logo_key=logo_key)


@router.delete("/workspace/logo", status_code=204)
def delete_logo(membership: ManagerMembership, db_session: DbSession, services: Services) -> None:
    unused_keys = replace_logo_key(db_session, membership.workspace_id, None)
    db_session.commit()
    services.storage.delete_files(unused_keys)


def _read_file(file: UploadFile, file_limit: BodyLimit) -> bytes:
    """Apply the exact limit: BodyLimitMiddleware leaves a margin for the multipart framing."""
    content = file.file.read()
    file_limit.check_size(len(content))
    return content
