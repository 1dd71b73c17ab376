from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class StoreSettings(BaseSettings):
    """Credentials of both stores' server APIs, read from the environment."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    app_store_bundle_id: str
    app_store_issuer_id: str
    app_store_key_id: str
    app_store_private_key: SecretStr
    app_store_api_url: str = "https://api.storekit.apple.com"
    app_store_sandbox_api_url: str = "https://api.storekit-sandbox.apple.com"

    play_store_package_name: str
    play_store_client_email: str
    play_store_private_key: SecretStr
    play_store_api_url: str = "https://androidpublisher.googleapis.com"
    play_store_token_url: str = "https://oauth2.googleapis.com/token"

    # Sandbox and license-tester purchases cost nothing, so they unlock nothing by default.
    accept_test_purchases: bool = False
