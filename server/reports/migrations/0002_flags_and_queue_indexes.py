import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
        ("assets", "0002_search"),
        ("photos", "0001_initial"),
        ("reports", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="ReportFlag",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "sender_hash",
                    models.CharField(help_text="Differs from report to report", max_length=64),
                ),
                (
                    "reason",
                    models.CharField(
                        choices=[
                            ("offensive", "Offensive"),
                            ("private_information", "Private Information"),
                            ("spam", "Spam"),
                            ("other", "Other"),
                        ],
                        max_length=20,
                    ),
                ),
                ("is_resolved", models.BooleanField(default=False)),
            ],
        ),
        migrations.AddField(
            model_name="publicreport",
            name="flag_count",
            field=models.PositiveIntegerField(
                db_default=0, default=0, help_text="Unresolved flags"
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=models.Index(
                condition=models.Q(("agency", None)),
                fields=["status", "created_at"],
                name="report_unrouted",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=models.Index(
                condition=models.Q(("flag_count__gt", 0)),
                fields=["agency", "created_at"],
                name="report_flagged",
            ),
        ),
        migrations.AddField(
            model_name="reportflag",
            name="report",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="flags",
                to="reports.publicreport",
            ),
        ),
        migrations.AddConstraint(
            model_name="reportflag",
            constraint=models.UniqueConstraint(
                fields=("report", "sender_hash"), name="flag_is_unique"
            ),
        ),
    ]
