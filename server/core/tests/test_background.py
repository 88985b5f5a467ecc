from unittest.mock import Mock

from kombu.exceptions import OperationalError

from core.background import BrokerCircuitBreaker


def test_broker_is_tried_once_for_a_burst_of_tasks_during_an_outage():
    task = Mock(**{"apply_async.side_effect": OperationalError("Connection refused")})
    circuit_breaker = BrokerCircuitBreaker()

    for _ in range(60):
        circuit_breaker.enqueue(task, ())

    assert task.apply_async.call_count == 1
