import re
import subprocess
import sys
from pathlib import Path

import pytest

from asfound.release import ReleaseSettings

SERVER_DIRECTORY = Path(__file__).parents[2]


def run_python(source, **environment):
    command = [sys.executable, "-c", source]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )


@pytest.mark.parametrize("module_name", ["asfound.main", "asfound.worker"])
def test_entry_exits_and_names_every_missing_or_empty_setting(module_name):
    fields = ReleaseSettings.model_fields

    result = run_python(f"import {module_name}", DATABASE_URL="")

    assert result.returncode == 1
    reported_names = set(re.findall(r"^(\w+)\n +Field required", result.stderr, re.MULTILINE))
    assert reported_names == {name for name, field in fields.items() if field.is_required()}


def test_settings_error_prints_no_secret():
    result = run_python("import asfound.main", SMTP_PASSWORD="s3cret")

    assert "Field required" in result.stderr
    assert "s3cret" not in result.stderr


def test_api_imports_neither_weasyprint_nor_a_stand_in():
    result = run_python("import sys, asfound.api, asfound.release; print(*sys.modules)")

    assert {"asfound.api", "weasyprint", "dev"} & set(result.stdout.split()) == {"asfound.api"}


def test_deployment_guide_lists_every_setting():
    guide = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()

    assert [name for name in ReleaseSettings.model_fields if f"`{name.upper()}`" not in guide] == []
