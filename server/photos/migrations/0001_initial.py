import django.utils.timezone
from django.db import migrations, models

import core.ids


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Photo",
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
                ("owner_key", models.CharField(blank=True, max_length=80)),
                (
                    "visibility",
                    models.CharField(
                        choices=[
                            ("unattached", "Readable by its uploader"),
                            ("public", "Readable by anyone"),
                            ("agency", "Readable through a signed URL"),
                            ("hidden", "Readable by nobody"),
                        ],
                        default="unattached",
                        max_length=20,
                    ),
                ),
                ("image", models.FileField(upload_to="photos/%Y/%m/%d")),
                ("thumbnail", models.FileField(upload_to="thumbnails/%Y/%m/%d")),
                (
                    "content_hash",
                    models.CharField(help_text="SHA-256 of the uploaded bytes", max_length=64),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        condition=models.Q(("visibility", "unattached")),
                        fields=["owner_key", "created_at"],
                        name="photo_unattached",
                    ),
                    models.Index(fields=["content_hash"], name="photo_by_content"),
                ],
            },
        ),
    ]
