import pytest
from django.db import DatabaseError, transaction

from history.models import HistoryEntry
from history.services import delete_with_history, save_with_history
from projects.models import Site
from projects.tests.factories import SiteFactory

pytestmark = pytest.mark.django_db


def rename_site(actor=None, **options):
    site = SiteFactory(name="Old name")
    site.name = "New name"
    save_with_history(site, actor=actor, **options)
    return site


def test_entry_holds_the_values_before_and_after():
    rename_site()

    entry = HistoryEntry.objects.get()
    assert (entry.before["name"], entry.after["name"]) == ("Old name", "New name")


def test_entry_names_the_record_agency_project_actor_and_reason(manager):
    site = rename_site(manager, reason="Spelling")

    entry = HistoryEntry.objects.get()
    assert (entry.entity_type, entry.entity_id, entry.action) == ("site", site.id, "updated")
    assert (entry.agency_id, entry.project_id) == (site.agency_id, site.project_id)
    assert (entry.actor_id, entry.reason) == (manager.id, "Spelling")


def test_citizen_is_not_recorded_as_actor(citizen):
    rename_site(citizen)

    assert HistoryEntry.objects.get().actor_id is None


def test_save_without_a_change_records_nothing():
    save_with_history(SiteFactory(), actor=None)

    assert HistoryEntry.objects.count() == 0


def test_deletion_keeps_the_last_snapshot():
    delete_with_history(SiteFactory(name="Old name"), actor=None)

    entry = HistoryEntry.objects.get()
    assert (entry.action, entry.before["name"], entry.after) == ("deleted", "Old name", None)


def test_database_refuses_to_update_an_entry():
    rename_site()

    with pytest.raises(DatabaseError, match="append-only"), transaction.atomic():
        HistoryEntry.objects.update(action="edited")


def test_database_refuses_to_delete_an_entry():
    rename_site()

    with pytest.raises(DatabaseError, match="append-only"), transaction.atomic():
        HistoryEntry.objects.all().delete()


@pytest.mark.django_db(transaction=True)
def test_change_is_rolled_back_when_its_entry_cannot_be_stored():
    with pytest.raises(DatabaseError):
        rename_site(action="a" * 41)

    assert Site.objects.get().name == "Old name"
