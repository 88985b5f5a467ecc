from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_sign_in_codes"),
        ("assets", "0002_search"),
        ("photos", "0001_initial"),
        ("reports", "0002_flags_and_queue_indexes"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddIndex(
            model_name="publicreport",
            index=models.Index(
                condition=models.Q(("status", "fixed")),
                fields=["agency", "closed_at"],
                include=("created_at",),
                name="report_fixed",
            ),
        ),
    ]
