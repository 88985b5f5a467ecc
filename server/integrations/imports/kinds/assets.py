from collections.abc import Sequence

from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.db import models
from django.db.models import F, Func, Q, Value

from accounts.models import User
from accounts.scoping import scope_queryset
from assets.codes import CODE_MAX_LENGTH, build_code_key
from assets.models import Asset, AssetType, Condition
from assets.services import save_assets
from backoffice.fields import TextField
from integrations.imports.columns import (
    LAT_COLUMN,
    LNG_COLUMN,
    NAME_COLUMN,
    Column,
    build_choice_column,
    build_code_field,
    build_external_ref_column,
)
from integrations.imports.importer import (
    Importer,
    ReferenceIndex,
    Values,
    collect_values,
    copy_values,
    read_values,
)
from projects.models import Site

ATTRIBUTES = {
    "externalRef": "external_ref",
    "code": "qr_code",
    "name": "name",
    "type": "type",
    "lat": "lat",
    "lng": "lng",
    "condition": "condition",
    "site": "site",
}


class AssetImporter(Importer[Asset]):
    """Matches a row by `externalRef`, or else by `code`."""

    kind = "assets"
    model = Asset
    columns = (
        build_external_ref_column(required=False),
        Column(
            "code",
            build_code_field(required=False, max_length=CODE_MAX_LENGTH),
            "The code on an existing label; a new asset without one gets a generated code. "
            "Each row needs a code or an externalRef.",
            aliases=["QR code"],
        ),
        NAME_COLUMN,
        build_choice_column("type", AssetType),
        LAT_COLUMN,
        LNG_COLUMN,
        build_choice_column("condition", Condition, default=Condition.GOOD),
        Column("site", TextField(required=False), "The externalRef or name of an existing site."),
    )

    def fetch_code_keys(self, codes: list[str]) -> dict[str, str]:
        """Only the database defines how codes are normalised, so it converts these too."""
        code_array = Value(codes, ArrayField(models.TextField()))
        code = Func(code_array, function="unnest", output_field=models.TextField())
        single_row = User.objects.filter(pk=self.actor.pk).annotate(code=code)
        return dict(single_row.values_list("code", build_code_key(F("code"))))

    def load_records(self, rows: Sequence[Values]) -> None:
        self.code_keys = self.fetch_code_keys(collect_values(rows, "code"))
        assets = Asset.objects.alias(code_key=build_code_key(F("qr_code")))
        has_code = Q(code_key__in=self.code_keys.values())
        has_ref = Q(external_ref__in=collect_values(rows, "externalRef"))
        matches = assets.filter(has_code | has_ref).select_related("site")
        own_assets = self.lock_records(matches.defer("point", "site__point"))
        self.assets_by_ref = {asset.external_ref: asset for asset in own_assets}
        self.assets_by_code_key = {asset.search_code: asset for asset in own_assets}
        self.used_code_keys = set(assets.filter(has_code).values_list("search_code", flat=True))
        sites = scope_queryset(Site.objects.defer("point"), self.actor)
        self.sites = ReferenceIndex[Site]("site", sites)

    def get_keys(self, values: Values) -> dict[str, str]:
        keys = {"externalRef": values["externalRef"]} if "externalRef" in values else {}
        if "code" in values:
            keys["code"] = self.code_keys[values["code"]]
            if not keys["code"]:
                raise ValidationError({"code": "A code needs more than hyphens and spaces."})
        if not keys:
            message = "Enter a code or an externalRef, so that a later import finds this asset."
            raise ValidationError({"externalRef": message})
        return keys

    def find_record(self, values: Values) -> Asset | None:
        external_ref = values.get("externalRef")
        asset = self.assets_by_ref.get(external_ref) if external_ref else None
        code_key = self.code_keys.get(values.get("code", ""))
        if code_key not in self.used_code_keys:
            return asset
        code_owner = self.assets_by_code_key.get(code_key)
        if code_owner is None:
            raise ValidationError({"code": "Another agency uses this code. Choose another one."})
        has_other_ref = external_ref and code_owner.external_ref not in ("", external_ref)
        if has_other_ref or asset not in (None, code_owner):
            message = f"This code belongs to “{code_owner}”, which has another externalRef."
            raise ValidationError({"code": message})
        return code_owner

    def apply_values(self, record: Asset, values: Values) -> None:
        new_values = dict(values)
        if record._state.adding:
            # `save_assets` generates a missing code, so the preview shows none that is not kept.
            record.qr_code = ""
        elif self.code_keys.get(values.get("code", "")) == record.search_code:
            del new_values["code"]
        if "site" in values:
            new_values["site"] = self.sites.get_record(values["site"], current_id=record.site_id)
        copy_values(record, new_values, ATTRIBUTES)

    def describe_record(self, record: Asset) -> Values:
        return read_values(record, ATTRIBUTES)

    def save_records(self, records: Sequence[Asset]) -> None:
        save_assets(records, actor=self.actor)
