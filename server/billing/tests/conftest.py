import pytest

from projects.tests.factories import ContractFactory
from tests.clients import create_client


@pytest.fixture
def contract(agency):
    """Worth 1,000,000 taka."""
    return ContractFactory(project__agency=agency)


@pytest.fixture
def manager_client(manager):
    return create_client(manager)
