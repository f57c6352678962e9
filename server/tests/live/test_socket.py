import json
from contextlib import ExitStack

import pytest
from django.core.management import call_command
from websockets.exceptions import ConnectionClosed, InvalidStatus
from websockets.sync.client import connect

from crumbnote.accounts.authentication import issue_tokens


@pytest.fixture
def open_socket(base_url):
    with ExitStack() as stack:

        def open_path(path="/ws/entitlement"):
            return stack.enter_context(connect(base_url.replace("http", "ws") + path, proxy=None))

        yield open_path


@pytest.fixture
def subscribe(open_socket):
    """Return a function that opens an authenticated socket and reads its first message."""

    def open_authenticated(account):
        socket = open_socket()
        send_token(socket, issue_tokens(account)["accessToken"])
        receive_message(socket)
        return socket

    return open_authenticated


def send_token(socket, token):
    socket.send(json.dumps({"type": "authenticate", "accessToken": token}))


def receive_message(socket):
    return json.loads(socket.recv(timeout=10))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        socket.recv(timeout=20)
    return closure.value.rcvd.code


def test_authentication_is_answered_with_the_entitlement(open_socket, account, client):
    socket = open_socket()

    send_token(socket, issue_tokens(account)["accessToken"])

    expected = {"type": "entitlement", "entitlement": client.get("/entitlement").json()}
    assert receive_message(socket) == expected


def test_revoke_pro_reaches_every_open_socket(subscribe, account):
    sockets = [subscribe(account), subscribe(account)]

    call_command("revoke_pro", account.email)

    assert [receive_message(socket)["entitlement"]["isPro"] for socket in sockets] == [False] * 2


def test_purchase_reaches_an_open_socket(subscribe, account, client):
    socket = subscribe(account)

    client.post("/purchases", json={"receipt": "dev-receipt:p2"})

    assert receive_message(socket)["entitlement"]["paymentId"] == "p2"


def test_socket_gets_no_message_about_another_account(subscribe, account, other_account):
    socket = subscribe(account)

    call_command("grant_pro", other_account.email)
    call_command("revoke_pro", account.email)

    entitlement = receive_message(socket)["entitlement"]
    assert (entitlement["email"], entitlement["isPro"]) == (account.email, False)


def test_second_token_does_not_switch_the_account(subscribe, account, other_account):
    socket = subscribe(account)

    send_token(socket, issue_tokens(other_account)["accessToken"])
    call_command("revoke_pro", account.email)

    assert receive_message(socket)["entitlement"]["email"] == account.email


def test_account_deletion_closes_the_socket(subscribe, account, client):
    socket = subscribe(account)

    client.delete("/account")

    assert receive_close_code(socket) == 4410


def test_token_of_a_deleted_account_closes_the_socket(open_socket, account, client):
    client.delete("/account")
    socket = open_socket()

    send_token(socket, issue_tokens(account)["accessToken"])

    assert receive_close_code(socket) == 4410


@pytest.mark.parametrize("token", ["", "invalid"])
def test_invalid_token_closes_the_socket(open_socket, token):
    socket = open_socket()

    send_token(socket, token)

    assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("message", ["text", "[]", '{"type": "authenticate"}', b"binary"])
def test_malformed_message_closes_the_socket(open_socket, message):
    socket = open_socket()

    socket.send(message)

    assert receive_close_code(socket) == 4400


def test_unauthenticated_socket_times_out(open_socket):
    assert receive_close_code(open_socket()) == 4408


def test_unknown_path_is_refused(open_socket):
    with pytest.raises(InvalidStatus, match="403"):
        open_socket("/ws/unknown")
