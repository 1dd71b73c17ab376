from collections.abc import Callable
from uuid import UUID

from celery import Celery
from celery.schedules import crontab

from asfound.accounts.tasks import purge_deleted_accounts
from asfound.auth.tasks import purge_expired_auth_records, send_sign_in_code
from asfound.billing.tasks import refresh_entitlements
from asfound.deliveries.tasks import (
    deliver_report,
    process_bounces,
    render_report_previews,
    requeue_stalled_reports,
)
from asfound.integrations.mail import TemporaryMailError
from asfound.integrations.task_queue import TaskName, create_celery_client
from asfound.media.tasks import purge_unattached_photos
from asfound.services import ServerServices
from asfound.settings import RedisSettings
from asfound.teams.tasks import send_invitation

TASK_FUNCTIONS: dict[TaskName, Callable[..., None]] = {
    TaskName.SEND_SIGN_IN_CODE: send_sign_in_code,
    TaskName.SEND_INVITATION: send_invitation,
    TaskName.DELIVER_REPORT: deliver_report,
    TaskName.RENDER_REPORT_PREVIEWS: render_report_previews,
    TaskName.REQUEUE_STALLED_REPORTS: requeue_stalled_reports,
    TaskName.PROCESS_BOUNCES: process_bounces,
    TaskName.PURGE_UNATTACHED_PHOTOS: purge_unattached_photos,
    TaskName.REFRESH_ENTITLEMENTS: refresh_entitlements,
    TaskName.PURGE_DELETED_ACCOUNTS: purge_deleted_accounts,
    TaskName.PURGE_EXPIRED_AUTH_RECORDS: purge_expired_auth_records,
}

# A number is an interval in seconds.
TASK_SCHEDULES: dict[TaskName, int | crontab] = {
    TaskName.REQUEUE_STALLED_REPORTS: 30,
    TaskName.PROCESS_BOUNCES: 60,
    TaskName.REFRESH_ENTITLEMENTS: crontab(minute="*/10"),
    TaskName.PURGE_UNATTACHED_PHOTOS: crontab(minute="5"),
    TaskName.PURGE_DELETED_ACCOUNTS: crontab(minute="25"),
    TaskName.PURGE_EXPIRED_AUTH_RECORDS: crontab(minute="45"),
}
# Without an expiry, the runs that a stopped worker missed would all execute at its restart.
SCHEDULED_TASK_EXPIRY_SECONDS = 600
MAX_PROCESS_MEMORY_KIBIBYTES = 350 * 1024


def create_celery_app(services: ServerServices, settings: RedisSettings) -> Celery:
    celery_app = create_celery_client(settings)
    celery_app.conf.update(
        beat_schedule={
            task_name.value: {
                "task": task_name.value,
                "schedule": schedule,
                "options": {"expires": SCHEDULED_TASK_EXPIRY_SECONDS},
            }
            for task_name, schedule in TASK_SCHEDULES.items()
        },
        broker_connection_max_retries=None,
        worker_hijack_root_logger=False,
        worker_max_memory_per_child=MAX_PROCESS_MEMORY_KIBIBYTES,
        worker_prefetch_multiplier=1,
    )
    for task_name in TASK_FUNCTIONS:
        _register_task(celery_app, services, task_name)
    return celery_app


def _register_task(celery_app: Celery, services: ServerServices, task_name: TaskName) -> None:
    # These retries serve codes and invitations. A report's retries are scheduled in MySQL.
    @celery_app.task(
        name=task_name.value,
        shared=False,
        autoretry_for=(TemporaryMailError,),
        retry_backoff=2,
        max_retries=8,
    )
    def run_task(**ids: UUID) -> None:
        TASK_FUNCTIONS[task_name](services, **ids)
