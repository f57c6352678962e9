from django.apps import AppConfig


class PhotosConfig(AppConfig):
    name = "crumbnote.photos"

    def ready(self) -> None:
        import crumbnote.photos.signals  # noqa: F401
