"""The WebSocket that tells the app when to refetch its reports."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from asfound.auth.service import authenticate_token
from asfound.dependencies import Services
from asfound.errors import ApiError, ErrorCode
from asfound.integrations.events import SubscriptionError
from asfound.schemas import ApiModel
from asfound.services import ServerServices
from asfound.workspaces.service import get_active_membership

FIRST_MESSAGE_TIMEOUT_SECONDS = 10

router = APIRouter()


class EventSubscription(ApiModel):
    """The first message. A token in the URL would end up in access logs."""

    token: str
    workspace_id: UUID


@router.websocket("/events")
async def stream_events(websocket: WebSocket, services: Services) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            subscription = await _receive_subscription(websocket)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, ErrorCode.VALIDATION_FAILED)
            return
        async with asyncio.TaskGroup() as task_group:
            forwarding = task_group.create_task(_forward_events(websocket, services, subscription))
            # The app sends nothing more, so the next message is its disconnection.
            await websocket.receive()
            forwarding.cancel()


async def _receive_subscription(websocket: WebSocket) -> EventSubscription:
    message = await asyncio.wait_for(websocket.receive(), FIRST_MESSAGE_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return EventSubscription.model_validate_json(message.get("text") or "")


async def _forward_events(
    websocket: WebSocket, services: ServerServices, subscription: EventSubscription
) -> None:
    publisher = services.event_publisher
    with suppress(WebSocketDisconnect):
        try:
            await run_in_threadpool(_check_access, services, subscription)
            async with publisher.subscribe_to_workspace(subscription.workspace_id) as events:
                async for _ in events:
                    # Sign-out, removal and account deletion each publish an event.
                    await run_in_threadpool(_check_access, services, subscription)
                    await websocket.send_json({"type": "reports_changed"})
        except ApiError as error:
            await websocket.close(status.WS_1008_POLICY_VIOLATION, error.code)
        except SubscriptionError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, ErrorCode.SERVICE_UNAVAILABLE)


def _check_access(services: ServerServices, subscription: EventSubscription) -> None:
    """Uses a session of its own, so that an idle socket holds no database connection."""
    with services.session_factory() as db_session:
        user = authenticate_token(db_session, subscription.token)
        get_active_membership(db_session, workspace_id=subscription.workspace_id, user_id=user.id)
