import os
from datetime import UTC, datetime, timedelta

import pytest
from django.db import connection
from django.utils import timezone
from rest_framework.test import APIClient

from dev.services import replace_database_name
from tests.helpers import build_auth_headers, create_account
from tests.model_server import run_model_server


@pytest.fixture(autouse=True)
def enable_database(transactional_db):
    """Commit for real, so that on_commit hooks run and other processes see the rows."""


@pytest.fixture(scope="session")
def database_url(django_db_setup):
    """The test database's URL, for subprocesses."""
    return replace_database_name(os.environ["DATABASE_URL"], connection.settings_dict["NAME"])


@pytest.fixture(autouse=True)
def media_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def advance_time(monkeypatch):
    """Freeze timezone.now() at noon UTC and return a function that moves it forward."""
    current_time = datetime(2030, 5, 1, 12, tzinfo=UTC)
    monkeypatch.setattr(timezone, "now", lambda: current_time)

    def advance(**duration):
        nonlocal current_time
        current_time += timedelta(**duration)

    return advance


@pytest.fixture
def account():
    return create_account("baker")


@pytest.fixture
def other_account():
    return create_account("other")


def build_client(headers=None):
    client = APIClient(headers=headers)
    client.default_format = "json"
    return client


@pytest.fixture
def anonymous_client():
    return build_client()


@pytest.fixture
def client(account):
    return build_client(build_auth_headers(account))


@pytest.fixture
def other_client(other_account):
    return build_client(build_auth_headers(other_account))


@pytest.fixture(scope="session")
def shared_model_server():
    with run_model_server() as server:
        yield server


@pytest.fixture
def model_server(shared_model_server, settings):
    settings.ADVISOR_MODEL_CLASS = "crumbnote.advisor.chat.ChatCompletionsModel"
    settings.ADVISOR_MODEL_URL = shared_model_server.url
    settings.ADVISOR_MODEL_NAME = "test-model"
    shared_model_server.reset()
    yield shared_model_server
    shared_model_server.reset()
