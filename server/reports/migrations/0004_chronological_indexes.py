from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_sign_in_codes"),
        ("assets", "0002_search"),
        ("photos", "0001_initial"),
        ("reports", "0003_fixed_report_index"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddIndex(
            model_name="publicreport",
            index=models.Index(fields=["created_at"], name="report_list"),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=models.Index(fields=["agency", "created_at"], name="report_list_by_agency"),
        ),
        migrations.AddIndex(
            model_name="timelineevent",
            index=models.Index(fields=["agency", "at"], name="timeline_by_agency"),
        ),
    ]
