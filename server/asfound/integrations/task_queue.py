import logging
from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

from asfound.settings import RedisSettings

logger = logging.getLogger(__name__)

BROKER_TIMEOUT_SECONDS = 2


class TaskName(StrEnum):
    SEND_SIGN_IN_CODE = auto()
    SEND_INVITATION = auto()
    DELIVER_REPORT = auto()
    RENDER_REPORT_PREVIEWS = auto()
    REQUEUE_STALLED_REPORTS = auto()
    PROCESS_BOUNCES = auto()
    REFRESH_ENTITLEMENTS = auto()
    PURGE_UNATTACHED_PHOTOS = auto()
    PURGE_DELETED_ACCOUNTS = auto()
    PURGE_EXPIRED_AUTH_RECORDS = auto()


class QueueName(StrEnum):
    """Each queue has its own workers, so that a sign-in code never waits behind a PDF."""

    MAIL = auto()
    REPORTS = auto()
    MAINTENANCE = auto()


class TaskQueue(Protocol):
    def enqueue_task(self, task_name: TaskName, *, delay_seconds: float = 0, **ids: UUID) -> bool:
        """Return whether the broker accepted the task.

        A caller whose work a periodic task finds again in MySQL can ignore False.
        """


def create_celery_client(settings: RedisSettings) -> Celery:
    """Return a Celery app that knows the broker and the routes, and has no task registered."""
    celery_app = Celery("asfound", broker=settings.redis_url, set_as_current=False)
    celery_app.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_default_queue=QueueName.MAINTENANCE.value,
        task_routes={
            TaskName.SEND_SIGN_IN_CODE: {"queue": QueueName.MAIL.value},
            TaskName.SEND_INVITATION: {"queue": QueueName.MAIL.value},
            TaskName.DELIVER_REPORT: {"queue": QueueName.REPORTS.value},
            TaskName.RENDER_REPORT_PREVIEWS: {"queue": QueueName.REPORTS.value},
        },
    )
    return celery_app


class CeleryTaskQueue:
    def __init__(self, settings: RedisSettings) -> None:
        self._celery_app = create_celery_client(settings)

    def enqueue_task(self, task_name: TaskName, *, delay_seconds: float = 0, **ids: UUID) -> bool:
        try:
            self._celery_app.send_task(task_name.value, kwargs=ids, countdown=delay_seconds)
        except OperationalError as error:
            logger.warning("task_name=%s was not enqueued: %s", task_name, error)
            return False
        return True
