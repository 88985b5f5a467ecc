from io import BytesIO

import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from photos.models import Photo, PhotoVisibility


def build_image_bytes(size=(64, 48), image_format="JPEG", color="gray", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def post_photo(client, content=None, **fields):
    upload = SimpleUploadedFile("photo.jpg", build_image_bytes() if content is None else content)
    return client.post("/media", {"photo": upload, **fields}, format="multipart")


def upload_photo_url(client, content=None):
    return post_photo(client, content).json()["url"]


class PhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Photo

    visibility = PhotoVisibility.PUBLIC
    image = factory.django.FileField(data=build_image_bytes())
    thumbnail = factory.django.FileField(data=build_image_bytes(image_format="WEBP"))
    content_hash = factory.Sequence(lambda index: f"{index:064x}")
