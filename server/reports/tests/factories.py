import factory

from accounts.tests.factories import LAT, LNG
from core.ids import generate_id
from photos.tests.factories import PhotoFactory, upload_photo_url
from reports.models import PublicReport


class ReportFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PublicReport

    category = "pothole"
    description = "Deep pothole at the school gate"
    photo_ids = factory.LazyFunction(lambda: [PhotoFactory().id])
    lat = LAT
    lng = LNG


def build_report_body(client, **overrides):
    """A valid body for POST /reports, with a photo that `client` has uploaded."""
    return {
        "id": generate_id(),
        "category": "pothole",
        "description": "Deep pothole at the school gate",
        "photoUrls": [upload_photo_url(client)],
        "lat": LAT,
        "lng": LNG,
        **overrides,
    }


def post_report(client, **overrides):
    return client.post("/reports", build_report_body(client, **overrides))
