from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from crumbnote.celery import app
from crumbnote.photos.models import Photo


def purge_photo(photo: Photo) -> None:
    default_storage.delete(photo.storage_name)
    photo.delete()


@app.task
def purge_detached_photos() -> None:
    detached_photos = Photo.objects.filter(account=None).exclude(upload_deadline__gt=timezone.now())
    for photo in detached_photos:
        purge_photo(photo)


def queue_purge() -> None:
    # A broker failure is only logged: the periodic run purges the same rows.
    transaction.on_commit(purge_detached_photos.delay, robust=True)
