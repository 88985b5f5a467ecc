import django.core.serializers.json
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import core.ids


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("fieldwork", "0001_initial"),
        ("projects", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="PaymentRecord",
            fields=[
                (
                    "id",
                    models.CharField(
                        default=core.ids.generate_id,
                        editable=False,
                        max_length=64,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("request_digest", models.CharField(blank=True, editable=False, max_length=64)),
                ("bill_no", models.CharField(max_length=50)),
                ("amount", models.DecimalField(decimal_places=2, max_digits=16)),
                (
                    "progress_pct",
                    models.PositiveSmallIntegerField(verbose_name="claimed progress (%)"),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[("draft", "Draft"), ("verified", "Verified"), ("paid", "Paid")],
                        default="draft",
                        max_length=20,
                    ),
                ),
                ("verified_at", models.DateTimeField(null=True)),
                (
                    "verified_figures",
                    models.JSONField(
                        encoder=django.core.serializers.json.DjangoJSONEncoder, null=True
                    ),
                ),
                (
                    "override_reason",
                    models.TextField(
                        blank=True,
                        help_text="Why the amount may exceed the limit at the contract's mean progress.",
                    ),
                ),
                ("paid_date", models.DateField(null=True)),
                ("payment_reference", models.CharField(blank=True, max_length=100)),
                (
                    "is_flagged",
                    models.BooleanField(
                        default=False,
                        help_text="A linked update was reopened after this bill was paid.",
                    ),
                ),
                (
                    "agency",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.agency",
                    ),
                ),
                (
                    "contract",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="payments",
                        to="projects.contract",
                    ),
                ),
                (
                    "project",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="payments",
                        to="projects.project",
                    ),
                ),
                (
                    "updates",
                    models.ManyToManyField(related_name="payments", to="fieldwork.fieldupdate"),
                ),
                (
                    "verified_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "verbose_name": "bill",
                "indexes": [
                    models.Index(fields=["agency", "created_at"], name="bill_by_agency"),
                    models.Index(fields=["agency", "status", "created_at"], name="bill_by_status"),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("contract", "bill_no"), name="bill_no_is_unique"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("amount__gt", 0)), name="bill_amount_is_positive"
                    ),
                ],
            },
        ),
    ]
