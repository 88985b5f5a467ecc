import pytest

from projects.tests.factories import ContractFactory


@pytest.fixture
def contract(agency):
    """Worth 1,000,000 taka."""
    return ContractFactory(project__agency=agency)
