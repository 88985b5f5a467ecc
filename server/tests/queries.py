from django.db import connection
from django.test.utils import CaptureQueriesContext


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)


def get_read_row_count(model):
    """The rows and index entries of `model` that the current transaction has read so far."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT sum(pg_stat_get_xact_tuples_returned(oid)) FROM pg_class"
            " WHERE oid = %(table)s::regclass"
            " OR oid IN (SELECT indexrelid FROM pg_index WHERE indrelid = %(table)s::regclass)",
            {"table": model._meta.db_table},
        )
        return cursor.fetchone()[0]


def count_read_rows(client, path, model):
    """The rows and index entries of `model` that a request reads, with current statistics."""
    with connection.cursor() as cursor:
        cursor.execute(f"ANALYZE {model._meta.db_table}")
    initial_count = get_read_row_count(model)
    assert client.get(path).status_code == 200
    return get_read_row_count(model) - initial_count
