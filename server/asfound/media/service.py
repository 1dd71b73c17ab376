"""Photo uploads.

A row is committed before its files are stored and deleted after them, so no file is ever without
a row. It has an uploader only in between, so no report can attach an upload that lacks its files.
"""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, false, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from asfound.clock import get_current_time
from asfound.errors import ApiError, ErrorCode, ValidationFailedError
from asfound.integrations.storage import Storage
from asfound.limits import MAX_UNATTACHED_PHOTOS_PER_USER, UNATTACHED_PHOTO_LIFETIME
from asfound.media.keys import get_original_key, get_rendition_key, list_upload_keys
from asfound.media.renditions import PhotoRenditions
from asfound.models.photo import PhotoUpload

# An upload that has no uploader after this long is no longer being stored.
PENDING_UPLOAD_TIMEOUT = timedelta(hours=1)
PURGE_BATCH_SIZE = 250

IS_UNATTACHED = PhotoUpload.is_attached == false()
UNATTACHED_IDS_QUERY = select(PhotoUpload.id).where(IS_UNATTACHED)
EVICT_STATEMENT = update(PhotoUpload).where(IS_UNATTACHED).values(uploader_id=None)


class PhotosMissingError(ApiError):
    status_code = 409
    code = ErrorCode.PHOTOS_MISSING


def find_upload(db_session: Session, *, uploader_id: UUID, photo_id: UUID) -> PhotoUpload | None:
    return db_session.scalar(_select_uploads(uploader_id, [photo_id]))


def add_pending_upload(db_session: Session, photo_id: UUID, photo: PhotoRenditions) -> PhotoUpload:
    upload = PhotoUpload(
        photo_id=photo_id,
        width=photo.width,
        height=photo.height,
        rendition_byte_sizes={size.name: len(jpeg) for size, jpeg in photo.renditions.items()},
    )
    db_session.add(upload)
    return upload


def store_upload_files(
    storage: Storage, upload_id: UUID, original_bytes: bytes, photo: PhotoRenditions
) -> None:
    storage.put_file(get_original_key(upload_id), original_bytes, content_type="image/jpeg")
    for size, jpeg_bytes in photo.renditions.items():
        storage.put_file(get_rendition_key(upload_id, size), jpeg_bytes, content_type="image/jpeg")


def complete_upload(db_session: Session, upload: PhotoUpload, *, uploader_id: UUID) -> PhotoUpload:
    """Return `upload`, or the upload of the same photo that a concurrent request completed."""
    completed_upload_query = _select_uploads(uploader_id, [upload.photo_id])
    try:
        with db_session.begin_nested():
            upload.uploader_id = uploader_id
    except IntegrityError:
        return db_session.scalars(completed_upload_query).one()
    _evict_excess_uploads(db_session, uploader_id)
    return upload


def attach_uploads(
    db_session: Session, *, uploader_id: UUID, photo_ids: Sequence[UUID]
) -> dict[UUID, UUID]:
    """Exempt the uploads of `photo_ids` from eviction. Return their ids by photo id."""
    uploads = db_session.scalars(_select_uploads(uploader_id, photo_ids).with_for_update()).all()
    upload_ids = {upload.photo_id: upload.id for upload in uploads}
    if missing_ids := [photo_id for photo_id in photo_ids if photo_id not in upload_ids]:
        raise PhotosMissingError("photo_ids have no upload", photo_ids=missing_ids)
    if attached_ids := [upload.photo_id for upload in uploads if upload.is_attached]:
        raise ValidationFailedError("photo_ids belong to another report", photo_ids=attached_ids)
    db_session.execute(
        update(PhotoUpload).where(PhotoUpload.id.in_(upload_ids.values())).values(is_attached=True)
    )
    return upload_ids


def evict_expired_uploads(db_session: Session) -> None:
    cutoff_time = get_current_time() - UNATTACHED_PHOTO_LIFETIME
    db_session.execute(EVICT_STATEMENT.where(PhotoUpload.created_at <= cutoff_time))


def purge_unreachable_uploads(db_session: Session, storage: Storage) -> None:
    cutoff_time = get_current_time() - PENDING_UPLOAD_TIMEOUT
    ids_query = UNATTACHED_IDS_QUERY.where(
        PhotoUpload.uploader_id.is_(None), PhotoUpload.created_at <= cutoff_time
    )
    purge_uploads(db_session, storage, ids_query)


def purge_user_photos(db_session: Session, storage: Storage, user_id: UUID) -> None:
    """Delete the uploads of `user_id` that are in no report."""
    ids_query = UNATTACHED_IDS_QUERY.where(PhotoUpload.uploader_id == user_id)
    purge_uploads(db_session, storage, ids_query)


def purge_uploads(db_session: Session, storage: Storage, ids_query: Select[UUID]) -> None:
    while upload_ids := db_session.scalars(ids_query.limit(PURGE_BATCH_SIZE)).all():
        storage.delete_files(key for upload_id in upload_ids for key in list_upload_keys(upload_id))
        db_session.execute(delete(PhotoUpload).where(PhotoUpload.id.in_(upload_ids)))


def _evict_excess_uploads(db_session: Session, uploader_id: UUID) -> None:
    excess_ids = db_session.scalars(
        UNATTACHED_IDS_QUERY.where(PhotoUpload.uploader_id == uploader_id)
        .order_by(PhotoUpload.created_at.desc())
        .offset(MAX_UNATTACHED_PHOTOS_PER_USER)
    ).all()
    if excess_ids:
        db_session.execute(EVICT_STATEMENT.where(PhotoUpload.id.in_(excess_ids)))


def _select_uploads(uploader_id: UUID, photo_ids: Sequence[UUID]) -> Select[PhotoUpload]:
    return select(PhotoUpload).where(
        PhotoUpload.uploader_id == uploader_id, PhotoUpload.photo_id.in_(photo_ids)
    )
