import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier, Event

from django.db import connection, connections, transaction

from core.errors import ApiError

TIMEOUT_SECONDS = 10


def run_concurrently(*functions):
    """Start each function at the same moment on its own connection, and return their results.

    The test needs `@pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connections.close_all()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def is_blocking_another_transaction():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks"
            " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.fetchone() is not None


def run_overlapping(first_write, second_write, *, before_commit=lambda: None):
    """Start `second_write` before `first_write` commits. Return its refusal's code, or None.

    `before_commit` runs in the first transaction, once the second waits for a lock or has ended.
    """
    first_written, second_finished = Event(), Event()

    def run_first():
        with transaction.atomic():
            first_write()
            first_written.set()
            deadline = time.monotonic() + TIMEOUT_SECONDS
            while not second_finished.wait(0.01) and not is_blocking_another_transaction():
                assert time.monotonic() < deadline
            before_commit()

    def run_second():
        assert first_written.wait(TIMEOUT_SECONDS)
        try:
            second_write()
        except ApiError as error:
            return error.code
        finally:
            second_finished.set()

    return run_concurrently(run_first, run_second)[1]
