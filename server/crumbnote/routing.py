from typing import Any

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.conf import settings
from django.core.handlers.asgi import ASGIHandler
from django.urls import path, re_path

from crumbnote.accounts.consumers import EntitlementConsumer
from crumbnote.core.body_limit import BodyLimitMiddleware


def get_body_limit(request_path: str) -> int:
    if request_path.startswith("/photos/"):
        return settings.PHOTO_MAX_BYTES
    return settings.DATA_UPLOAD_MAX_MEMORY_SIZE


def build_router(django_application: ASGIHandler) -> ProtocolTypeRouter:
    # django-stubs types path() for HTTP views only.
    websocket_routes: list[Any] = [
        path("ws/entitlement", EntitlementConsumer.as_asgi()),  # type: ignore[arg-type]
        re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
    ]
    return ProtocolTypeRouter(
        {
            "http": BodyLimitMiddleware(django_application, get_body_limit),
            "websocket": URLRouter(websocket_routes),
        }
    )
