from fastapi import APIRouter, Request

from asfound.auth.codes import create_code_request, refund_code_request
from asfound.auth.schemas import CodeRequest
from asfound.dependencies import DbSession, Services
from asfound.errors import ServiceUnavailableError
from asfound.integrations.task_queue import TaskName

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=204)
def request_code(
    body: CodeRequest, request: Request, db_session: DbSession, services: Services
) -> None:
    ip_address = request.client.host if request.client else "unknown"
    request_id = create_code_request(
        db_session, email=body.email, language=body.language, ip_address=ip_address
    )
    db_session.commit()
    if not services.task_queue.enqueue_task(TaskName.SEND_SIGN_IN_CODE, request_id=request_id):
        # Retries during an outage must not lock the user out once it is over.
        refund_code_request(db_session, email=body.email, ip_address=ip_address)
        db_session.commit()
        raise ServiceUnavailableError("task queue is unavailable, so no code was sent")
