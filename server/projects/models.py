from decimal import Decimal

from django.contrib.postgres.indexes import GistIndex
from django.core.validators import MinValueValidator
from django.db import models
from django.db.models import F, Q

from accounts.models import AgencyOwnedModel, User
from core.models import ArchivableModel, LocatedModel

DEFAULT_RADIUS_M = 200
MONEY_MAX_DIGITS = 16
MINIMUM_AMOUNT = Decimal("0.01")


class ImportableModel(AgencyOwnedModel, ArchivableModel):
    external_ref = models.CharField(
        "external reference",
        max_length=100,
        blank=True,
        help_text="This record's id in the agency's other systems.",
    )

    class Meta:
        abstract = True
        constraints = [
            models.UniqueConstraint(
                fields=["agency", "external_ref"],
                condition=~Q(external_ref=""),
                name="%(class)s_external_ref_is_unique",
                violation_error_message="Another record has this external reference.",
            ),
        ]


class Programme(AgencyOwnedModel, ArchivableModel):
    name = models.CharField(max_length=200)
    start_date = models.DateField()

    history_fields = ("name", "start_date", "is_archived")

    def __str__(self) -> str:
        return self.name

    @classmethod
    def get_contractor_filter(cls, user: User) -> Q:
        return Q(pk__in=user.contracts.values("project__programme"))


class ProjectStatus(models.TextChoices):
    PLANNED = "planned"
    ACTIVE = "active"
    COMPLETED = "completed"
    SUSPENDED = "suspended"


class Project(ImportableModel):
    programme = models.ForeignKey(Programme, models.PROTECT, related_name="projects")
    name = models.CharField(max_length=200)
    status = models.CharField(max_length=20, choices=ProjectStatus, default=ProjectStatus.PLANNED)
    progress_pct = models.FloatField("progress (%)", default=0, editable=False)

    history_fields = (
        "name",
        "programme_id",
        "status",
        "progress_pct",
        "external_ref",
        "is_archived",
    )

    def __str__(self) -> str:
        return self.name

    @property
    def project_id(self) -> str:
        """A project's own history belongs to it."""
        return self.id

    @classmethod
    def get_contractor_filter(cls, user: User) -> Q:
        return Q(pk__in=user.contracts.values("project"))


class Contract(AgencyOwnedModel, ArchivableModel):
    project = models.ForeignKey(Project, models.PROTECT, related_name="contracts")
    number = models.CharField(max_length=100)
    contractor = models.CharField(max_length=200)
    value = models.DecimalField(
        "value (BDT)",
        max_digits=MONEY_MAX_DIGITS,
        decimal_places=2,
        validators=[MinValueValidator(MINIMUM_AMOUNT)],
    )
    signed_date = models.DateField()
    contractor_users = models.ManyToManyField(User, related_name="contracts", blank=True)

    history_fields = ("number", "contractor", "value", "signed_date", "is_archived")

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(value__gt=0), name="contract_value_is_positive"),
        ]

    def __str__(self) -> str:
        return self.number

    @classmethod
    def get_contractor_filter(cls, user: User) -> Q:
        return Q(pk__in=user.contracts.values("pk"))


class Package(AgencyOwnedModel, ArchivableModel):
    project = models.ForeignKey(Project, models.PROTECT, related_name="packages")
    contract = models.ForeignKey(
        Contract, models.PROTECT, null=True, blank=True, related_name="packages"
    )
    name = models.CharField(max_length=200)
    progress_pct = models.PositiveSmallIntegerField("progress (%)", default=0, editable=False)

    history_fields = ("name", "contract_id", "progress_pct", "is_archived")

    def __str__(self) -> str:
        return self.name

    @classmethod
    def get_contractor_filter(cls, user: User) -> Q:
        return Q(contract__in=user.contracts.all())


class Site(ImportableModel, LocatedModel):
    project = models.ForeignKey(Project, models.PROTECT, related_name="sites")
    name = models.CharField(max_length=200)
    radius_m = models.PositiveIntegerField(
        "radius (m)", default=DEFAULT_RADIUS_M, validators=[MinValueValidator(1)]
    )

    history_fields = ("name", "lat", "lng", "radius_m", "external_ref", "is_archived")

    class Meta(ImportableModel.Meta):
        indexes = [GistIndex(fields=["point"], name="site_by_point")]

    def __str__(self) -> str:
        return self.name

    @classmethod
    def get_contractor_filter(cls, user: User) -> Q:
        return Q(project__in=user.contracts.values("project"))


class TenderStatus(models.TextChoices):
    DRAFT = "draft"
    OPEN = "open"
    AWARDED = "awarded"
    CANCELLED = "cancelled"


class Tender(AgencyOwnedModel, ArchivableModel):
    project = models.ForeignKey(Project, models.PROTECT, related_name="tenders")
    reference = models.CharField(max_length=100)
    open_date = models.DateField()
    close_date = models.DateField()
    status = models.CharField(max_length=20, choices=TenderStatus, default=TenderStatus.DRAFT)
    contract = models.ForeignKey(
        Contract,
        models.PROTECT,
        null=True,
        blank=True,
        related_name="tenders",
        verbose_name="awarded contract",
    )

    history_fields = (
        "reference",
        "open_date",
        "close_date",
        "status",
        "contract_id",
        "is_archived",
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(close_date__gte=F("open_date")),
                name="tender_closes_after_opening",
                violation_error_message="The close date cannot be before the open date.",
            ),
        ]

    def __str__(self) -> str:
        return self.reference
