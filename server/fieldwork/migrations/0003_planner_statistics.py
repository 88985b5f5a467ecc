from django.db import migrations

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
    dependencies = [("fieldwork", "0002_ready_made_templates")]

    operations = [build_statistics_operation(*item) for item in STATISTICS_COLUMNS.items()]
