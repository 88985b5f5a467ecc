from backoffice.error_pages import handle_server_error
from backoffice.tests.pages import log_in


def test_unknown_back_office_path_gets_a_page(manager):
    response = log_in(manager).get("/admin/import/roads/")

    assert response.status_code == 404
    assert "This page does not exist" in response.text


def test_back_office_server_error_gets_a_page_without_a_query(rf):
    response = handle_server_error(rf.get("/admin/"))

    assert response.status_code == 500
    assert "Something went wrong on the server" in response.text
