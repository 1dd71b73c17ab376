"""Writes each report type's PDF pages as PNG, and each e-mail as HTML, into screenshots/."""

import shutil
from email.message import EmailMessage
from pathlib import Path

import pypdfium2

from asfound.emails.invitation import build_invitation_message
from asfound.emails.report import build_report_message
from asfound.emails.sign_in_code import build_sign_in_code_message
from asfound.pdf.render import render_report_pdf
from asfound.schemas import Language
from dev.demo import essential_workspace, pro_workspace, team_workspace
from dev.demo.definitions import read_photo
from dev.demo.documents import DemoDocumentBuilder

OUTPUT_DIRECTORY = Path(__file__).parents[2] / "screenshots"
PDF_DIRECTORY = OUTPUT_DIRECTORY / "pdf"
EMAIL_DIRECTORY = OUTPUT_DIRECTORY / "emails"
PAGE_SCALE = 2

SAMPLE_REPORTS = {
    "vehicle": (pro_workspace.PRO_WORKSPACE, pro_workspace.SCRATCHED_CAR_REPORT),
    "vehicle-return": (pro_workspace.PRO_WORKSPACE, pro_workspace.RETURN_REPORT),
    "move-in-fr": (
        essential_workspace.ESSENTIAL_WORKSPACE,
        essential_workspace.FRENCH_MOVE_IN_REPORT,
    ),
    "move-out": (pro_workspace.PRO_WORKSPACE, pro_workspace.MOVE_OUT_REPORT),
    "free-with-logo": (team_workspace.TEAM_WORKSPACE, team_workspace.TEAM_EQUIPMENT_REPORT),
}


def main() -> None:
    for directory in (PDF_DIRECTORY, EMAIL_DIRECTORY):
        shutil.rmtree(directory, ignore_errors=True)
        directory.mkdir(parents=True)
    write_reports()
    write_account_emails()


def write_reports() -> None:
    builder = DemoDocumentBuilder(read_photo)
    for name, (workspace, report) in SAMPLE_REPORTS.items():
        document = builder.build_document(workspace, report)
        pdf_bytes = render_report_pdf(document, builder.images.__getitem__)
        write_pdf_pages(name, pdf_bytes)
        message = build_report_message(
            document,
            pdf_bytes=pdf_bytes,
            recipient=document.client_email,
            message_id=f"<{document.id}@example.com>",
        )
        write_email_html(f"report-{name}", message)


def write_account_emails() -> None:
    team = team_workspace.TEAM_WORKSPACE
    recipient = team.members[0].email
    for language in Language:
        write_email_html(
            f"sign-in-code-{language}",
            build_sign_in_code_message(recipient=recipient, code="482913", language=language),
        )
        write_email_html(
            f"invitation-{language}",
            build_invitation_message(
                recipient=recipient,
                workspace_name=team.name,
                inviter_name=team.owner.name,
                language=language,
            ),
        )


def write_pdf_pages(name: str, pdf_bytes: bytes) -> None:
    (PDF_DIRECTORY / f"{name}.pdf").write_bytes(pdf_bytes)
    with pypdfium2.PdfDocument(pdf_bytes) as pdf:
        for page_number, page in enumerate(pdf, start=1):
            page.render(scale=PAGE_SCALE).to_pil().save(PDF_DIRECTORY / f"{name}-{page_number}.png")


def write_email_html(name: str, message: EmailMessage) -> None:
    html_part = message.get_body(("html",))
    assert html_part is not None
    (EMAIL_DIRECTORY / f"{name}.html").write_text(html_part.get_content(), encoding="utf-8")


if __name__ == "__main__":
    main()
