"""Writes openapi.json, from which the app's API types are generated."""

import argparse
import json
import sys
from pathlib import Path

from asfound.api import create_base_app

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true", help="exit with 1 if the file is stale")
    arguments = parser.parse_args()

    document = json.dumps(create_base_app().openapi(), indent=2) + "\n"
    if not arguments.check:
        OUTPUT_PATH.write_text(document)
    elif OUTPUT_PATH.read_text() != document:
        sys.exit(f"{OUTPUT_PATH.name} is stale: run `npm run generate:api`")


if __name__ == "__main__":
    main()
