from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import Count, Sum
from django.utils import timezone

from crumbnote.accounts.models import Account
from crumbnote.accounts.services import lock_account
from crumbnote.core.database import release_connection
from crumbnote.core.errors import ApiError, ErrorCode
from crumbnote.photos.jpeg import validate_jpeg
from crumbnote.photos.models import Photo
from crumbnote.photos.tasks import purge_photo, queue_purge

UPLOAD_TIMEOUT = timedelta(hours=1)


def store_photo(*, account: Account, client_id: UUID, content: bytes) -> None:
    """Create or replace the account's photo. A failure leaves the previous photo in place."""
    release_connection()
    validate_jpeg(content)
    photo = Photo.objects.create(
        client_id=client_id,
        byte_count=len(content),
        upload_deadline=timezone.now() + UPLOAD_TIMEOUT,
    )
    release_connection()
    default_storage.save(photo.storage_name, ContentFile(content))
    try:
        attach_photo(account, photo)
    except ApiError:
        purge_photo(photo)
        raise


@transaction.atomic
def attach_photo(account: Account, photo: Photo) -> None:
    # The lock serializes the account's uploads, so the quota holds under concurrency.
    lock_account(account)
    delete_photo(account=account, client_id=photo.client_id)
    usage = account.photos.aggregate(count=Count("*"), bytes=Sum("byte_count", default=0))
    if (
        usage["count"] + 1 > settings.PHOTO_QUOTA_COUNT
        or usage["bytes"] + photo.byte_count > settings.PHOTO_QUOTA_BYTES
    ):
        raise ApiError(
            ErrorCode.PHOTO_QUOTA_EXCEEDED,
            f"An account stores at most {settings.PHOTO_QUOTA_COUNT} photos "
            f"and {settings.PHOTO_QUOTA_BYTES} bytes.",
        )
    photo.account = account
    photo.upload_deadline = None
    photo.save(update_fields=["account", "upload_deadline"])


def read_photo(*, account: Account, client_id: UUID) -> bytes:
    photo = account.photos.filter(client_id=client_id).first()
    if photo is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    release_connection()
    try:
        with default_storage.open(photo.storage_name) as file:
            content: bytes = file.read()
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND) from error
    return content


def delete_photo(*, account: Account, client_id: UUID) -> None:
    if account.photos.filter(client_id=client_id).update(account=None):
        queue_purge()
