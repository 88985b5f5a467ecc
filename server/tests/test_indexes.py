from django.db import connection


def test_no_table_has_a_pattern_index(db):
    """Django adds one to each indexed text column. Drop it in the migration that adds it."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT indexname FROM pg_indexes"
            " WHERE indexname LIKE '%\\_like' AND tablename !~ '^(auth|django)_'"
        )
        assert cursor.fetchall() == []
