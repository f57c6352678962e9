"""The server, a worker and an SMTP inbox on free loopback ports, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from email import message_from_bytes
from email.message import Message
from pathlib import Path
from typing import Any, TypeVar

import httpx
from aiosmtpd.controller import Controller

from dev.settings import SERVER_DIRECTORY

T = TypeVar("T")


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(get_result: Callable[[], T], timeout_seconds: float = 30) -> T:
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} stayed falsy for {timeout_seconds} s.")
        time.sleep(0.05)
    return result


def start_dev_command(
    arguments: list[str], environment: dict[str, str], log_path: Path
) -> subprocess.Popen[bytes]:
    with log_path.open("ab") as log_file:
        return subprocess.Popen(
            [sys.executable, "-m", "dev", *arguments],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment | {"PYTHONUNBUFFERED": "1"},
            stdout=log_file,
            stderr=log_file,
        )


@contextmanager
def run_dev_command(
    arguments: list[str], environment: dict[str, str], log_path: Path
) -> Iterator[None]:
    with start_dev_command(arguments, environment, log_path) as process:
        try:
            yield
        finally:
            process.terminate()


def is_responding(url: str) -> bool:
    try:
        httpx.get(url, timeout=10, trust_env=False)
    except httpx.TransportError:
        return False
    return True


@contextmanager
def run_server(environment: dict[str, str], log_path: Path) -> Iterator[str]:
    """Yield the base URL of a running ASGI server."""
    port = find_free_port()
    base_url = f"http://127.0.0.1:{port}"
    with run_dev_command(["serve", "--host=127.0.0.1", f"--port={port}"], environment, log_path):
        wait_until(lambda: is_responding(base_url))
        yield base_url


class Inbox:
    """An aiosmtpd handler that keeps messages, after refusing the next `failure_count` ones."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self.url = f"smtp://127.0.0.1:{self.port}"
        self.messages: list[Message] = []
        self.failure_count = 0

    async def handle_DATA(self, server: Any, session: Any, envelope: Any) -> str:  # noqa: N802
        if self.failure_count:
            self.failure_count -= 1
            return "451 Temporary failure"
        self.messages.append(message_from_bytes(envelope.content))
        return "250 OK"

    def wait_for_code(self, recipient: str) -> str:
        messages = wait_until(lambda: [m for m in self.messages if m["To"] == recipient])
        return extract_code(str(messages[-1].get_payload()))


def extract_code(mail_body: str) -> str:
    return next(word for word in mail_body.split() if len(word) == 6 and word.isdigit())


@contextmanager
def run_inbox() -> Iterator[Inbox]:
    inbox = Inbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=inbox.port)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
