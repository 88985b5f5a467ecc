import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier, Event

from django.db import connection, connections, transaction

from core.errors import ApiError

TIMEOUT_SECONDS = 60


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


def run_overlapping(first_write, second_write, *, next_write=None, before_commit=lambda: None):
    """Start `second_write` before `first_write` commits. Return its result or its error's code.

    The first transaction stays open until the second waits for one of its locks or has ended, so
    the two always overlap. `next_write` follows it in a transaction that stays open likewise.
    `before_commit` runs at the end of the last of these transactions.
    """
    first_written, second_finished = Event(), Event()

    @transaction.atomic
    def hold_transaction(write, before_commit=lambda: None):
        write()
        first_written.set()
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while not second_finished.wait(0.01) and not is_blocking_another_transaction():
            assert time.monotonic() < deadline
        before_commit()

    def run_first():
        if next_write:
            hold_transaction(first_write)
        hold_transaction(next_write or first_write, before_commit)

    def run_second():
        assert first_written.wait(TIMEOUT_SECONDS)
        try:
            return second_write()
        except ApiError as error:
            return error.code
        finally:
            second_finished.set()

    return run_concurrently(run_first, run_second)[1]
