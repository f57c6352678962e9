from django.conf import settings
from django.db import connection
from drf_spectacular.utils import extend_schema
from redis import Redis
from rest_framework.request import Request
from rest_framework.response import Response

from crumbnote.core.schema import describe_errors
from crumbnote.core.serializers import HealthSerializer
from crumbnote.core.views import PublicView


def ping_redis() -> None:
    with Redis.from_url(
        settings.REDIS_URL,
        socket_connect_timeout=settings.REDIS_TIMEOUT_SECONDS,
        socket_timeout=settings.REDIS_TIMEOUT_SECONDS,
    ) as client:
        client.ping()


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses={200: HealthSerializer, **describe_errors()})
    def get(self, request: Request) -> Response:
        """Check that PostgreSQL and Redis answer."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        ping_redis()
        return Response({"isHealthy": True})
