import django.core.serializers.json
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="HistoryEntry",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("entity_type", models.CharField(max_length=40)),
                ("entity_id", models.CharField(max_length=64)),
                ("agency_id", models.CharField(max_length=64, null=True)),
                ("project_id", models.CharField(max_length=64, null=True)),
                ("actor_id", models.CharField(max_length=64, null=True)),
                ("action", models.CharField(max_length=40)),
                (
                    "before",
                    models.JSONField(
                        encoder=django.core.serializers.json.DjangoJSONEncoder, null=True
                    ),
                ),
                (
                    "after",
                    models.JSONField(
                        encoder=django.core.serializers.json.DjangoJSONEncoder, null=True
                    ),
                ),
                ("reason", models.TextField(blank=True)),
                ("at", models.DateTimeField(default=django.utils.timezone.now)),
            ],
            options={
                "verbose_name_plural": "history",
                "indexes": [
                    models.Index(fields=["entity_id", "at"], name="history_by_entity"),
                    models.Index(
                        condition=models.Q(("entity_type", "project")),
                        fields=["entity_id", "at", "id"],
                        name="history_of_projects",
                    ),
                    models.Index(fields=["agency_id", "at"], name="history_by_agency"),
                    models.Index(fields=["agency_id", "entity_type", "at"], name="history_by_type"),
                    models.Index(
                        condition=models.Q(("project_id__isnull", False)),
                        fields=["project_id", "at"],
                        name="history_by_project",
                    ),
                ],
            },
        ),
    ]
