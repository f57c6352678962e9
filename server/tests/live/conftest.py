import shutil
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from threading import Barrier

import httpx
import pytest
from django.conf import settings

from dev.services import delete_redis_keys
from dev.stack import run_dev_command, run_inbox, run_server
from tests.helpers import build_auth_headers


@pytest.fixture(scope="package")
def output_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("live")


@pytest.fixture(scope="package")
def shared_inbox():
    with run_inbox() as inbox:
        yield inbox


@pytest.fixture(scope="package")
def environment(database_url, shared_inbox, shared_model_server, output_directory):
    return {
        "DATABASE_URL": database_url,
        # Fewer connections than concurrent requests, so that a held connection fails the tests.
        "DATABASE_POOL_SIZE": "4",
        "EMAIL_URL": shared_inbox.url,
        "MEDIA_ROOT": str(output_directory / "media"),
        "PHOTO_QUOTA_MIB": "12",
        "ADVISOR_MODEL_URL": shared_model_server.url,
        "ADVISOR_MODEL_NAME": "test-model",
    }


@pytest.fixture(scope="package")
def base_url(environment, output_directory):
    with ExitStack() as stack:
        stack.callback(delete_redis_keys, settings.REDIS_KEY_PREFIX)
        stack.enter_context(
            run_dev_command(["worker"], environment, output_directory / "worker.log")
        )
        yield stack.enter_context(run_server(environment, output_directory / "server.log"))


@pytest.fixture
def inbox(shared_inbox):
    shared_inbox.messages.clear()
    return shared_inbox


@pytest.fixture
def media_directory(output_directory):
    directory = output_directory / "media"
    shutil.rmtree(directory, ignore_errors=True)
    return directory


@pytest.fixture
def anonymous_client(base_url):
    limits = httpx.Limits(max_connections=None, max_keepalive_connections=0)
    with httpx.Client(base_url=base_url, timeout=30, limits=limits, trust_env=False) as client:
        yield client


@pytest.fixture
def client(anonymous_client, account):
    anonymous_client.headers.update(build_auth_headers(account))
    return anonymous_client


@pytest.fixture
def send_simultaneously():
    """Return a function that calls `send_request` from `count` threads at the same moment."""

    def send(count, send_request):
        barrier = Barrier(count)

        def wait_and_send(_):
            barrier.wait()
            return send_request()

        with ThreadPoolExecutor(count) as executor:
            return list(executor.map(wait_and_send, range(count)))

    return send
