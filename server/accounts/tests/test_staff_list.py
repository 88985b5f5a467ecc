import pytest

from accounts.tests.factories import UserFactory
from tests.clients import create_client, get_result_ids
from tests.queries import count_queries


def list_staff_ids(user, **query):
    return get_result_ids(create_client(user).get("/staff", query))


def test_staff_list_omits_auditors_inactive_users_and_other_agencies(agency, supervisor):
    UserFactory(agency=agency, role="manager", is_read_only=True)
    UserFactory(agency=agency, is_active=False)
    UserFactory()

    assert list_staff_ids(supervisor) == [supervisor.id]


def test_staff_list_filters_by_role(field_user, supervisor):
    assert list_staff_ids(supervisor, role="field") == [field_user.id]


@pytest.mark.parametrize("search_text", ["ENGINEER", "ward 19", "ward ১৯", "crew.a", "বা\u09dcি"])
def test_staff_search_ignores_case_digit_script_and_unicode_form(agency, supervisor, search_text):
    user = UserFactory(agency=agency, name="Engineer, ward ১৯ বা\u09dcি", username="crew.a")

    assert list_staff_ids(supervisor, q=search_text) == [user.id]


def test_staff_list_query_count_is_constant(agency, supervisor):
    UserFactory.create_batch(5, agency=agency)

    assert count_queries(create_client(supervisor), "/staff") == 2
