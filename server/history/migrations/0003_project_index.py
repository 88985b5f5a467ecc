from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("history", "0002_append_only"),
    ]

    operations = [
        migrations.AddIndex(
            model_name="historyentry",
            index=models.Index(
                condition=models.Q(("entity_type", "project")),
                fields=["entity_id", "at", "id"],
                name="history_of_projects",
            ),
        ),
    ]
