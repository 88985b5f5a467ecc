from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.db.models import Q

from accounts.models import AgencyOwnedModel, User
from core.models import ClientCreatedModel
from fieldwork.models import FieldUpdate
from projects.models import MONEY_MAX_DIGITS, Contract, Project


class PaymentStatus(models.TextChoices):
    DRAFT = "draft"
    VERIFIED = "verified"
    PAID = "paid"


class PaymentRecord(AgencyOwnedModel, ClientCreatedModel):
    project = models.ForeignKey(Project, models.PROTECT, related_name="payments")
    contract = models.ForeignKey(Contract, models.PROTECT, related_name="payments")
    bill_no = models.CharField(max_length=50)
    amount = models.DecimalField(max_digits=MONEY_MAX_DIGITS, decimal_places=2)
    progress_pct = models.PositiveSmallIntegerField("claimed progress (%)")
    updates = models.ManyToManyField(FieldUpdate, related_name="payments")
    status = models.CharField(max_length=20, choices=PaymentStatus, default=PaymentStatus.DRAFT)
    verified_at = models.DateTimeField(null=True)
    verified_by = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    verified_figures = models.JSONField(null=True, encoder=DjangoJSONEncoder)
    override_reason = models.TextField(
        blank=True, help_text="Why the amount may exceed the limit at the contract's mean progress."
    )
    paid_date = models.DateField(null=True)
    payment_reference = models.CharField(max_length=100, blank=True)
    is_flagged = models.BooleanField(
        default=False, help_text="A linked update was reopened after this bill was paid."
    )

    history_fields = (
        "bill_no",
        "contract_id",
        "amount",
        "progress_pct",
        "update_ids",
        "status",
        "verified_limit",
        "paid_date",
        "payment_reference",
        "is_flagged",
    )

    class Meta:
        verbose_name = "bill"
        indexes = [
            models.Index(fields=["agency", "created_at"], name="bill_by_agency"),
            models.Index(fields=["agency", "status", "created_at"], name="bill_by_status"),
        ]
        constraints = [
            models.UniqueConstraint(fields=["contract", "bill_no"], name="bill_no_is_unique"),
            models.CheckConstraint(condition=Q(amount__gt=0), name="bill_amount_is_positive"),
        ]

    def __str__(self) -> str:
        return self.bill_no

    @property
    def update_ids(self) -> list[str]:
        return sorted(self.updates.values_list("id", flat=True))

    @property
    def verified_limit(self) -> str | None:
        return str(self.verified_figures["limit"]) if self.verified_figures else None

    @classmethod
    def get_contractor_filter(cls, user: User) -> Q:
        return Q(contract__in=user.contracts.all())
