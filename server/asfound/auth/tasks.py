import logging
from uuid import UUID

from asfound.auth.codes import delete_expired_codes, find_unsent_code, generate_code, mark_code_sent
from asfound.auth.service import delete_expired_auth_sessions
from asfound.emails.sign_in_code import build_sign_in_code_message
from asfound.integrations.mail import PermanentMailError
from asfound.rate_limiting import delete_expired_rate_limit_windows
from asfound.services import ServerServices

logger = logging.getLogger(__name__)


def send_sign_in_code(services: ServerServices, *, request_id: UUID) -> None:
    with services.session_factory() as db_session:
        sign_in_code = find_unsent_code(db_session, request_id)
        if sign_in_code is None:
            return
        code = generate_code(db_session, sign_in_code)
        db_session.commit()

        message = build_sign_in_code_message(
            recipient=sign_in_code.email, code=code, language=sign_in_code.language
        )
        try:
            services.mailer.send_message(message, sign_in_code.email)
        except PermanentMailError as error:
            logger.info("code of request_id=%s bounced: %s", request_id, error)
            return
        mark_code_sent(db_session, sign_in_code)
        db_session.commit()


def purge_expired_auth_records(services: ServerServices) -> None:
    with services.session_factory.begin() as db_session:
        delete_expired_rate_limit_windows(db_session)
        delete_expired_codes(db_session)
        delete_expired_auth_sessions(db_session)
