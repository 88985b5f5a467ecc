from dataclasses import dataclass

from accounts.callers import Caller
from reports.selectors import select_followed_reports, select_own_reports


@dataclass(frozen=True)
class DeviceRecords:
    report_count: int
    follow_count: int


def count_device_records(device: Caller) -> DeviceRecords:
    return DeviceRecords(
        report_count=select_own_reports(device).count(),
        follow_count=select_followed_reports(device).count(),
    )
