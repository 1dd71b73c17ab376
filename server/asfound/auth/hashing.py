"""Slow hashes for the secrets that can be guessed: passwords and sign-in codes."""

from unicodedata import normalize

from passlib.context import CryptContext

# Plain bcrypt ignores every byte past the 72nd.
crypt_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_secret(secret: str) -> str:
    return crypt_context.hash(_normalize_secret(secret))


def verify_secret(secret: str, secret_hash: str | None) -> bool:
    """Takes as long when `secret_hash` is None, so that timing reveals no account."""
    return crypt_context.verify(_normalize_secret(secret), secret_hash)


def _normalize_secret(secret: str) -> str:
    # Keyboards differ in whether they send "é" as one code point or two.
    return normalize("NFKC", secret)
