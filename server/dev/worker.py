"""Development entry of the two workers. The mail worker also runs the periodic tasks."""

import argparse
import logging

from celery.signals import worker_ready

from asfound.celery_app import create_celery_app
from asfound.integrations.task_queue import QueueName
from asfound.logs import configure_logging
from dev.services import create_dev_services
from dev.settings import DevSettings

logger = logging.getLogger("dev.worker")

# Neither pool forks: Pango is not fork-safe on macOS.
CELERY_ARGUMENTS = {
    "mail": [
        f"--queues={QueueName.MAIL},{QueueName.MAINTENANCE}",
        "--pool=threads",
        "--concurrency=8",
        "--beat",
        "--scheduler=celery.beat:Scheduler",
    ],
    "reports": [f"--queues={QueueName.REPORTS}", "--pool=solo"],
}


@worker_ready.connect
def log_readiness(**signal_arguments: object) -> None:
    logger.info("worker is ready")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("name", choices=CELERY_ARGUMENTS)
    worker_name = parser.parse_args().name

    configure_logging()
    settings = DevSettings()
    create_celery_app(create_dev_services(settings), settings).worker_main(
        [
            "--quiet",
            "worker",
            f"--hostname={worker_name}@%h",
            "--loglevel=INFO",
            "--without-gossip",
            "--without-mingle",
            *CELERY_ARGUMENTS[worker_name],
        ]
    )


if __name__ == "__main__":
    main()
