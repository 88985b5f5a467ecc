from nojor_dev.demo.context import Demo
from nojor_dev.demo.reports import get_report_id
from reports.flags import flag_report
from reports.models import FlagReason


def load_records(demo: Demo) -> None:
    for reason in (FlagReason.PRIVATE_INFORMATION, FlagReason.PRIVATE_INFORMATION, FlagReason.SPAM):
        flag_report(
            caller=demo.create_device_caller(), report_id=get_report_id("footpath-2"), reason=reason
        )
