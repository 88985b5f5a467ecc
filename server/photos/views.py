from datetime import timedelta

from django.db.models.fields.files import FieldFile
from django.http import HttpResponse
from django.utils.cache import patch_cache_control
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.permissions import allow_anyone
from core.errors import TooLargeError
from core.negotiation import IgnoreAcceptNegotiation
from core.rate_limits import enforce_rate_limit
from photos.images import MAX_UPLOAD_BYTES
from photos.models import Photo
from photos.selectors import get_readable_photo
from photos.serializers import PhotoQuerySerializer, PhotoSerializer, PhotoUploadSerializer
from photos.services import upload_photo

MULTIPART_OVERHEAD_BYTES = 16 * 1024
# High, because a mobile carrier puts thousands of phones behind one address.
UPLOADS_PER_ADDRESS_PER_MINUTE = 600
CACHE_SECONDS = 24 * 60 * 60


class PhotoUploadView(ApiView):
    access_rules = {"POST": allow_anyone}
    parser_classes = (MultiPartParser,)
    max_body_bytes = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
    too_large_code = "photo_too_large"

    @extend_schema(
        request=PhotoUploadSerializer, responses={200: PhotoSerializer, 201: PhotoSerializer}
    )
    def post(self, request: Request) -> Response:
        enforce_rate_limit(
            f"uploads:{self.client_address}",
            limit=UPLOADS_PER_ADDRESS_PER_MINUTE,
            window=timedelta(minutes=1),
        )
        upload = self.parse_body(PhotoUploadSerializer)
        if upload["photo"].size > MAX_UPLOAD_BYTES:
            raise TooLargeError(
                "photo_too_large", f"photo must be at most {MAX_UPLOAD_BYTES} bytes", field="photo"
            )
        photo, is_created = upload_photo(
            caller=self.caller, photo_id=upload["id"], content=upload["photo"].read()
        )
        return self.build_response(PhotoSerializer, photo, is_created=is_created)


class PhotoFileView(ApiView):
    access_rules = {"GET": allow_anyone}
    content_negotiation_class = IgnoreAcceptNegotiation

    def get_photo(self, photo_id: str) -> Photo:
        query = self.parse_query(PhotoQuerySerializer)
        return get_readable_photo(photo_id, caller=self.caller, **query)

    def build_file_response(self, stored_file: FieldFile, content_type: str) -> HttpResponse:
        with stored_file.open() as opened_file:
            response = HttpResponse(opened_file.read(), content_type=content_type)
        # A shared cache would keep serving a photo after it is hidden.
        patch_cache_control(response, private=True, max_age=CACHE_SECONDS)
        return response


class PhotoImageView(PhotoFileView):
    @extend_schema(
        parameters=[PhotoQuerySerializer], responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, id: str) -> HttpResponse:
        return self.build_file_response(self.get_photo(id).image, "image/jpeg")


class PhotoThumbnailView(PhotoFileView):
    @extend_schema(
        parameters=[PhotoQuerySerializer], responses={(200, "image/webp"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, id: str) -> HttpResponse:
        return self.build_file_response(self.get_photo(id).thumbnail, "image/webp")
