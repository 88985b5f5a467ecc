from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
        ("billing", "0001_initial"),
        ("fieldwork", "0001_initial"),
        ("projects", "0002_tender_contract"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name="paymentrecord",
            name="override_reason",
            field=models.TextField(
                blank=True,
                help_text="Why the amount may exceed the limit at the contract's mean progress.",
            ),
        ),
        migrations.AddIndex(
            model_name="paymentrecord",
            index=models.Index(fields=["agency", "created_at"], name="bill_by_agency"),
        ),
        migrations.AddIndex(
            model_name="paymentrecord",
            index=models.Index(fields=["agency", "status", "created_at"], name="bill_by_status"),
        ),
    ]
