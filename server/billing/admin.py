from django.contrib import admin

from backoffice.base import ReadOnlyAdmin
from backoffice.display import (
    build_chip_column,
    format_taka,
    format_time,
    render_pairs,
    render_record_link,
)
from billing.models import PaymentRecord


@admin.register(PaymentRecord)
class BillAdmin(ReadOnlyAdmin[PaymentRecord]):
    description = "Bills and their evidence. Managers verify them in the app."
    list_display = (
        "bill_no",
        "contract",
        "project",
        "format_amount",
        build_chip_column("status"),
        "paid_date",
    )
    list_select_related = ("contract", "project")
    list_filter = ("status", "project")
    search_fields = ("bill_no", "contract__number")
    ordering = ("-created_at",)
    fields = (
        "project",
        "contract",
        "status",
        "format_amount",
        "progress_pct",
        "render_updates",
        "verified_by",
        "verified_at",
        "override_reason",
        "paid_date",
        "payment_reference",
        "format_warning",
    )

    def get_record_title(self, record: PaymentRecord) -> str:
        return f"Bill {record.bill_no}"

    @admin.display(description="amount")
    def format_amount(self, bill: PaymentRecord) -> str:
        return format_taka(bill.amount)

    @admin.display(description="warning")
    def format_warning(self, bill: PaymentRecord) -> str:
        return "A linked update was reopened after payment." if bill.is_flagged else "—"

    @admin.display(description="evidence")
    def render_updates(self, bill: PaymentRecord) -> str:
        return render_pairs(
            (
                render_record_link(update, format_time(update.captured_at)),
                f"{update.progress_pct}%, {update.review_status}",
            )
            for update in bill.updates.order_by("-effective_at")
        )
