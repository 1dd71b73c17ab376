from dataclasses import dataclass
from email.message import EmailMessage

from asfound.emails.message import build_message
from asfound.limits import SIGN_IN_CODE_LIFETIME
from asfound.schemas import Language


@dataclass(frozen=True, kw_only=True)
class SignInCodeText:
    subject: str
    heading: str
    instruction: str
    validity: str
    footnote: str


SIGN_IN_CODE_TEXTS = {
    Language.EN: SignInCodeText(
        subject="{code} is your Asfound sign-in code",
        heading="Your sign-in code",
        instruction="Enter this code in the Asfound app to sign in.",
        validity="It works once and expires in {minute_count} minutes. Never share it.",
        footnote="If you did not ask for this code, you can ignore this e-mail.",
    ),
    Language.FR: SignInCodeText(
        subject="{code} est votre code de connexion Asfound",
        heading="Votre code de connexion",
        instruction="Saisissez ce code dans l’application Asfound pour vous connecter.",
        validity="À usage unique, il expire dans {minute_count} minutes. Ne le communiquez pas.",
        footnote="Si vous n’avez pas demandé ce code, vous pouvez ignorer cet e-mail.",
    ),
}


def build_sign_in_code_message(*, recipient: str, code: str, language: Language) -> EmailMessage:
    text = SIGN_IN_CODE_TEXTS[language]
    return build_message(
        "sign_in_code",
        recipient=recipient,
        subject=text.subject.format(code=code),
        language=language,
        text=text,
        code=code,
        validity=text.validity.format(minute_count=SIGN_IN_CODE_LIFETIME.seconds // 60),
    )
