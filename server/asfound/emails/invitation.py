from dataclasses import dataclass
from email.message import EmailMessage

from asfound.emails.message import build_message
from asfound.limits import INVITATION_LIFETIME
from asfound.schemas import Language


@dataclass(frozen=True, kw_only=True)
class InvitationText:
    subject: str
    unnamed_workspace: str
    heading: str
    introduction: str
    steps: tuple[str, ...]
    footnote: str


INVITATION_TEXTS = {
    Language.EN: InvitationText(
        subject="{inviter_name} invites you to join {workspace_name} on Asfound",
        unnamed_workspace="the team",
        heading="Join {workspace_name}",
        introduction=(
            "{inviter_name} invites you to make condition reports with Asfound: photos, notes "
            "and the client’s signature on your phone, then the PDF by e-mail."
        ),
        steps=(
            "Open the Asfound app on your phone.",
            "Sign in with {recipient}.",
            "Accept the invitation.",
        ),
        footnote=(
            "This invitation expires in {day_count} days. "
            "If you were not expecting it, you can ignore this e-mail."
        ),
    ),
    Language.FR: InvitationText(
        subject="{inviter_name} vous invite à rejoindre {workspace_name} sur Asfound",
        unnamed_workspace="l’équipe",
        heading="Rejoignez {workspace_name}",
        introduction=(
            "{inviter_name} vous invite à réaliser vos états des lieux avec Asfound\u00a0: photos, "
            "observations et signature du client sur votre téléphone, puis le PDF par e-mail."
        ),
        steps=(
            "Ouvrez l’application Asfound sur votre téléphone.",
            "Connectez-vous avec {recipient}.",
            "Acceptez l’invitation.",
        ),
        footnote=(
            "Cette invitation expire dans {day_count} jours. "
            "Si vous ne l’attendiez pas, vous pouvez ignorer cet e-mail."
        ),
    ),
}


def build_invitation_message(
    *, recipient: str, workspace_name: str, inviter_name: str, language: Language
) -> EmailMessage:
    text = INVITATION_TEXTS[language]
    values = {
        "recipient": recipient,
        "workspace_name": workspace_name or text.unnamed_workspace,
        "inviter_name": inviter_name,
        "day_count": INVITATION_LIFETIME.days,
    }
    return build_message(
        "invitation",
        recipient=recipient,
        subject=text.subject.format_map(values),
        language=language,
        heading=text.heading.format_map(values),
        introduction=text.introduction.format_map(values),
        steps=[step.format_map(values) for step in text.steps],
        footnote=text.footnote.format_map(values),
    )
