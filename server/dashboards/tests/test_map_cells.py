from functools import partial
from threading import Barrier

import pytest
from django.db import transaction
from django.db.models import Sum

from assets.models import Asset
from assets.services import save_assets
from assets.tests.factories import AssetFactory
from dashboards.map.grid import STORED_LEVELS
from dashboards.models import MapCell
from dashboards.tests.map_requests import insert_reports
from reports.models import PublicReport
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

BARRIER_TIMEOUT_S = 20
FINEST_CELLS = MapCell.objects.filter(level=STORED_LEVELS[0])


def get_counts_by_status():
    counts = FINEST_CELLS.values_list("status").annotate(Sum("record_count"))
    return {status: count for status, count in counts if count}


def set_status(report, status):
    PublicReport.objects.filter(pk=report.id).update(status=status)


def test_report_is_counted_once_at_every_stored_level():
    insert_reports(1)

    assert sorted(MapCell.objects.values_list("level", "record_count")) == [
        (level, 1) for level in STORED_LEVELS
    ]


def test_successive_changes_share_one_row_per_cell():
    insert_reports(2)
    insert_reports(3)

    assert FINEST_CELLS.get().record_count == 5


def test_status_change_moves_the_count():
    reports = insert_reports(3)

    set_status(reports[0], "fixed")

    assert get_counts_by_status() == {"submitted": 2, "fixed": 1}


def test_change_to_another_column_rewrites_no_cell():
    insert_reports(1)
    cell_id = FINEST_CELLS.get().id

    PublicReport.objects.update(follower_count=2)

    assert FINEST_CELLS.get().id == cell_id


def test_deleting_the_last_report_removes_its_cells():
    insert_reports(2)

    PublicReport.objects.all().delete()

    assert MapCell.objects.count() == 0


def test_archived_asset_is_not_counted():
    AssetFactory()

    Asset.objects.update(is_archived=True)

    assert MapCell.objects.count() == 0


def test_moved_asset_is_counted_at_its_new_location():
    asset = AssetFactory()
    asset.lat = 22.5

    save_assets([asset], actor=None)

    assert FINEST_CELLS.values_list("record_count", "lat_sum").get() == (1, 22_500_000)


@pytest.mark.django_db(transaction=True)
def test_transactions_that_change_the_same_cells_in_opposite_order_stay_exact():
    north, south = insert_reports(2), insert_reports(2, lat=23.7)
    barrier = Barrier(2, timeout=BARRIER_TIMEOUT_S)

    @transaction.atomic
    def fix_reports(reports):
        for report in reports:
            set_status(report, "fixed")
            insert_reports(1, lat=report.lat)
            # Both transactions are open here, which a wait for the other's lock would prevent.
            barrier.wait()

    run_concurrently(
        partial(fix_reports, [north[0], south[0]]), partial(fix_reports, [south[1], north[1]])
    )

    assert get_counts_by_status() == {"submitted": 4, "fixed": 4}
