from collections.abc import Iterator


class EmptyBounceMailbox:
    """A stand-in for the IMAP mailbox. RecordingMailer bounces at once, never later."""

    def read_new_messages(self) -> Iterator[bytes]:
        return iter(())
