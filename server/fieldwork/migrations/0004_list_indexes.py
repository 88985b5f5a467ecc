from django.conf import settings
from django.db import migrations, models

# A project, package or site implies its agency. A planner that multiplies their selectivities
# expects less than a page of rows, and sorts them all instead of reading an index in order.
STATISTICS_COLUMNS = {
    "fieldwork_fieldupdate": "agency_id, project_id, package_id, site_id",
    "fieldwork_surveyresponse": "agency_id, project_id, site_id",
    "fieldwork_task": "agency_id, project_id, assignee_id",
}


def build_statistics_operation(table, columns):
    return migrations.RunSQL(
        f"CREATE STATISTICS {table}_scope (dependencies) ON {columns} FROM {table}",
        f"DROP STATISTICS {table}_scope",
    )


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_sign_in_codes"),
        ("assets", "0002_search"),
        ("fieldwork", "0003_ready_made_templates"),
        ("photos", "0001_initial"),
        ("projects", "0002_tender_contract"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddIndex(
            model_name="fieldupdate",
            index=models.Index(
                fields=["project", "review_status", "synced_at"], name="update_queue_by_project"
            ),
        ),
        migrations.AddIndex(
            model_name="fieldupdate",
            index=models.Index(
                condition=models.Q(("flags", []), _negated=True),
                fields=["agency", "review_status", "synced_at"],
                name="update_queue_flagged",
            ),
        ),
        migrations.AddIndex(
            model_name="fieldupdate",
            index=models.Index(fields=["package", "effective_at"], name="update_list_by_package"),
        ),
        migrations.AddIndex(
            model_name="fieldupdate",
            index=models.Index(fields=["site", "effective_at"], name="update_list_by_site"),
        ),
        migrations.AddIndex(
            model_name="surveyresponse",
            index=models.Index(
                fields=["project", "review_status", "synced_at"], name="response_queue_by_project"
            ),
        ),
        migrations.AddIndex(
            model_name="surveyresponse",
            index=models.Index(
                condition=models.Q(("flags", []), _negated=True),
                fields=["agency", "review_status", "synced_at"],
                name="response_queue_flagged",
            ),
        ),
        migrations.AddIndex(
            model_name="surveyresponse",
            index=models.Index(fields=["project", "effective_at"], name="response_list_by_project"),
        ),
        *(build_statistics_operation(*item) for item in STATISTICS_COLUMNS.items()),
    ]
