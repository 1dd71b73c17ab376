from asfound.media.service import evict_expired_uploads, purge_unreachable_uploads
from asfound.services import ServerServices


def purge_unattached_photos(services: ServerServices) -> None:
    with services.session_factory() as db_session:
        evict_expired_uploads(db_session)
        # Committed first, so that no report attaches an upload whose files are being deleted.
        db_session.commit()
        purge_unreachable_uploads(db_session, services.storage)
        db_session.commit()
