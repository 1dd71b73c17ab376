"""The real external systems, which both release entries pass in."""

from pydantic import SecretStr

from asfound.database import create_session_factory
from asfound.integrations.bounce_mailbox import ImapBounceMailbox
from asfound.integrations.events import RedisEventPublisher
from asfound.integrations.mail import SmtpMailer
from asfound.integrations.s3_storage import S3Storage
from asfound.integrations.stores.settings import StoreSettings
from asfound.integrations.stores.verifier import StoreVerifier
from asfound.integrations.task_queue import CeleryTaskQueue
from asfound.services import ServerServices
from asfound.settings import DatabaseSettings, RedisSettings, S3Settings, SmtpSettings


class ReleaseSettings(DatabaseSettings, RedisSettings, S3Settings, SmtpSettings, StoreSettings):
    """All settings in one model, so that one error lists every missing variable."""

    bounce_imap_url: SecretStr


def create_release_services(settings: ReleaseSettings) -> ServerServices:
    return ServerServices(
        session_factory=create_session_factory(settings.database_url),
        storage=S3Storage(settings),
        mailer=SmtpMailer(settings),
        bounce_mailbox=ImapBounceMailbox(settings.bounce_imap_url.get_secret_value()),
        transaction_verifier=StoreVerifier(settings),
        task_queue=CeleryTaskQueue(settings),
        event_publisher=RedisEventPublisher(settings),
    )
