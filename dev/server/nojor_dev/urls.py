from django.http import HttpRequest, HttpResponse
from django.urls import path

from assets.labels import render_label_sheet
from assets.models import Asset
from config.urls import handler400, handler404, handler500  # noqa: F401
from config.urls import urlpatterns as product_urlpatterns

MAX_LABEL_COUNT = 60


def show_qr_codes(request: HttpRequest) -> HttpResponse:
    """Labels to scan with a phone from this computer's screen."""
    assets = Asset.objects.filter(is_archived=False).order_by("created_at")[:MAX_LABEL_COUNT]
    return HttpResponse(render_label_sheet(assets))


urlpatterns = [path("dev/qr-codes", show_qr_codes), *product_urlpatterns]
