import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings
from django.core.management import CommandError, call_command

from crumbnote.celery import app
from dev.services import connect_to_database, drop_database, replace_database_name
from dev.settings import SERVER_DIRECTORY
from dev.stack import find_free_port

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": os.environ["DATABASE_URL"],
    "REDIS_URL": os.environ["REDIS_URL"],
    "EMAIL_URL": "smtp+tls://mailer:password@127.0.0.1:587",
    "EMAIL_FROM": "restore@example.com",
    "MEDIA_ROOT": "/srv/crumbnote/media",
}


def run_python(*arguments, environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )


def evaluate_in_production(expression, **variables):
    script = (
        "import sys, crumbnote.asgi, crumbnote.urls\n"
        "from django.conf import settings\n"
        "from django.core.files.storage import storages\n"
        f"print({expression})"
    )
    result = run_python("-c", script, environment=PRODUCTION_ENVIRONMENT | variables)
    assert result.returncode == 0, result.stderr
    return result.stdout.strip()


def test_production_passes_the_deployment_check():
    result = run_python(
        "manage.py", "check", "--deploy", "--fail-level=WARNING", environment=PRODUCTION_ENVIRONMENT
    )

    assert result.returncode == 0, result.stderr


def test_production_has_no_default_secret_key():
    environment = PRODUCTION_ENVIRONMENT.copy()
    del environment["SECRET_KEY"]

    result = run_python("manage.py", "check", environment=environment)

    assert result.returncode != 0
    assert "Set the SECRET_KEY environment variable" in result.stderr


def test_production_loads_no_development_module():
    assert evaluate_in_production("{'dev', 'corsheaders'} & set(sys.modules)") == "set()"


def test_production_has_no_default_verifier_or_model():
    expression = "[settings.RECEIPT_VERIFIER, settings.ADVISOR_MODEL_CLASS]"

    assert evaluate_in_production(expression) == "['', '']"


def test_photo_bucket_selects_the_object_store():
    assert evaluate_in_production("storages['default'].bucket_name", PHOTO_BUCKET="b1") == "b1"


def test_scheduled_tasks_are_registered():
    app.loader.import_default_modules()

    assert {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()} <= set(app.tasks)


def test_migrations_match_the_models(capsys):
    call_command("makemigrations", check=True, dry_run=True)

    assert "No changes detected" in capsys.readouterr().out


def test_openapi_check_detects_a_stale_file(monkeypatch, tmp_path):
    schema_path = tmp_path / "openapi.yaml"
    monkeypatch.setattr("dev.management.commands.openapi.SCHEMA_PATH", schema_path)
    call_command("openapi")
    call_command("openapi", check=True)

    schema_path.write_text(schema_path.read_text().replace("isPro", "hasPro"))

    with pytest.raises(CommandError, match="stale"):
        call_command("openapi", check=True)


@pytest.mark.parametrize(
    ("variable", "scheme"), [("DATABASE_URL", "postgres"), ("REDIS_URL", "redis")]
)
def test_prepare_names_the_failed_address_without_its_password(variable, scheme, database_url):
    address = f"127.0.0.1:{find_free_port()}/0"
    overrides = {"DATABASE_URL": database_url, variable: f"{scheme}://baker:s3cret@{address}"}

    result = run_python("-m", "dev", "prepare", environment=os.environ | overrides)

    assert result.returncode == 1
    assert f"{variable} ({scheme}://{address}) failed" in result.stderr
    assert "s3cret" not in result.stdout + result.stderr


@pytest.fixture
def missing_database_name():
    name = f"crumbnote_test_{secrets.token_hex(4)}"
    yield name
    drop_database(name)


def test_prepare_creates_and_migrates_a_missing_database(missing_database_name, database_url):
    url = replace_database_name(database_url, missing_database_name)

    run_python("-m", "dev", "prepare", environment=os.environ | {"DATABASE_URL": url})

    with connect_to_database(missing_database_name) as database:
        assert database.execute("SELECT count(*) FROM accounts_account").fetchone() == (0,)
