import pytest

from fieldwork.tests.factories import TaskFactory
from projects.tests.factories import PackageFactory, SiteFactory


@pytest.fixture
def site(agency):
    return SiteFactory(project__agency=agency, name="Banani primary school")


@pytest.fixture
def package(site):
    return PackageFactory(project=site.project)


@pytest.fixture
def task(field_user, site, package):
    return TaskFactory(
        agency=site.agency, assignee=field_user, project=site.project, package=package, site=site
    )
