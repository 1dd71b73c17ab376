from io import BytesIO

from pypdf import PdfReader

from tests.support.reports import get_report


def get_outcome(http_client, report_id):
    report = get_report(http_client, report_id)
    return report["status"], report["failureReason"]


def get_attached_pdf(message):
    return next(message.iter_attachments()).get_content()


def get_attached_text(message):
    pages = PdfReader(BytesIO(get_attached_pdf(message))).pages
    return " ".join(word for page in pages for word in page.extract_text().split())


def list_message_ids(smtp_server, recipient):
    return [message["Message-ID"] for message in smtp_server.get_messages_to(recipient)]
