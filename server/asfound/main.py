"""Release entry of the API: `uvicorn asfound.main:app`."""

from asfound.api import create_app
from asfound.logs import configure_logging
from asfound.release import ReleaseSettings, create_release_services

configure_logging()
app = create_app(create_release_services(ReleaseSettings()))
