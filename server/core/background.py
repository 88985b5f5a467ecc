"""Hands work to Celery and Channels without letting a Redis outage fail or stall a request."""

import logging
import time
from collections.abc import Iterable
from typing import Any

from asgiref.sync import async_to_sync
from celery import Task
from channels.layers import get_channel_layer
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)

BROKER_RETRY_SECONDS = 5


class BrokerCircuitBreaker:
    """Skips the broker after a failure, so a bulk write waits for one timeout and not for each."""

    def __init__(self) -> None:
        self.retry_time = 0.0

    def enqueue(self, task: "Task[Any, Any]", arguments: tuple[Any, ...]) -> None:
        if time.monotonic() < self.retry_time:
            return
        try:
            task.apply_async(arguments, retry=False)
        except OperationalError as error:
            self.retry_time = time.monotonic() + BROKER_RETRY_SECONDS
            logger.warning("Task %s was not enqueued: %s", task.name, error)


broker_circuit_breaker = BrokerCircuitBreaker()


def enqueue_on_commit(task: "Task[Any, Any]", *arguments: Any) -> None:
    """Enqueue `task` after the current transaction commits, or drop it if the broker is down.

    Work that must not be lost needs a row that a periodic task finds.
    """
    transaction.on_commit(lambda: broker_circuit_breaker.enqueue(task, arguments), robust=True)


@async_to_sync
async def send_group_messages(messages: Iterable[tuple[str, dict[str, Any]]]) -> None:
    """Send each (group name, message) pair over one connection. Call it from a Celery task."""
    channel_layer = get_channel_layer()
    for group_name, message in messages:
        await channel_layer.group_send(group_name, message)
