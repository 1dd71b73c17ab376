from email import message_from_bytes, policy


def reparse_message(message):
    """Return `message` as a recipient's mail client parses it."""
    return message_from_bytes(message.as_bytes(), policy=policy.default)


def get_text(message):
    return message.get_body(("plain",)).get_content()


def get_html(message):
    return message.get_body(("html",)).get_content()
