from django.db import models

from accounts.models import User
from core.models import BaseModel


class StagedUpload(BaseModel):
    """The file that a user has previewed and not yet imported. Their next preview replaces it."""

    user = models.OneToOneField(User, models.CASCADE, related_name="+")
    kind = models.CharField(max_length=20)
    file_name = models.CharField(max_length=255)
    content = models.BinaryField()
