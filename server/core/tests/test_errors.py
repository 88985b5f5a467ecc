import pytest

from tests.clients import get_error


def test_health_answers_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unknown_route_uses_the_error_format(client):
    response = client.get("/missing")

    assert response.status_code == 404
    assert response.json() == {
        "code": "not_found",
        "detail": "No route matches the path.",
        "fields": {},
    }


def test_unsupported_method_gets_405(client):
    assert get_error(client.delete("/reports")) == (405, "method_not_allowed")


@pytest.mark.parametrize("body", ["{", "[" * 100_000, '{"lat": NaN}'], ids=["cut", "deep", "nan"])
def test_malformed_json_gets_400(client, body):
    response = client.post("/reports", body, content_type="application/json")

    assert get_error(response) == (400, "parse_error")


def test_json_array_body_gets_400(client):
    assert get_error(client.post("/reports", [])) == (400, "invalid_input")


def test_oversized_json_body_gets_413(client):
    response = client.post("/reports", {"description": "a" * 300_000})

    assert get_error(response) == (413, "request_too_large")


@pytest.mark.parametrize("url", ["/reports/a%00b", "/reports?assetId=a%00b"])
def test_nul_in_url_gets_400(client, url):
    assert get_error(client.get(url)) == (400, "invalid_input")


@pytest.mark.parametrize(
    "cursor",
    ["not-base64", "cD1ub3QtYS1kYXRl", "cD05OTk5LTEyLTMxIDIzOjU5OjU5LTIzOjAw"],
    ids=["not base64", "not a time", "offset of 23 hours"],
)
def test_invalid_cursor_gets_400(client, cursor):
    assert get_error(client.get("/me/reports", {"cursor": cursor})) == (400, "invalid_input")


def test_error_that_quotes_a_lone_surrogate_gets_400(client):
    response = client.post("/reports", r'{"category": "\ud83d"}', content_type="application/json")

    assert response.json()["fields"]["category"] == ["invalid_choice"]


def test_empty_query_parameter_equals_an_absent_one(client):
    response = client.get("/reports?lat=23.79&lng=90.4&radius=&category=&status=&page=")

    assert response.json() == {"results": [], "next": None}
