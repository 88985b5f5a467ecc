from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connections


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
