import pytest
from django.core import mail

from crumbnote.core.models import UsageCounter
from crumbnote.core.tasks import delete_expired_counters
from crumbnote.restore.models import RestoreCode
from crumbnote.restore.tasks import delete_expired_codes, send_restore_code
from dev.stack import extract_code
from tests.helpers import get_error, get_wrong_code

EMAIL = "baker@example.com"
UNKNOWN_EMAIL = "unknown@example.com"

pytestmark = pytest.mark.usefixtures("account", "advance_time")


@pytest.fixture
def request_code(anonymous_client):
    def post(email=EMAIL, **request_options):
        return anonymous_client.post("/restore/request", {"email": email}, **request_options)

    return post


@pytest.fixture
def confirm_code(anonymous_client):
    def post(code, email=EMAIL):
        return anonymous_client.post("/restore/confirm", {"email": email, "code": code})

    return post


@pytest.fixture
def code(request_code, account, advance_time):
    request_code()
    return extract_code(mail.outbox[-1].body)


def test_mailed_code_opens_the_account(confirm_code, code, account):
    assert confirm_code(code).json()["entitlement"]["customerId"] == str(account.id)


def test_address_ignores_case_and_outer_spaces(request_code, confirm_code):
    request_code(" BAKER@example.com")

    response = confirm_code(extract_code(mail.outbox[0].body), "Baker@Example.com ")

    assert response.status_code == 200


@pytest.mark.parametrize("template", ["{} {}", "{}-{}", " {}{}\n"])
def test_code_ignores_spaces_and_hyphens(confirm_code, code, template):
    assert confirm_code(template.format(code[:3], code[3:])).status_code == 200


def test_code_accepts_full_width_digits(confirm_code, code):
    assert confirm_code("".join(chr(0xFF10 + int(digit)) for digit in code)).status_code == 200


@pytest.mark.parametrize("malformed_code", ["12345", "1234567", "abcdef", ""])
@pytest.mark.usefixtures("code")
def test_malformed_code_uses_no_attempt(confirm_code, malformed_code):
    assert get_error(confirm_code(malformed_code)) == (400, "invalid_request")
    assert RestoreCode.objects.get().attempt_count == 0


def test_code_is_stored_hashed(code):
    code_hash = RestoreCode.objects.get().code_hash

    assert len(code_hash) == 64
    assert code_hash != code


def test_code_works_once(confirm_code, code):
    confirm_code(code)

    assert get_error(confirm_code(code)) == (400, "code_expired")


def test_code_is_valid_just_before_ten_minutes(confirm_code, code, advance_time):
    advance_time(minutes=9, seconds=59)

    assert confirm_code(code).status_code == 200


def test_code_expires_after_ten_minutes(confirm_code, code, advance_time):
    advance_time(minutes=10)

    assert get_error(confirm_code(code)) == (400, "code_expired")


def test_fifth_attempt_can_succeed(confirm_code, code):
    for _ in range(4):
        confirm_code(get_wrong_code(code))

    assert confirm_code(code).status_code == 200


def test_correct_code_fails_after_five_wrong_attempts(confirm_code, code):
    for _ in range(5):
        confirm_code(get_wrong_code(code))

    assert get_error(confirm_code(code)) == (400, "too_many_attempts")


def test_new_request_replaces_the_code(request_code, confirm_code, code, monkeypatch):
    new_code = get_wrong_code(code)
    monkeypatch.setattr("crumbnote.restore.tasks.get_random_string", lambda *args: new_code)

    request_code()

    assert get_error(confirm_code(code)) == (400, "wrong_code")
    assert confirm_code(new_code).status_code == 200


def test_new_request_resets_the_attempts(request_code, confirm_code, code):
    for _ in range(5):
        confirm_code(get_wrong_code(code))

    request_code()

    assert confirm_code(extract_code(mail.outbox[-1].body)).status_code == 200


def test_code_does_not_open_another_address(confirm_code, code, other_account):
    RestoreCode.objects.update(email=other_account.email)

    assert get_error(confirm_code(code, other_account.email)) == (400, "wrong_code")


def test_code_of_a_deleted_account_opens_nothing(confirm_code, code, client):
    client.delete("/account")

    assert get_error(confirm_code(code)) == (400, "wrong_code")


@pytest.mark.usefixtures("code")
def test_duplicate_task_sends_no_second_mail():
    send_restore_code(RestoreCode.objects.get().pk)

    assert len(mail.outbox) == 1


def test_unknown_address_gets_no_mail(request_code):
    request_code(UNKNOWN_EMAIL)

    assert mail.outbox == []


def test_known_and_unknown_addresses_get_the_same_responses(
    request_code, confirm_code, monkeypatch
):
    monkeypatch.setattr("crumbnote.restore.tasks.get_random_string", lambda *args: "111111")

    def record_responses(email):
        responses = [confirm_code("222222", email), request_code(email)]
        responses += [confirm_code("222222", email) for _ in range(6)]
        responses += [request_code(email) for _ in range(5)]
        return [(response.status_code, response.content) for response in responses]

    assert record_responses(EMAIL) == record_responses(UNKNOWN_EMAIL)


def test_address_gets_five_requests_an_hour(request_code, advance_time):
    advance_time(minutes=15)
    statuses = [request_code(REMOTE_ADDR=f"192.0.2.{index}").status_code for index in range(5)]

    response = request_code()

    assert statuses == [204] * 5
    assert get_error(response) == (429, "rate_limited")
    assert response.json()["retryAfterSeconds"] == int(response["Retry-After"]) == 45 * 60


def test_address_gets_ten_requests_a_day(request_code, advance_time):
    statuses = []
    for _ in range(11):
        statuses.append(request_code().status_code)
        advance_time(hours=1)

    assert statuses == [204] * 10 + [429]


@pytest.mark.parametrize("address_template", ["192.0.2.1", "2001:db8::{index}", "::ffff:192.0.2.1"])
def test_client_gets_twenty_requests_an_hour(request_code, address_template):
    statuses = [
        request_code(
            f"baker{index}@example.com",
            REMOTE_ADDR=address_template.format(index=index),
            HTTP_X_FORWARDED_FOR=f"198.51.100.{index}",
        ).status_code
        for index in range(21)
    ]

    assert statuses == [204] * 20 + [429]


def test_client_gets_a_hundred_confirmations_an_hour(confirm_code):
    statuses = [confirm_code("123456").status_code for _ in range(101)]

    assert statuses == [400] * 100 + [429]


def test_cleanup_deletes_only_expired_codes(request_code, advance_time):
    request_code(UNKNOWN_EMAIL)
    advance_time(minutes=10)
    request_code()

    delete_expired_codes()

    assert [code.email for code in RestoreCode.objects.all()] == [EMAIL]


def test_cleanup_deletes_only_expired_counters(request_code, advance_time):
    request_code()
    advance_time(hours=1)

    delete_expired_counters()

    assert UsageCounter.objects.get().expires_at.isoformat() == "2030-05-02T00:00:00+00:00"
