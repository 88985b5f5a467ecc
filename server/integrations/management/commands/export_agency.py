from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db.models import Q

from accounts.models import Agency
from integrations.exports.agency_export import export_agency


def resolve_agency_id(id_or_name: str) -> str:
    matches = Agency.objects.filter(Q(pk=id_or_name) | Q(name__iexact=id_or_name))
    agency_ids = list(matches.values_list("pk", flat=True))
    if len(agency_ids) != 1:
        choices = ", ".join(
            f"{pk} ({name})" for pk, name in Agency.objects.values_list("pk", "name")
        )
        raise CommandError(
            f"agency {id_or_name!r} matches {len(agency_ids)} agencies. Choose from: {choices}"
        )
    return agency_ids[0]


class Command(BaseCommand):
    help = "Export an agency's complete data, with its photos, to a new directory."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("agency", help="The agency's id or name.")
        parser.add_argument("output_directory", type=Path, help="Must not exist yet.")

    def handle(self, *args: Any, agency: str, output_directory: Path, **options: Any) -> None:
        agency_id = resolve_agency_id(agency)
        try:
            output_directory.mkdir(mode=0o700, parents=True)
        except OSError as error:
            raise CommandError(f"Cannot create {output_directory}: {error.strerror}") from error

        summary = export_agency(agency_id, output_directory)
        self.stdout.write(
            f"Exported {sum(summary.row_counts.values())} rows and {summary.photo_count} photos "
            f"to {output_directory}"
        )
        if summary.missing_photo_ids:
            raise CommandError(
                f"Storage has no file for {len(summary.missing_photo_ids)} photos; "
                "manifest.json lists them under missingPhotoIds."
            )
