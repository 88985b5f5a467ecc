"""Label sheets are HTML, because the browser shapes Bangla text, which PDF libraries do not."""

from collections.abc import Iterable
from typing import Literal

import segno
from django.template.loader import render_to_string

from accounts.models import Agency
from assets.models import Asset

LabelLanguage = Literal["en", "bn"]

LABELS_PER_SHEET = 21
MAX_LABEL_COUNT = 50 * LABELS_PER_SHEET
INSTRUCTIONS = {
    "en": "Scan with the Nojor app to report a problem",
    "bn": "সমস্যা জানাতে নজর অ্যাপে স্ক্যান করুন",
}


def build_qr_data_uri(code: str) -> str:
    # `segno.make` could choose a Micro QR code, which phones do not read. Level Q restores a
    # quarter of the symbol, for labels that weather outdoors.
    return segno.make_qr(code, error="Q", encoding="utf-8").svg_data_uri(light="#fff")


def render_label_sheet(
    assets: Iterable[Asset], *, agency: Agency | None = None, language: LabelLanguage = "en"
) -> str:
    """A printable HTML page with one label per asset. A label's QR code holds only the code."""
    labels = [{"asset": asset, "image_uri": build_qr_data_uri(asset.qr_code)} for asset in assets]
    start_indexes = range(0, len(labels), LABELS_PER_SHEET)
    context = {
        "sheets": [labels[index : index + LABELS_PER_SHEET] for index in start_indexes],
        "label_count": len(labels),
        "language": language,
        "instruction": INSTRUCTIONS[language],
        "agency_name": agency and agency.get_name(language),
    }
    return render_to_string("assets/label_sheet.html", context)
