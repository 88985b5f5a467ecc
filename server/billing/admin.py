from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.utils.html import format_html

from backoffice.base import ReadOnlyAdmin
from backoffice.display import (
    build_chip_column,
    format_taka,
    format_time,
    render_chip,
    render_pairs,
    render_record_link,
)
from billing.evidence_wording import ENGLISH
from billing.models import PaymentRecord, PaymentStatus
from billing.verification import get_bill_figures

render_status_chip = build_chip_column("status")
render_review_chip = build_chip_column("review_status")


@admin.register(PaymentRecord)
class BillAdmin(ReadOnlyAdmin[PaymentRecord]):
    description = "Bills and their evidence. Managers verify them in the app."
    list_display = ("format_number", "project", "format_amount", "render_status", "paid_date")
    list_select_related = ("contract", "project")
    list_filter = ("status", "project")
    search_fields = ("bill_no", "contract__number")
    ordering = ("-created_at",)

    def get_fieldsets(self, request: HttpRequest, obj: PaymentRecord | None = None) -> Any:
        fields_by_title = {
            None: ["project", "contract", "render_status", "format_amount", "progress_pct"],
            "What can be paid": ["render_calculation", "render_updates"],
        }
        if obj and obj.status != PaymentStatus.DRAFT:
            reason_fields = ["override_reason"] if obj.override_reason else []
            fields_by_title["Verification"] = ["verified_by", "verified_at", *reason_fields]
        if obj and obj.status == PaymentStatus.PAID:
            fields_by_title["Payment"] = ["paid_date", "payment_reference"]
        return [(title, {"fields": fields}) for title, fields in fields_by_title.items()]

    def get_record_title(self, record: PaymentRecord) -> str:
        return self.format_number(record)

    @admin.display(description="bill")
    def format_number(self, bill: PaymentRecord) -> str:
        return f"Bill {bill.bill_no} · {bill.contract.number}"

    @admin.display(description="amount")
    def format_amount(self, bill: PaymentRecord) -> str:
        return format_taka(bill.amount)

    @admin.display(description="status")
    def render_status(self, bill: PaymentRecord) -> str:
        flag_chip = render_chip("Evidence reopened", "red") if bill.is_flagged else ""
        return format_html("{} {}", render_status_chip(bill), flag_chip)

    @admin.display(description="calculation")
    def render_calculation(self, bill: PaymentRecord) -> str:
        figures = get_bill_figures(bill, list(bill.updates.all()))
        return render_pairs(
            [
                (ENGLISH["contract_value"], format_taka(figures.contract_value)),
                (ENGLISH["highest_progress"], f"{figures.highest_progress_pct}%"),
                (ENGLISH["earlier_amount"], format_taka(figures.earlier_amount)),
                (ENGLISH["limit"], format_taka(figures.limit)),
                (ENGLISH["mean_limit"], format_taka(figures.mean_limit)),
            ]
        )

    @admin.display(description="evidence")
    def render_updates(self, bill: PaymentRecord) -> str:
        return render_pairs(
            (
                render_record_link(update, f"{update.package} · {update.progress_pct}%"),
                format_html("{} {}", format_time(update.captured_at), render_review_chip(update)),
            )
            for update in bill.updates.select_related("package").order_by("-effective_at")
        )
