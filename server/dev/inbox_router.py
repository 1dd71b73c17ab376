from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path
from urllib.parse import quote

from fastapi import APIRouter, Request, Response
from fastapi.templating import Jinja2Templates

from asfound.errors import NotFoundError
from dev.recording_mailer import MailSummary, RecordingMailer

templates = Jinja2Templates(Path(__file__).parent / "templates")


def create_inbox_router(mailer: RecordingMailer) -> APIRouter:
    router = APIRouter(prefix="/dev")

    def parse_message(mail_id: str) -> EmailMessage:
        return message_from_bytes(mailer.read_raw_message(mail_id), policy=policy.default)

    @router.get("/mails")
    def list_mails(to: str = "") -> list[MailSummary]:
        return mailer.list_mails(to.strip().lower())

    @router.get("/mails/{mail_id}")
    def get_raw_message(mail_id: str) -> Response:
        return Response(mailer.read_raw_message(mail_id), media_type="message/rfc822")

    @router.get("/mails/{mail_id}/attachments/{index}")
    def get_attachment(mail_id: str, index: int) -> Response:
        attachments = list(parse_message(mail_id).iter_attachments())
        if index not in range(len(attachments)):
            raise NotFoundError(f"mail_id={mail_id} has no attachment at index={index}")
        attachment = attachments[index]
        quoted_name = quote(attachment.get_filename(""), safe="")
        return Response(
            attachment.get_content(),
            media_type=attachment.get_content_type(),
            headers={"Content-Disposition": f"inline; filename*=UTF-8''{quoted_name}"},
        )

    @router.get("/inbox")
    def render_inbox(request: Request, to: str = "", mail_id: str = "") -> Response:
        mails = list_mails(to)
        selected_id = mail_id or (mails[0].id if mails else None)
        context = {
            "mails": mails,
            "to": to,
            "selected_id": selected_id,
            "message": parse_message(selected_id) if selected_id else None,
        }
        return templates.TemplateResponse(request, "inbox.html", context)

    return router
