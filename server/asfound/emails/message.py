"""The structure that all e-mails share: safe headers, a text part and an HTML part."""

import re
from email.message import EmailMessage
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from asfound.schemas import Language

WHITESPACE_OR_CONTROL_PATTERN = re.compile(r"[ \x00-\x1f\x7f-\x9f\u2028\u2029]+")

template_environment = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def build_message(
    template_name: str, *, recipient: str, subject: str, language: Language, **context: object
) -> EmailMessage:
    """Render `template_name`.txt and .html with `context`. The Mailer adds the sender's headers."""
    message = EmailMessage()
    message["To"] = recipient
    message["Subject"] = sanitize_header_text(subject)
    message["Auto-Submitted"] = "auto-generated"

    text_template = template_environment.get_template(f"{template_name}.txt")
    html_template = template_environment.get_template(f"{template_name}.html")
    html = html_template.render(context, title=subject, language=language.value)
    # Quoted-printable keeps lines within SMTP's limit and does not need the 8BITMIME extension.
    message.set_content(text_template.render(context), cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message


def sanitize_header_text(text: str) -> str:
    """Return `text` as one line that no mail parser reads as an RFC 2047 encoded word."""
    return WHITESPACE_OR_CONTROL_PATTERN.sub(" ", text).strip().replace("=?", "= ?")
