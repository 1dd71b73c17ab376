"""Slow hashes for the secrets that can be guessed: passwords and sign-in codes."""

from unicodedata import normalize

from passlib.context import CryptContext

crypt_context = CryptContext(
    # Plain bcrypt ignores every byte past the 72nd.
    schemes=["bcrypt_sha256"],
    # A quarter of a password's cost: a sign-in hashes its code twice, and a code expires.
    code__bcrypt_sha256__rounds=10,
)


def hash_secret(password: str) -> str:
    return crypt_context.hash(_normalize_secret(password))


def hash_code(code: str) -> str:
    return crypt_context.hash(code, category="code")


def verify_secret(secret: str, secret_hash: str | None) -> bool:
    """Takes as long when `secret_hash` is None, so that timing reveals no account."""
    return crypt_context.verify(_normalize_secret(secret), secret_hash)


def _normalize_secret(secret: str) -> str:
    # Keyboards differ in whether they send "é" as one code point or two.
    return normalize("NFKC", secret)
