import pytest

from accounts.models import User
from accounts.tests.factories import PASSWORD, UserFactory


@pytest.fixture
def superuser(db):
    return User.objects.create_superuser("operator", PASSWORD, "Operator")


@pytest.fixture
def auditor(agency):
    return UserFactory(agency=agency, role="manager", is_read_only=True)
