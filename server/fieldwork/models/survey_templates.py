from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts.models import Agency
from core.ids import ID_MAX_LENGTH, generate_id
from core.models import ArchivableModel, BaseModel


class SurveyTemplate(BaseModel, ArchivableModel):
    """One immutable version of a form. A template with no agency is ready-made, for all."""

    agency = models.ForeignKey(Agency, models.PROTECT, null=True, blank=True, related_name="+")
    series_id = models.CharField(
        max_length=ID_MAX_LENGTH,
        default=generate_id,
        editable=False,
        help_text="Shared by all versions of one form.",
    )
    version = models.PositiveIntegerField(default=1, editable=False)
    title = models.CharField(max_length=200)
    title_bn = models.CharField("title in Bangla", max_length=200, blank=True)

    history_fields = ("title", "title_bn", "version", "is_archived")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["series_id", "version"], name="version_is_unique"),
        ]

    def __str__(self) -> str:
        return self.title


class SurveyFieldType(models.TextChoices):
    TEXT = "text"
    NUMBER = "number"
    CHOICE = "choice"
    PHOTO = "photo"
    GPS = "gps", "GPS"
    DATE = "date"


class SurveyField(models.Model):
    template = models.ForeignKey(SurveyTemplate, models.CASCADE, related_name="survey_fields")
    position = models.PositiveSmallIntegerField()
    key = models.SlugField(max_length=50, db_index=False)
    label = models.CharField(max_length=200)
    label_bn = models.CharField("label in Bangla", max_length=200, blank=True)
    type = models.CharField(max_length=10, choices=SurveyFieldType)
    required = models.BooleanField(default=False)
    options = ArrayField(models.CharField(max_length=100), default=list, blank=True)
    options_bn = ArrayField(models.CharField(max_length=100), default=list, blank=True)
    min_value = models.FloatField("smallest number", null=True, blank=True)
    max_value = models.FloatField("largest number", null=True, blank=True)

    class Meta:
        ordering = ["position"]
        constraints = [
            models.UniqueConstraint(fields=["template", "key"], name="survey_key_is_unique"),
        ]

    def __str__(self) -> str:
        return self.label
