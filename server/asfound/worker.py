"""Release entry of the workers and the scheduler: `celery --app asfound.worker`."""

from asfound.celery_app import create_celery_app
from asfound.logs import configure_logging
from asfound.release import ReleaseSettings, create_release_services

configure_logging()
settings = ReleaseSettings()
app = create_celery_app(create_release_services(settings), settings)
