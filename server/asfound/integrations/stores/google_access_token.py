"""OAuth 2.0 access tokens of a Google service account, through the JWT bearer grant."""

from datetime import UTC, datetime, timedelta

import httpx
import jwt

from asfound.clock import get_current_time
from asfound.integrations.stores.http import StorePayload, parse_response, send_store_request
from asfound.integrations.stores.settings import StoreSettings

ANDROID_PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
JWT_BEARER_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=5)
EXPIRY_MARGIN = timedelta(minutes=1)


class TokenResponse(StorePayload, alias_generator=None):
    access_token: str
    expires_in: int


class GoogleAccessTokenProvider:
    def __init__(self, settings: StoreSettings, http_client: httpx.Client) -> None:
        self._settings = settings
        self._http_client = http_client
        self._access_token = ""
        self._expires_at = datetime.min.replace(tzinfo=UTC)

    def get_access_token(self) -> str:
        now = get_current_time()
        if now + EXPIRY_MARGIN >= self._expires_at:
            token_response = self._request_token(issued_at=now)
            self._access_token = token_response.access_token
            self._expires_at = now + timedelta(seconds=token_response.expires_in)
        return self._access_token

    def _request_token(self, *, issued_at: datetime) -> TokenResponse:
        token_url = self._settings.play_store_token_url
        claims = {
            "iss": self._settings.play_store_client_email,
            "scope": ANDROID_PUBLISHER_SCOPE,
            "aud": token_url,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME,
        }
        signing_key = jwt.Key.load(
            self._settings.play_store_private_key.get_secret_value(), "RS256"
        )
        form_fields = {
            "grant_type": JWT_BEARER_GRANT_TYPE,
            "assertion": jwt.encode(claims, signing_key),
        }
        request = self._http_client.build_request("POST", token_url, data=form_fields)
        return parse_response(send_store_request(self._http_client, request), TokenResponse)
