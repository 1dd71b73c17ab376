from dataclasses import dataclass

from asfound.database import create_session_factory
from asfound.integrations.events import RedisEventPublisher
from asfound.integrations.task_queue import CeleryTaskQueue
from asfound.services import ServerServices
from dev.directory_storage import DirectoryStorage
from dev.empty_bounce_mailbox import EmptyBounceMailbox
from dev.fake_verifier import FakeTransactionVerifier
from dev.recording_mailer import RecordingMailer
from dev.settings import DevSettings


@dataclass(frozen=True, kw_only=True)
class DevServices(ServerServices):
    storage: DirectoryStorage
    mailer: RecordingMailer


def create_dev_services(settings: DevSettings) -> DevServices:
    return DevServices(
        session_factory=create_session_factory(settings.database_url),
        storage=DirectoryStorage(settings.storage_directory),
        mailer=RecordingMailer(settings.mail_directory),
        bounce_mailbox=EmptyBounceMailbox(),
        transaction_verifier=FakeTransactionVerifier(),
        task_queue=CeleryTaskQueue(settings),
        event_publisher=RedisEventPublisher(settings),
    )
