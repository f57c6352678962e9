import struct

import pytest
from django.core.files.storage import FileSystemStorage
from kombu.exceptions import OperationalError

from crumbnote.accounts.services import set_pro
from crumbnote.photos.models import Photo
from crumbnote.photos.tasks import purge_detached_photos
from tests.helpers import OTHER_PHOTO_PATH, PHOTO_PATH, create_image, get_error, list_files

JPEG = create_image(seed=1)
OTHER_JPEG = create_image(seed=2)
PROGRESSIVE_JPEG = create_image(progressive=True)


def upload(client, content=JPEG, path=PHOTO_PATH, content_type="image/jpeg"):
    return client.put(path, content, content_type=content_type)


def replace_dimensions(jpeg, width, height):
    offset = jpeg.index(b"\xff\xc0") + 5
    return jpeg[:offset] + struct.pack(">HH", height, width) + jpeg[offset + 4 :]


@pytest.mark.parametrize("content", [JPEG, PROGRESSIVE_JPEG], ids=["baseline", "progressive"])
def test_photo_is_downloaded_by_its_handle(client, content):
    handle = upload(client, content).json()["handle"]

    response = client.get(f"/photos/{handle}", headers={"Accept": "image/jpeg"})

    assert (response["Content-Type"], response.content) == ("image/jpeg", content)


def test_photo_id_ignores_case(client):
    upload(client, path=PHOTO_PATH.upper().replace("PHOTOS", "photos"))

    assert client.get(PHOTO_PATH).content == JPEG


def test_repeated_upload_keeps_one_file_and_handle(client, media_directory):
    assert upload(client).json() == upload(client).json()
    assert len(list_files(media_directory)) == 1


def test_upload_replaces_the_photo(client):
    assert upload(client).status_code == 200
    upload(client, OTHER_JPEG)

    assert client.get(PHOTO_PATH).content == OTHER_JPEG


def test_other_account_cannot_read_the_photo(client, other_client):
    assert upload(client).status_code == 200

    assert get_error(other_client.get(PHOTO_PATH)) == (404, "not_found")


def test_accounts_keep_separate_photos_under_one_id(client, other_client):
    assert upload(client).status_code == 200
    upload(other_client, OTHER_JPEG)

    assert client.get(PHOTO_PATH).content == JPEG
    assert other_client.get(PHOTO_PATH).content == OTHER_JPEG


def test_other_account_cannot_delete_the_photo(client, other_client):
    assert upload(client).status_code == 200

    other_client.delete(PHOTO_PATH)

    assert client.get(PHOTO_PATH).content == JPEG


INVALID_BODIES = {
    "empty": b"",
    "text": b"not an image",
    "png": create_image(image_format="PNG"),
    "signature only": b"\xff\xd8\xff\xe0" + bytes(100),
    "truncated header": JPEG[:200],
    "truncated data": JPEG[: len(JPEG) // 2],
    "truncated end": JPEG[:-10],
    "missing end marker": JPEG[:-2],
    "truncated progressive": PROGRESSIVE_JPEG[:-10],
    "too many pixels": replace_dimensions(JPEG, 8000, 8000),
    "far too many pixels": replace_dimensions(JPEG, 65000, 65000),
}


@pytest.mark.parametrize("content", INVALID_BODIES.values(), ids=INVALID_BODIES.keys())
def test_invalid_body_leaves_no_file(client, media_directory, content):
    assert get_error(upload(client, content)) == (400, "invalid_photo")
    assert list_files(media_directory) == []


def test_upload_requires_the_jpeg_content_type(client):
    assert get_error(upload(client, content_type="image/png")) == (415, "unsupported_media_type")


def test_upload_requires_pro(client, account):
    set_pro(account, is_pro=False)

    assert get_error(upload(client)) == (403, "pro_required")


def test_download_works_after_pro_lapses(client, account):
    assert upload(client).status_code == 200
    set_pro(account, is_pro=False)

    assert client.get(PHOTO_PATH).content == JPEG


@pytest.mark.parametrize("is_pro", [True, False])
def test_delete_removes_the_file(client, account, media_directory, is_pro):
    assert upload(client).status_code == 200
    set_pro(account, is_pro=is_pro)

    assert client.delete(PHOTO_PATH).status_code == 204
    assert list_files(media_directory) == []


def test_deleting_a_missing_photo_succeeds(client):
    assert client.delete(PHOTO_PATH).status_code == 204


def test_account_deletion_removes_only_its_photos(client, other_client, media_directory):
    assert upload(client).status_code == 200
    upload(other_client, OTHER_JPEG)

    client.delete("/account")

    assert [path.read_bytes() for path in list_files(media_directory)] == [OTHER_JPEG]


@pytest.mark.parametrize(
    ("setting", "value"), [("PHOTO_QUOTA_COUNT", 1), ("PHOTO_QUOTA_BYTES", len(JPEG))]
)
def test_upload_beyond_the_quota_leaves_no_file(client, settings, media_directory, setting, value):
    setattr(settings, setting, value)
    assert upload(client).status_code == 200

    assert get_error(upload(client, path=OTHER_PHOTO_PATH)) == (409, "photo_quota_exceeded")
    assert len(list_files(media_directory)) == 1


def test_repeated_upload_succeeds_at_the_quota(client, settings):
    settings.PHOTO_QUOTA_BYTES = len(JPEG)
    assert upload(client).status_code == 200

    assert upload(client).status_code == 200


def test_refused_replacement_keeps_the_photo(client, settings):
    settings.PHOTO_QUOTA_BYTES = len(JPEG)
    assert upload(client).status_code == 200

    assert upload(client, create_image(size=(128, 96))).status_code == 409
    assert client.get(PHOTO_PATH).content == JPEG


def test_periodic_purge_removes_a_photo_deleted_during_a_broker_outage(
    client, media_directory, monkeypatch
):
    def fail_to_queue():
        raise OperationalError

    assert upload(client).status_code == 200
    monkeypatch.setattr(purge_detached_photos, "delay", fail_to_queue)
    assert client.delete(PHOTO_PATH).status_code == 204

    purge_detached_photos()

    assert list_files(media_directory) == []


def test_interrupted_upload_is_purged_after_its_deadline(client, monkeypatch, advance_time):
    def fail_to_save(*args):
        raise OSError("No space left on device")

    monkeypatch.setattr(FileSystemStorage, "save", fail_to_save)
    with pytest.raises(OSError, match="No space"):
        assert upload(client).status_code == 200

    purge_detached_photos()
    assert Photo.objects.count() == 1

    advance_time(hours=1)
    purge_detached_photos()
    assert Photo.objects.count() == 0
