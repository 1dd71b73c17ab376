"""Creates and migrates the development database, and loads the demo data if it has no user."""

import argparse
import sys
from shutil import rmtree

from redis import Redis, RedisError
from sqlalchemy import make_url, select
from sqlalchemy.exc import OperationalError

from asfound.models.user import User
from asfound.services import ServerServices
from dev.database import check_server_connection, create_database, drop_database
from dev.demo.load import load_demo_data
from dev.redis_keys import delete_redis_keys
from dev.services import create_dev_services
from dev.settings import DevSettings


def check_connections(settings: DevSettings) -> None:
    try:
        check_server_connection(settings.database_url)
        Redis.from_url(settings.redis_url).ping()
    except OperationalError as error:
        masked_url = make_url(settings.database_url)
        sys.exit(f"Cannot connect to {masked_url}: start MySQL or set DATABASE_URL. {error.orig}")
    except RedisError as error:
        sys.exit(f"Cannot connect to Redis: start it or set REDIS_URL. {error}")


def delete_all_data(settings: DevSettings) -> None:
    drop_database(settings.database_url)
    rmtree(settings.storage_directory, ignore_errors=True)
    rmtree(settings.mail_directory, ignore_errors=True)
    delete_redis_keys(settings)


def has_users(services: ServerServices) -> bool:
    with services.session_factory() as db_session:
        return db_session.scalar(select(User.id).limit(1)) is not None


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="delete all rows, files and mail")
    parser.add_argument("--demo-data", action=argparse.BooleanOptionalAction, default=True)
    arguments = parser.parse_args()

    settings = DevSettings()
    check_connections(settings)
    if arguments.reset:
        delete_all_data(settings)
    create_database(settings.database_url)
    services = create_dev_services(settings)
    if arguments.demo_data and not has_users(services):
        print("Loading the demo data; its logins are in dev/README.md", flush=True)
        try:
            load_demo_data(services)
        except BaseException:
            # After Ctrl-C, the next run would otherwise take the partial demo data as complete.
            delete_all_data(settings)
            raise


if __name__ == "__main__":
    main()
