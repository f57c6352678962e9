import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "crumbnote.settings.production")
django_application = get_asgi_application()

# Imported after get_asgi_application(), which loads the models that the routes depend on.
from crumbnote.routing import build_router  # noqa: E402

application = build_router(django_application)
