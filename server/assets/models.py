import math

from django.contrib.postgres.indexes import GinIndex, GistIndex
from django.core.exceptions import ValidationError
from django.db import models
from django.db.models import F, Q, Value
from django.db.models.lookups import GreaterThan

from accounts.models import AgencyOwnedModel
from assets.codes import CODE_MAX_LENGTH, build_code_key, generate_asset_code
from core.models import ArchivableModel, LocatedModel
from core.search import build_search_key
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


class InspectedModel(models.Model):
    """A named, searchable thing whose condition field staff record."""

    name = models.CharField(max_length=200)
    condition = models.CharField(max_length=10, choices=Condition, default=Condition.GOOD)
    checked_at = models.DateTimeField(null=True, blank=True, editable=False)
    search_name = models.GeneratedField(
        expression=build_search_key(F("name")), output_field=models.TextField(), db_persist=True
    )

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.name


class Asset(ImportableModel, LocatedModel, InspectedModel):
    site = models.ForeignKey(Site, models.PROTECT, null=True, blank=True, related_name="assets")
    qr_code = models.CharField(
        "QR code",
        max_length=CODE_MAX_LENGTH,
        default=generate_asset_code,
        help_text="Keep the generated code, or enter the code of an existing label.",
    )
    type = models.CharField(max_length=20, choices=AssetType)
    search_code = models.GeneratedField(
        expression=build_code_key(F("qr_code")), output_field=models.TextField(), db_persist=True
    )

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
        indexes = [
            GistIndex(fields=["point"], name="asset_by_point"),
            models.Index(fields=["agency", "name"], name="asset_by_name"),
            GinIndex(
                fields=["search_name", "search_code"],
                opclasses=["gin_trgm_ops", "gin_trgm_ops"],
                fastupdate=False,
                name="asset_search_trigrams",
            ),
            models.Index(
                fields=["id"],
                include=["search_name", "search_code"],
                condition=Q(is_archived=False),
                name="asset_search_order",
            ),
        ]
        # Forms validate a constraint on an expression, but skip one on a generated column.
        constraints = [
            *ImportableModel.Meta.constraints,
            models.UniqueConstraint(
                build_code_key(F("qr_code")),
                name="asset_code_is_unique",
                violation_error_message="Another asset has this code, ignoring case and hyphens.",
            ),
            models.CheckConstraint(
                condition=GreaterThan(build_code_key(F("qr_code")), Value("")),
                name="asset_code_is_not_empty",
                violation_error_message="A code needs more than hyphens and spaces.",
            ),
        ]

    def clean(self) -> None:
        # NaN compares false with every bound, so the fields' validators accept it.
        if any(isinstance(value, float) and math.isnan(value) for value in (self.lat, self.lng)):
            raise ValidationError("The latitude and longitude must be numbers.")
        if self.site and self.agency_id and self.site.agency_id != self.agency_id:
            raise ValidationError({"site": "The site belongs to another agency."})


class Component(AgencyOwnedModel, ArchivableModel, InspectedModel):
    asset = models.ForeignKey(Asset, models.PROTECT, related_name="components")

    history_fields = ("name", "asset_id", "condition", "is_archived")

    class Meta:
        indexes = [
            GinIndex(
                fields=["search_name"],
                opclasses=["gin_trgm_ops"],
                fastupdate=False,
                name="component_search_trigrams",
            ),
            models.Index(
                fields=["asset"],
                include=["search_name"],
                condition=Q(is_archived=False),
                name="component_search_order",
            ),
        ]
