from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
        ("assets", "0001_initial"),
        ("projects", "0001_initial"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="asset",
            name="asset_search_order",
        ),
        migrations.AddIndex(
            model_name="asset",
            index=models.Index(
                condition=models.Q(("is_archived", False)),
                fields=["search_name", "id"],
                include=("search_code", "agency"),
                name="asset_search_order",
            ),
        ),
    ]
