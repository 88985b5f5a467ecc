import django.contrib.postgres.indexes
from django.conf import settings
from django.db import migrations, models

# The planner treats columns as independent. It would then expect matches for a filter that an
# agency never has, and look for them through every report in time order.
CREATE_STATISTICS = """
CREATE STATISTICS report_filters (mcv) ON agency_id, status, category FROM reports_publicreport;
ALTER STATISTICS report_filters SET STATISTICS 1000;
"""


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_sign_in_codes"),
        ("assets", "0002_search"),
        ("photos", "0001_initial"),
        ("reports", "0004_chronological_indexes"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="publicreport",
            name="report_by_category",
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "pothole")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_pothole",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "broken_road")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_broken_road",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "blocked_drain")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_blocked_drain",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "waterlogging")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_waterlogging",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "water_supply")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_water_supply",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "footpath")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_footpath",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "streetlight")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_streetlight",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "sanitation")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_sanitation",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "other")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_other",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("status", "fixed")),
                fields=["point", "created_epoch", "category"],
                name="report_nearby_fixed",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("status", "rejected")),
                fields=["point", "created_epoch", "category"],
                name="report_nearby_rejected",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("status", "duplicate")),
                fields=["point", "created_epoch", "category"],
                name="report_nearby_duplicate",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(
                    ("status__in", ("submitted", "acknowledged", "assigned", "in_progress"))
                ),
                fields=["point", "created_epoch", "category", "status"],
                name="report_nearby_open",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=models.Index(
                fields=["agency", "status", "category", "created_at"], name="report_by_category"
            ),
        ),
        migrations.RunSQL(CREATE_STATISTICS, "DROP STATISTICS report_filters"),
    ]
