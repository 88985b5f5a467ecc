from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import timezone, translation
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from billing.evidence_links import read_evidence_token
from billing.evidence_wording import WORDS_BY_LANGUAGE
from billing.permissions import allow_bill_readers
from billing.selectors import BillDetail, get_bill_detail
from core.errors import AccessDeniedError, ApiError


def get_linked_bill(token: str) -> BillDetail:
    """Access is checked again, because it may have been withdrawn since the link was made."""
    bill_id, user = read_evidence_token(token)
    if not allow_bill_readers(user):
        raise AccessDeniedError(f"User {user.id} may not read bills")
    return get_bill_detail(bill_id, user)


@require_safe
@never_cache
def render_evidence_page(request: HttpRequest, language: str, token: str) -> HttpResponse:
    context = {"language": language, "words": WORDS_BY_LANGUAGE[language]}
    try:
        detail = get_linked_bill(token)
    except ApiError:
        return render(request, "billing/link_expired.html", context, status=403)

    bill_context = {
        "agency_name": detail.bill.agency.get_name(language),
        "bill": detail.bill,
        "figures": detail.figures,
        "updates": detail.updates,
        "generated_at": timezone.now(),
    }
    with translation.override(language):
        return render(request, "billing/evidence.html", context | bill_context)
