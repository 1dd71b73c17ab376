import asyncio
from uuid import uuid4

import pytest

from asfound.celery_app import create_celery_app
from asfound.integrations.events import RedisEventPublisher, SubscriptionError
from asfound.integrations.task_queue import CeleryTaskQueue, TaskName, create_celery_client
from asfound.settings import RedisSettings


def build_unreachable_settings(closed_port):
    return RedisSettings(redis_url=f"redis://127.0.0.1:{closed_port}")


def pop_message(redis_settings, queue_name):
    with create_celery_client(redis_settings).connection_for_read() as connection:
        return connection.default_channel.basic_get(queue_name, no_ack=True)


async def receive_first_event(event_publisher):
    async with event_publisher.subscribe_to_workspace(uuid4()) as events:
        await anext(events)


@pytest.mark.parametrize(
    ("task_name", "expected_queue_name"),
    [
        (TaskName.SEND_SIGN_IN_CODE, "mail"),
        (TaskName.DELIVER_REPORT, "reports"),
        (TaskName.REQUEUE_STALLED_REPORTS, "maintenance"),
    ],
)
def test_task_is_routed_to_its_queue(redis_settings, task_name, expected_queue_name):
    CeleryTaskQueue(redis_settings).enqueue_task(task_name)

    assert pop_message(redis_settings, expected_queue_name).headers["task"] == task_name


def test_worker_registers_every_task_name(services, redis_settings):
    assert set(TaskName) <= set(create_celery_app(services, redis_settings).tasks)


def test_enqueue_returns_false_when_redis_is_down(closed_port):
    task_queue = CeleryTaskQueue(build_unreachable_settings(closed_port))

    assert task_queue.enqueue_task(TaskName.DELIVER_REPORT, report_id=uuid4()) is False


def test_publish_logs_a_warning_when_redis_is_down(caplog, closed_port):
    RedisEventPublisher(build_unreachable_settings(closed_port)).publish_reports_changed(uuid4())

    assert "was not published" in caplog.text


def test_subscribe_raises_when_redis_is_down(closed_port):
    with pytest.raises(SubscriptionError):
        asyncio.run(
            receive_first_event(RedisEventPublisher(build_unreachable_settings(closed_port)))
        )
