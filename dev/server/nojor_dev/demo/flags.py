from nojor_dev.demo.context import Demo
from nojor_dev.demo.reports import get_report_id
from reports.flags import flag_report
from reports.models import FlagReason

# Days ago, reason.
FLAGS = [
    (9.1, FlagReason.PRIVATE_INFORMATION),
    (5.9, FlagReason.PRIVATE_INFORMATION),
    (2.2, FlagReason.SPAM),
]


def load_records(demo: Demo) -> None:
    report_id = get_report_id("footpath-2")
    for age_days, reason in FLAGS:
        with demo.backdate(days=age_days):
            flag_report(caller=demo.create_device_caller(), report_id=report_id, reason=reason)
