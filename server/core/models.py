from typing import ClassVar

from django.contrib.gis.db.models import PointField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from core.geometry import MAX_LATITUDE, MAX_LONGITUDE, MERCATOR_SRID, build_projection_expression
from core.ids import ID_MAX_LENGTH, generate_id


class BaseModel(models.Model):
    id = models.CharField(
        primary_key=True, max_length=ID_MAX_LENGTH, default=generate_id, editable=False
    )
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    # The attributes that history snapshots contain. Secrets, reporter identity and citizens'
    # free text must stay out, because history can never be edited.
    history_fields: ClassVar[tuple[str, ...]] = ()

    class Meta:
        abstract = True


class ClientCreatedModel(models.Model):
    """A record whose id a client chooses; see `core.idempotency.create_once`."""

    request_digest = models.CharField(max_length=64, blank=True, editable=False)

    class Meta:
        abstract = True


class ArchivableModel(models.Model):
    """A record that evidence can refer to, which is therefore archived and never deleted."""

    is_archived = models.BooleanField("archived", default=False)

    class Meta:
        abstract = True


class LocatedModel(models.Model):
    lat = models.FloatField(
        "latitude", validators=[MinValueValidator(-MAX_LATITUDE), MaxValueValidator(MAX_LATITUDE)]
    )
    lng = models.FloatField(
        "longitude",
        validators=[MinValueValidator(-MAX_LONGITUDE), MaxValueValidator(MAX_LONGITUDE)],
    )
    point = models.GeneratedField(
        expression=build_projection_expression(),
        output_field=PointField(srid=MERCATOR_SRID),
        db_persist=True,
    )

    class Meta:
        abstract = True


class RateCounter(models.Model):
    """Uses of one limit in one window. It is a table so that limits hold while Redis is down."""

    key = models.CharField(primary_key=True, max_length=64)
    use_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)
