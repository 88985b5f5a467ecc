"""The records that a simulation starts from, and those that it left on the server."""

from base64 import b64encode
from collections.abc import Iterator
from datetime import date
from typing import Any

from django.contrib.gis.geos import MultiPolygon, Polygon
from PIL import Image

from accounts.models import Agency, Role, User
from accounts.serializers import TokensSerializer
from accounts.tokens import start_session
from fieldwork.models import FieldUpdate, SurveyResponse
from fieldwork.services.survey_templates import FieldRow, publish_survey_template
from photos.images import encode_image
from photos.models import Photo
from projects.models import Programme, Project, Site
from reports.models import PublicReport

PHOTO_SIZE = (320, 240)


def create_fixture(user_count: int) -> dict[str, Any]:
    area = MultiPolygon(Polygon.from_bbox((90, 23, 91, 24)), srid=4326)
    agency = Agency.objects.create(name="Simulated agency", area_polygon=area)
    programme = Programme.objects.create(agency=agency, name="Roads", start_date=date(2026, 7, 1))
    project = Project.objects.create(agency=agency, programme=programme, name="Resurfacing")
    site = Site.objects.create(agency=agency, project=project, name="Depot", lat=23.79, lng=90.41)
    template = publish_survey_template(
        actor=None,
        agency_id=agency.id,
        title="Inspection",
        rows=[
            FieldRow(key="label", label="Label", type="text"),
            FieldRow(key="photo", label="Photo", type="photo"),
        ],
    )
    users = User.objects.bulk_create(
        User(username=f"field{index}", name=f"Field user {index}", role=Role.FIELD, agency=agency)
        for index in range(user_count)
    )
    jpeg = encode_image(Image.effect_noise(PHOTO_SIZE, 40), "JPEG", 70)
    return {
        "site": {"id": site.id, "lat": site.lat, "lng": site.lng},
        "templateId": template.id,
        "logins": [TokensSerializer(start_session(user)).data for user in users],
        "jpegBase64": b64encode(jpeg).decode(),
    }


def get_intact_photo_hash(photo_id: str) -> str | None:
    """The SHA-256 of the uploaded bytes, or None when the stored image has another size."""
    photo = Photo.objects.get(pk=photo_id)
    with photo.image.open() as stored_file:
        decoded_image = Image.open(stored_file).convert("RGB")
    return photo.content_hash if decoded_image.size == PHOTO_SIZE else None


def describe_record(label: str, owner: str, photo_ids: list[str]) -> dict[str, Any]:
    photo_hashes = [get_intact_photo_hash(photo_id) for photo_id in photo_ids]
    return {"label": label, "owner": owner, "photoHashes": photo_hashes}


def list_stored_records() -> Iterator[dict[str, Any]]:
    for report in PublicReport.objects.all():
        owner = report.reporter_id or report.device_hash
        yield describe_record(report.description, owner, report.photo_ids)
    for update in FieldUpdate.objects.all():
        yield describe_record(update.note, update.submitter_id, [update.photo_id])
    for response in SurveyResponse.objects.all():
        answers = response.answers
        yield describe_record(answers["label"], response.submitter_id, [answers["photo"]])
