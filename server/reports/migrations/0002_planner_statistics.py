from django.db import migrations

# The planner treats columns as independent. It would then expect matches for a filter that an
# agency never has, and look for them through every report in time order.
CREATE_STATISTICS = """
CREATE STATISTICS report_filters (mcv) ON agency_id, status, category FROM reports_publicreport;
ALTER STATISTICS report_filters SET STATISTICS 1000;
"""


class Migration(migrations.Migration):
    dependencies = [("reports", "0001_initial")]

    operations = [migrations.RunSQL(CREATE_STATISTICS, "DROP STATISTICS report_filters")]
