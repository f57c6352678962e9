import json
from concurrent.futures import ThreadPoolExecutor

from crumbnote.core.models import UsageCounter
from dev.stack import wait_until
from tests.helpers import QUESTION, count_outcomes, open_raw_request


def test_hundred_simultaneous_questions_give_thirty_answers(
    client, model_server, send_simultaneously
):
    responses = send_simultaneously(100, lambda: client.post("/advisor", json=QUESTION))

    assert count_outcomes(responses) == {200: 30, "daily_limit_reached": 70}
    assert len(model_server.requests) == 30


def test_twenty_slow_questions_do_not_block_other_requests(client, model_server):
    model_server.may_respond.clear()
    with ThreadPoolExecutor(20) as executor:
        questions = [executor.submit(client.post, "/advisor", json=QUESTION) for _ in range(20)]
        wait_until(lambda: len(model_server.requests) == 20)

        assert client.get("/entitlement").status_code == 200
        assert not any(question.done() for question in questions)

        model_server.may_respond.set()
    assert count_outcomes(question.result() for question in questions) == {200: 20}


def test_abandoned_questions_use_no_quota_or_connection(client, model_server):
    model_server.may_respond.clear()
    body = json.dumps(QUESTION).encode()
    headers = {"Content-Type": "application/json", "Content-Length": len(body)}

    for _ in range(6):
        model_server.requests.clear()
        with open_raw_request(client, "POST", "/advisor", headers) as connection:
            connection.send(body)
            wait_until(lambda: model_server.requests)

    assert wait_until(lambda: UsageCounter.objects.get().count == 0, timeout_seconds=10)
    assert client.get("/entitlement").status_code == 200


def test_oversized_question_is_refused(client):
    response = client.post("/advisor", json={"question": "a" * 1024 * 1024})

    assert count_outcomes([response]) == {"payload_too_large": 1}
