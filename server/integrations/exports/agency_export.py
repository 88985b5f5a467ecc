"""Writes an agency's complete data to a directory."""

import shutil
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

from django.db import connection, transaction
from django.db.models import Model, QuerySet
from django.utils import timezone

from fieldwork.models import FieldUpdate, SurveyField, SurveyFieldType, SurveyResponse
from integrations.exports.agency_tables import build_table_columns, select_agency_tables
from integrations.exports.batches import Row, iterate_batches
from integrations.exports.formats import encode_json
from photos.models import Photo, PhotoVisibility
from reports.models import PublicReport


@dataclass
class ExportSummary:
    row_counts: dict[str, int] = field(default_factory=dict)
    photo_count: int = 0
    missing_photo_ids: list[str] = field(default_factory=list)


def iterate_photo_ids(model: type[Model], rows: Sequence[Row]) -> Iterator[str | None]:
    if model is PublicReport:
        for row in rows:
            yield from [*(row["photoIds"] or []), row["completionPhotoId"]]
    elif model is FieldUpdate:
        yield from (row["photoId"] for row in rows)
    elif model is SurveyResponse:
        photo_fields = SurveyField.objects.filter(
            template__in={row["templateId"] for row in rows}, type=SurveyFieldType.PHOTO
        )
        for template_id, key in photo_fields.values_list("template_id", "key"):
            yield from (row["answers"].get(key) for row in rows if row["templateId"] == template_id)


def copy_photos(
    photo_ids: Iterable[str | None], photo_directory: Path, summary: ExportSummary
) -> None:
    photos = Photo.objects.filter(pk__in=set(photo_ids)).exclude(visibility=PhotoVisibility.HIDDEN)
    for photo in photos:
        output_path = photo_directory / f"{photo.id}.jpg"
        if output_path.exists():
            continue
        try:
            source_file = photo.image.open()
        except FileNotFoundError:
            summary.missing_photo_ids.append(photo.id)
            continue
        with source_file, output_path.open("wb") as output_file:
            shutil.copyfileobj(source_file, output_file)
        summary.photo_count += 1


def export_table(records: QuerySet[Any], output_directory: Path, summary: ExportSummary) -> None:
    table_name = records.model._meta.db_table
    summary.row_counts[table_name] = 0
    table_path = output_directory / "tables" / f"{table_name}.jsonl"
    with table_path.open("w", encoding="utf-8") as table_file:
        for batch in iterate_batches(records, build_table_columns(records.model)):
            table_file.writelines(f"{encode_json(row)}\n" for row in batch)
            summary.row_counts[table_name] += len(batch)
            photo_ids = iterate_photo_ids(records.model, batch)
            copy_photos(photo_ids, output_directory / "photos", summary)


@transaction.atomic(durable=True)
def export_agency(agency_id: str, output_directory: Path) -> ExportSummary:
    """Read every table from one snapshot. `manifest.json` is written last, and marks completion."""
    with connection.cursor() as cursor:
        cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")
    exported_at = timezone.now()
    (output_directory / "tables").mkdir()
    (output_directory / "photos").mkdir()

    summary = ExportSummary()
    for records in select_agency_tables(agency_id):
        export_table(records, output_directory, summary)

    manifest = {
        "agencyId": agency_id,
        "exportedAt": exported_at,
        "rowCounts": summary.row_counts,
        "photoCount": summary.photo_count,
        "missingPhotoIds": summary.missing_photo_ids,
    }
    (output_directory / "manifest.json").write_text(encode_json(manifest), encoding="utf-8")
    return summary
