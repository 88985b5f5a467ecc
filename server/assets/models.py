from django.contrib.postgres.indexes import GistIndex
from django.db import models

from accounts.models import AgencyOwnedModel
from core.models import ArchivableModel, LocatedModel
from projects.models import ImportableModel, Site


class AssetType(models.TextChoices):
    TUBEWELL = "tubewell"
    PUMP = "pump"
    LATRINE = "latrine"
    DRAIN = "drain"
    STREETLIGHT = "streetlight"
    OTHER = "other"


class Condition(models.TextChoices):
    GOOD = "good"
    FAIR = "fair"
    POOR = "poor"
    BROKEN = "broken"


class Asset(ImportableModel, LocatedModel):
    site = models.ForeignKey(Site, models.PROTECT, null=True, blank=True, related_name="assets")
    qr_code = models.CharField("QR code", max_length=100, unique=True)
    type = models.CharField(max_length=20, choices=AssetType)
    name = models.CharField(max_length=200)
    condition = models.CharField(max_length=10, choices=Condition, default=Condition.GOOD)

    history_fields = (
        "name",
        "qr_code",
        "type",
        "condition",
        "site_id",
        "lat",
        "lng",
        "external_ref",
        "is_archived",
    )

    class Meta(ImportableModel.Meta):
        indexes = [GistIndex(fields=["point"], name="asset_by_point")]

    def __str__(self) -> str:
        return self.name


class Component(AgencyOwnedModel, ArchivableModel):
    asset = models.ForeignKey(Asset, models.PROTECT, related_name="components")
    name = models.CharField(max_length=200)
    condition = models.CharField(max_length=10, choices=Condition, default=Condition.GOOD)
    checked_at = models.DateTimeField(null=True, blank=True, editable=False)

    history_fields = ("name", "asset_id", "condition", "is_archived")

    def __str__(self) -> str:
        return self.name
