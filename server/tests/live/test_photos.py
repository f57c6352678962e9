from uuid import uuid4

import pytest
from django.conf import settings

from dev.stack import wait_until
from tests.helpers import (
    PHOTO_PATH,
    count_outcomes,
    create_image,
    get_error,
    list_files,
    open_raw_request,
)

JPEG_HEADERS = {"Content-Type": "image/jpeg"}
JPEG = create_image()


def upload(client, content, path=PHOTO_PATH):
    return client.put(path, content=content, headers=JPEG_HEADERS)


def pad_jpeg(byte_count):
    return JPEG.ljust(byte_count, b"\0")


def test_photo_at_the_size_limit_round_trips(client):
    content = pad_jpeg(settings.PHOTO_MAX_BYTES)

    upload(client, content)

    assert client.get(PHOTO_PATH).content == content


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_photo_leaves_no_file(client, media_directory, is_chunked):
    content = pad_jpeg(settings.PHOTO_MAX_BYTES + 1)

    response = upload(client, iter([content]) if is_chunked else content)

    assert get_error(response) == (413, "payload_too_large")
    assert list_files(media_directory) == []


def test_chunked_photo_is_accepted(client):
    upload(client, iter([JPEG[:100], JPEG[100:]]))

    assert client.get(PHOTO_PATH).content == JPEG


def test_oversized_photo_is_refused_before_its_body_is_sent(client):
    headers = JPEG_HEADERS | {"Content-Length": 2**30}

    with open_raw_request(client, "PUT", PHOTO_PATH, headers) as connection:
        assert connection.getresponse().status == 413


def test_disconnect_during_an_upload_leaves_no_file(client, media_directory):
    headers = JPEG_HEADERS | {"Content-Length": len(JPEG) + 1}

    with open_raw_request(client, "PUT", PHOTO_PATH, headers) as connection:
        connection.send(JPEG)

    assert get_error(client.get(PHOTO_PATH)) == (404, "not_found")
    assert list_files(media_directory) == []


def test_simultaneous_uploads_of_one_photo_leave_one_file(
    client, media_directory, send_simultaneously
):
    responses = send_simultaneously(20, lambda: upload(client, JPEG))

    assert count_outcomes(responses) == {200: 20}
    assert wait_until(lambda: len(list_files(media_directory)) == 1)
    assert client.get(PHOTO_PATH).content == JPEG


def test_simultaneous_uploads_respect_the_quota(client, media_directory, send_simultaneously):
    content = pad_jpeg(settings.MEBIBYTE)

    responses = send_simultaneously(20, lambda: upload(client, content, f"/photos/{uuid4()}"))

    assert count_outcomes(responses) == {200: 12, "photo_quota_exceeded": 8}
    assert len(list_files(media_directory)) == 12


def test_worker_removes_the_files_of_a_deleted_account(client, media_directory):
    assert upload(client, JPEG).status_code == 200

    client.delete("/account")

    assert wait_until(lambda: list_files(media_directory) == [])
