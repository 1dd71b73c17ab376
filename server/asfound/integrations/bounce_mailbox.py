import ssl
from collections.abc import Iterator
from imaplib import IMAP4, IMAP4_SSL
from typing import Protocol
from urllib.parse import unquote, urlsplit

IMAP_TIMEOUT_SECONDS = 30


class BounceMailbox(Protocol):
    def read_new_messages(self) -> Iterator[bytes]:
        """Yield raw messages. One counts as read only once the caller asks for the next."""


class ImapBounceMailbox:
    """Reads `imaps://user:password@host[:port][/mailbox]`. `imap://` connects without TLS."""

    def __init__(self, url: str) -> None:
        self._url = urlsplit(url)
        if self._url.scheme not in ("imap", "imaps") or not self._url.hostname:
            raise ValueError("BOUNCE_IMAP_URL must be imaps://user:password@host[:port][/mailbox]")
        self._host = self._url.hostname

    def read_new_messages(self) -> Iterator[bytes]:
        mailbox_name = unquote(self._url.path.lstrip("/")) or "INBOX"
        with self._open_connection() as connection:
            connection.login(unquote(self._url.username or ""), unquote(self._url.password or ""))
            connection.select(f'"{mailbox_name}"')
            _, search_results = connection.uid("SEARCH", "UNSEEN")
            for uid in search_results[0].decode().split():
                # PEEK leaves the message unseen until the caller has processed it.
                _, response_parts = connection.uid("FETCH", uid, "(BODY.PEEK[])")
                yield from (part[1] for part in response_parts if isinstance(part, tuple))
                connection.uid("STORE", uid, "+FLAGS.SILENT", r"(\Seen)")

    def _open_connection(self) -> IMAP4:
        if self._url.scheme == "imap":
            return IMAP4(self._host, self._url.port or 143, timeout=IMAP_TIMEOUT_SECONDS)
        return IMAP4_SSL(
            self._host,
            self._url.port or 993,
            # imaplib's default context does not verify the certificate.
            ssl_context=ssl.create_default_context(),
            timeout=IMAP_TIMEOUT_SECONDS,
        )
