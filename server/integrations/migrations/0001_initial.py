import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import core.ids


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("history", "0001_initial"),
        ("reports", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="ApiKey",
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
                (
                    "name",
                    models.CharField(
                        help_text="The system that will use this key.", max_length=100
                    ),
                ),
                (
                    "prefix",
                    models.CharField(editable=False, max_length=20, verbose_name="starts with"),
                ),
                ("secret_hash", models.CharField(editable=False, max_length=64, unique=True)),
                (
                    "is_active",
                    models.BooleanField(default=True, editable=False, verbose_name="active"),
                ),
                (
                    "last_used_at",
                    models.DateTimeField(editable=False, null=True, verbose_name="last used"),
                ),
                (
                    "agency",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.agency",
                    ),
                ),
            ],
            options={
                "verbose_name": "API key",
            },
        ),
        migrations.CreateModel(
            name="FeedEntry",
            fields=[
                (
                    "history_entry",
                    models.OneToOneField(
                        db_constraint=False,
                        on_delete=django.db.models.deletion.DO_NOTHING,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to="history.historyentry",
                    ),
                ),
                ("agency_id", models.CharField(max_length=64)),
                (
                    "position",
                    models.BigIntegerField(help_text="Null until a consumer reads it.", null=True),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        condition=models.Q(("position", None)),
                        fields=["agency_id", "history_entry"],
                        name="feed_pending",
                    )
                ],
                "constraints": [
                    models.UniqueConstraint(
                        condition=models.Q(("position__isnull", False)),
                        fields=("agency_id", "position"),
                        name="feed_position_is_unique",
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Open311Update",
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
                ("update_id", models.CharField(help_text="The sender's id.", max_length=200)),
                (
                    "response_id",
                    models.CharField(help_text="The id that Nojor answered.", max_length=64),
                ),
                ("status", models.CharField(max_length=20)),
                (
                    "updated_datetime",
                    models.DateTimeField(help_text="By the sender's clock.", null=True),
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
                    "api_key",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="integrations.apikey",
                    ),
                ),
                (
                    "report",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="reports.publicreport",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
    ]
