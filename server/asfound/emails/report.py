from dataclasses import dataclass
from email.message import EmailMessage

from asfound.emails.message import build_message
from asfound.pdf.dates import DateFormatter
from asfound.pdf.document import ReportDocument
from asfound.pdf.naming import build_pdf_file_name, format_report_reference
from asfound.pdf.titles import get_report_title
from asfound.schemas import Language


@dataclass(frozen=True, kw_only=True)
class ReportText:
    subject: str
    introduction: str
    client: str
    author: str
    signed: str
    reference: str
    attachment: str
    label_separator: str
    footnote: str


REPORT_TEXTS = {
    Language.EN: ReportText(
        subject="{title}: {subject}, {date} ({issuer_name})",
        introduction=(
            "Here is the condition report from {issuer_name}, signed by {signer_name} on {date}. "
            "The attached PDF is the signed copy: please keep it."
        ),
        client="Client",
        author="Made by",
        signed="Signed",
        reference="Reference",
        attachment="Attached",
        label_separator=": ",
        footnote="A question about this report? Reply to this e-mail to reach {author_name}.",
    ),
    Language.FR: ReportText(
        subject="{title} : {subject}, {date} ({issuer_name})",
        introduction=(
            "Voici l’état des lieux établi par {issuer_name} et signé par {signer_name} le {date}. "
            "Le PDF joint est l’exemplaire signé\u00a0: pensez à le conserver."
        ),
        client="Client",
        author="Établi par",
        signed="Signé le",
        reference="Référence",
        attachment="Pièce jointe",
        label_separator="\u00a0: ",
        footnote=(
            "Une question sur cet état des lieux\u00a0? "
            "Répondez à cet e-mail pour écrire à {author_name}."
        ),
    ),
}


def build_report_message(
    document: ReportDocument, *, pdf_bytes: bytes, recipient: str, message_id: str
) -> EmailMessage:
    """`message_id` includes its angle brackets."""
    text = REPORT_TEXTS[document.language]
    dates = DateFormatter(document.language, document.time_zone)
    values = {
        "title": get_report_title(document),
        "subject": document.subject,
        "issuer_name": document.issuer_name,
        "author_name": document.author_name,
        "signer_name": document.signer_name,
        "date": dates.format_long_date(document.signed_at),
    }
    file_name = build_pdf_file_name(
        subject=document.subject,
        signed_at=document.signed_at,
        time_zone=document.time_zone,
        language=document.language,
    )
    message = build_message(
        "report",
        recipient=recipient,
        subject=text.subject.format_map(values),
        language=document.language,
        text=text,
        document=document,
        report_title=values["title"],
        introduction=text.introduction.format_map(values),
        details=[
            (text.client, document.client_name),
            (text.author, document.author_name),
            (text.signed, dates.format_long_datetime(document.signed_at)),
            (text.reference, format_report_reference(document.id)),
        ],
        file_name=file_name,
        footnote=text.footnote.format_map(values),
    )
    message["Message-ID"] = message_id
    message["Reply-To"] = document.author_email
    message.add_attachment(pdf_bytes, maintype="application", subtype="pdf", filename=file_name)
    return message
