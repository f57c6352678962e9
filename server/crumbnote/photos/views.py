from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import UnsupportedMediaType
from rest_framework.renderers import BaseRenderer, JSONRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from crumbnote.accounts.authentication import get_account, get_pro_account
from crumbnote.core.errors import ErrorCode
from crumbnote.core.schema import AUTHENTICATION_ERRORS, describe_errors
from crumbnote.photos.serializers import PhotoBackupSerializer
from crumbnote.photos.services import delete_photo, read_photo, store_photo

JPEG_MEDIA_TYPE = "image/jpeg"


class PhotoView(APIView):
    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        # DRF would reject `Accept: image/jpeg`, because its only renderer is JSON.
        return JSONRenderer(), JSONRenderer.media_type

    @extend_schema(
        operation_id="uploadPhoto",
        request={JPEG_MEDIA_TYPE: OpenApiTypes.BINARY},
        responses={
            200: PhotoBackupSerializer,
            **describe_errors(
                *AUTHENTICATION_ERRORS,
                ErrorCode.INVALID_PHOTO,
                ErrorCode.PRO_REQUIRED,
                ErrorCode.PHOTO_QUOTA_EXCEEDED,
                ErrorCode.PAYLOAD_TOO_LARGE,
                ErrorCode.UNSUPPORTED_MEDIA_TYPE,
            ),
        },
    )
    def put(self, request: Request, **path: UUID) -> Response:
        """Create or replace a photo: a JPEG of at most 10 MiB and 52 megapixels.

        `id` is scoped to the account. An account stores at most 10,000 photos
        and, by default, 2 GiB.
        """
        account = get_pro_account(request)
        if request.content_type.partition(";")[0].strip().lower() != JPEG_MEDIA_TYPE:
            raise UnsupportedMediaType(request.content_type)
        # read() bypasses the JSON body limit; BodyLimitMiddleware has enforced PHOTO_MAX_BYTES.
        store_photo(account=account, client_id=path["id"], content=request.read())
        return Response({"handle": str(path["id"])})

    @extend_schema(
        operation_id="downloadPhoto",
        responses={
            (200, JPEG_MEDIA_TYPE): OpenApiTypes.BINARY,
            **describe_errors(*AUTHENTICATION_ERRORS, ErrorCode.NOT_FOUND),
        },
    )
    def get(self, request: Request, **path: UUID) -> HttpResponse:
        """Download one of the account's photos. Pro is not required."""
        content = read_photo(account=get_account(request), client_id=path["id"])
        return HttpResponse(
            content, content_type=JPEG_MEDIA_TYPE, headers={"Cache-Control": "private, no-store"}
        )

    @extend_schema(
        operation_id="deletePhoto",
        responses={204: None, **describe_errors(*AUTHENTICATION_ERRORS)},
    )
    def delete(self, request: Request, **path: UUID) -> Response:
        """Delete one of the account's photos. Idempotent; Pro is not required."""
        delete_photo(account=get_account(request), client_id=path["id"])
        return Response(status=204)
