from django.db import models
from django.db.models import Q

from core.models import BaseModel, ClientCreatedModel


class PhotoVisibility(models.TextChoices):
    UNATTACHED = "unattached", "Readable by its uploader"
    PUBLIC = "public", "Readable by anyone"
    AGENCY = "agency", "Readable through a signed URL"
    HIDDEN = "hidden", "Readable by nobody"


class Photo(BaseModel, ClientCreatedModel):
    owner_key = models.CharField(max_length=80, blank=True)
    visibility = models.CharField(
        max_length=20, choices=PhotoVisibility, default=PhotoVisibility.UNATTACHED
    )
    image = models.FileField(upload_to="photos/%Y/%m/%d")
    thumbnail = models.FileField(upload_to="thumbnails/%Y/%m/%d")
    content_hash = models.CharField(max_length=64, help_text="SHA-256 of the uploaded bytes")

    class Meta:
        indexes = [
            models.Index(
                fields=["owner_key", "created_at"],
                condition=Q(visibility=PhotoVisibility.UNATTACHED),
                name="photo_unattached",
            ),
            models.Index(fields=["content_hash"], name="photo_by_content"),
        ]
