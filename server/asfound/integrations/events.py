"""Change notifications from any process to the API instances that hold WebSockets."""

import logging
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from typing import Protocol
from uuid import UUID

import redis
import redis.asyncio

from asfound.settings import RedisSettings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 2


class SubscriptionError(Exception):
    """The subscription could not be made, or its connection was lost."""


class EventPublisher(Protocol):
    def publish_reports_changed(self, workspace_id: UUID) -> None:
        """Notify the subscribers. Never raises: a lost event only delays a refetch."""

    def subscribe_to_workspace(
        self, workspace_id: UUID
    ) -> AbstractAsyncContextManager[AsyncIterator[None]]:
        """Yield an iterator with one item once the subscription is active, then one per event."""


class RedisEventPublisher:
    def __init__(self, settings: RedisSettings) -> None:
        self._settings = settings
        self._redis = redis.Redis.from_url(
            settings.redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        )

    def publish_reports_changed(self, workspace_id: UUID) -> None:
        try:
            self._redis.publish(self._get_channel(workspace_id), "")
        except redis.RedisError as error:
            logger.warning("event for workspace_id=%s was not published: %s", workspace_id, error)

    @asynccontextmanager
    async def subscribe_to_workspace(
        self, workspace_id: UUID
    ) -> AsyncIterator[AsyncIterator[None]]:
        connection = redis.asyncio.Redis.from_url(
            self._settings.redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=None,
        )
        try:
            async with connection, connection.pubsub() as subscription:
                await subscription.subscribe(self._get_channel(workspace_id))
                # The first message is Redis's confirmation of the subscription.
                yield (None async for _ in subscription.listen())
        except redis.RedisError as error:
            raise SubscriptionError(f"workspace_id={workspace_id}: {error}") from error

    def _get_channel(self, workspace_id: UUID) -> str:
        # Pub/sub ignores the database number, so only the prefix separates two installations.
        return f"{self._settings.redis_key_prefix}reports_changed:{workspace_id}"
