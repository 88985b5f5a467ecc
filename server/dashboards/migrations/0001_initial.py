from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="MapCell",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "layer",
                    models.CharField(
                        choices=[
                            ("reports", "Reports"),
                            ("assets", "Assets"),
                            ("sites", "Sites"),
                            ("projects", "Projects"),
                        ],
                        max_length=10,
                    ),
                ),
                ("level", models.SmallIntegerField()),
                ("x", models.IntegerField()),
                ("y", models.IntegerField()),
                ("category", models.CharField(max_length=20)),
                ("status", models.CharField(max_length=20)),
                ("record_count", models.IntegerField()),
                ("lat_sum", models.BigIntegerField()),
                ("lng_sum", models.BigIntegerField()),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["layer", "level", "x", "y", "category", "status"],
                        include=("record_count", "lat_sum", "lng_sum"),
                        name="map_cell_by_position",
                    )
                ],
            },
        ),
    ]
