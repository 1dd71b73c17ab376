from dataclasses import dataclass

from asfound.database import SessionFactory
from asfound.integrations.bounce_mailbox import BounceMailbox
from asfound.integrations.events import EventPublisher
from asfound.integrations.mail import Mailer
from asfound.integrations.storage import Storage
from asfound.integrations.task_queue import TaskQueue
from asfound.integrations.transaction_verifier import TransactionVerifier


@dataclass(frozen=True, kw_only=True)
class ServerServices:
    """The external systems that an entry point passes to the API and the worker."""

    session_factory: SessionFactory
    storage: Storage
    mailer: Mailer
    bounce_mailbox: BounceMailbox
    transaction_verifier: TransactionVerifier
    task_queue: TaskQueue
    event_publisher: EventPublisher
