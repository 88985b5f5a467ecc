"""Empties the database after a test that commits.

Django uses TRUNCATE, which writes a new file for every table and index, and takes seconds.
"""

from dashboards.models import MapCell
from history.models import HistoryEntry


def build_flush_statements(operations, style, tables, **options):
    """Replaces `DatabaseOperations.sql_flush`. Foreign keys are checked only at commit."""
    history_table, cell_table = HistoryEntry._meta.db_table, MapCell._meta.db_table
    other_tables = set(tables) - {history_table, cell_table}
    return [
        # A trigger refuses DELETE on history.
        f"TRUNCATE {history_table}",
        *(f"DELETE FROM {table}" for table in other_tables),
        # Last, because deleting reports and assets writes cells.
        f"DELETE FROM {cell_table}",
    ]
