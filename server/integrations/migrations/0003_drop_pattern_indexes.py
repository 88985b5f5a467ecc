"""Drops the `_like` index that Django adds beside each index on a text column.

It serves only `LIKE 'prefix%'`, which no query uses on these columns, and every write maintains it.
This migration is in the top app because it depends on the tables of all the others.
"""

from django.db import migrations

PATTERN_INDEXES_SQL = """
SELECT indexname FROM pg_indexes
WHERE schemaname = current_schema() AND indexname ~ '_like$' AND tablename = ANY(%s)
"""
APP_LABELS = (
    "accounts",
    "assets",
    "backoffice",
    "billing",
    "core",
    "fieldwork",
    "integrations",
    "notifications",
    "photos",
    "projects",
    "reports",
)


def drop_pattern_indexes(apps, schema_editor):
    models = apps.get_models(include_auto_created=True)
    tables = [model._meta.db_table for model in models if model._meta.app_label in APP_LABELS]
    with schema_editor.connection.cursor() as cursor:
        cursor.execute(PATTERN_INDEXES_SQL, [tables])
        for (index_name,) in cursor.fetchall():
            schema_editor.execute(f"DROP INDEX {schema_editor.quote_name(index_name)}")


class Migration(migrations.Migration):
    dependencies = [
        ("integrations", "0002_feed_trigger"),
        *((label, "0001_initial") for label in APP_LABELS if label != "integrations"),
    ]

    operations = [migrations.RunPython(drop_pattern_indexes, migrations.RunPython.noop)]
