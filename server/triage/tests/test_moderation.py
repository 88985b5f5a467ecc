import pytest

from accounts.tests.factories import UserFactory
from history.models import HistoryEntry
from photos.tests.factories import PhotoFactory
from reports.tests.factories import ReportFactory
from tests.clients import create_client, get_error
from triage.tests.requests import reload_report


def post_flag(client, report, reason="spam"):
    return client.post(f"/reports/{report.id}/flag", {"reason": reason})


def post_hide(client, report, reason="Shows a face"):
    return client.post(f"/reports/{report.id}/hide", {"reason": reason})


def post_restore(client, report, reason="Hid the wrong report"):
    return client.post(f"/reports/{report.id}/restore", {"reason": reason})


def test_agency_sees_flags_counted_by_reason(supervisor_client, report):
    for reason in ("spam", "offensive", "spam"):
        post_flag(create_client(), report, reason)

    detail = supervisor_client.get(f"/reports/{report.id}/triage").json()

    assert detail["flags"] == [{"reason": "spam", "count": 2}, {"reason": "offensive", "count": 1}]


def test_one_phone_flags_a_report_once(client, report):
    post_flag(client, report)

    response = post_flag(client, report)

    assert (response.status_code, reload_report(report).flag_count) == (204, 1)


def test_flag_leaves_the_report_public(client, report):
    post_flag(client, report)

    assert client.get(f"/reports/{report.id}").json()["isHidden"] is False


def test_flag_history_names_nobody(supervisor_client, report):
    post_flag(supervisor_client, report)

    assert HistoryEntry.objects.get(action="flagged").actor_id is None


def test_dismissed_flag_cannot_be_raised_again(client, supervisor_client, report):
    post_flag(client, report)
    supervisor_client.post(f"/reports/{report.id}/dismiss-flags")

    post_flag(client, report)

    assert supervisor_client.get(f"/reports/{report.id}/triage").json()["flags"] == []


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_hidden_photo_urls_stop_working(client, supervisor_client, report, suffix):
    url = client.get(f"/reports/{report.id}").json()["photoUrls"][0] + suffix
    assert client.get(url).status_code == 200

    post_hide(supervisor_client, report)

    assert client.get(url).status_code == 404


def test_hiding_withdraws_the_completion_photo(client, supervisor_client, agency):
    report = ReportFactory(agency=agency, status="fixed", completion_photo=PhotoFactory())

    response = post_hide(supervisor_client, report)

    assert response.json()["completionPhotoUrl"] is None
    assert client.get(f"/media/{report.completion_photo_id}").status_code == 404


def test_hidden_report_shows_no_description_or_photos(client, supervisor_client, report):
    post_hide(supervisor_client, report)

    body = client.get(f"/reports/{report.id}").json()

    assert (body["description"], body["photoUrls"], body["thumbnailUrl"]) == ("", [], None)


def test_hiding_resolves_the_flags(client, supervisor_client, report):
    post_flag(client, report)

    post_hide(supervisor_client, report)

    assert reload_report(report).flag_count == 0


def test_hiding_records_its_reason(supervisor_client, report):
    post_hide(supervisor_client, report)

    assert HistoryEntry.objects.get(action="hidden").reason == "Shows a face"


def test_hiding_requires_a_reason(supervisor_client, report):
    assert get_error(post_hide(supervisor_client, report, reason="")) == (400, "reason_required")


def test_share_page_of_a_hidden_report_has_no_completion_photo(client, supervisor_client, agency):
    report = ReportFactory(agency=agency, status="fixed", completion_photo=PhotoFactory(id="done"))

    post_hide(supervisor_client, report)

    assert "/media/done" not in client.get(f"/r/{report.id}").text


def test_agency_reads_why_it_hid_a_report(supervisor_client, report):
    post_hide(supervisor_client, report)

    detail = supervisor_client.get(f"/reports/{report.id}/triage").json()

    assert detail["hideReason"] == "Shows a face"


def test_restored_report_shows_its_description(client, supervisor_client, agency):
    report = ReportFactory(agency=agency, description="The drain overflows")
    post_hide(supervisor_client, report)

    post_restore(supervisor_client, report)

    assert client.get(f"/reports/{report.id}").json()["description"] == "The drain overflows"


def test_restored_photo_url_works_again(client, supervisor_client, report):
    post_hide(supervisor_client, report)

    response = post_restore(supervisor_client, report)

    assert client.get(response.json()["photoUrls"][0]).status_code == 200


def test_restoring_publishes_the_completion_photo_again(client, supervisor_client, agency):
    report = ReportFactory(agency=agency, status="fixed", completion_photo=PhotoFactory())
    post_hide(supervisor_client, report)

    response = post_restore(supervisor_client, report)

    assert client.get(response.json()["completionPhotoUrl"]).status_code == 200


def test_repeated_restore_is_recorded_once_with_its_reason(supervisor_client, report):
    post_hide(supervisor_client, report)

    post_restore(supervisor_client, report)
    post_restore(supervisor_client, report)

    assert HistoryEntry.objects.get(action="restored").reason == "Hid the wrong report"


def test_restoring_requires_a_reason(supervisor_client, report):
    post_hide(supervisor_client, report)

    assert get_error(post_restore(supervisor_client, report, "")) == (400, "reason_required")


@pytest.fixture
def recipient_client(supervisor_client, report):
    """A supervisor of the agency that `report` was transferred to after it was hidden."""
    recipient = UserFactory(role="supervisor")
    post_hide(supervisor_client, report)
    transfer = {"agencyId": recipient.agency_id, "reason": "Their road"}
    supervisor_client.post(f"/reports/{report.id}/transfer", transfer)
    return create_client(recipient)


def test_receiving_agency_cannot_restore_what_the_sender_hid(recipient_client, report):
    response = post_restore(recipient_client, report)

    assert (response.status_code, reload_report(report).is_hidden) == (403, True)


def test_hiding_again_does_not_let_the_receiving_agency_restore(recipient_client, report):
    post_hide(recipient_client, report)

    response = post_restore(recipient_client, report)

    assert (response.status_code, reload_report(report).is_hidden) == (403, True)
