import django.utils.timezone
from django.db import migrations, models

import core.ids


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Notification",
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
                ("recipient_key", models.CharField(max_length=80)),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("report_status_changed", "Report Status Changed"),
                            ("report_merged", "Report Merged"),
                            ("report_transferred", "Report Transferred"),
                            ("task_assigned", "Task Assigned"),
                            ("submission_approved", "Submission Approved"),
                            ("submission_returned", "Submission Returned"),
                            ("submission_reopened", "Submission Reopened"),
                        ],
                        max_length=40,
                    ),
                ),
                ("params", models.JSONField()),
                ("is_read", models.BooleanField(default=False)),
                ("is_published", models.BooleanField(default=False)),
            ],
            options={
                "indexes": [
                    models.Index(fields=["recipient_key", "created_at"], name="notification_inbox"),
                    models.Index(
                        condition=models.Q(("is_read", False)),
                        fields=["recipient_key"],
                        name="notification_unread",
                    ),
                    models.Index(
                        condition=models.Q(("is_published", False)),
                        fields=["created_at"],
                        name="notification_unpublished",
                    ),
                    models.Index(fields=["created_at"], name="notification_by_age"),
                ],
            },
        ),
    ]
