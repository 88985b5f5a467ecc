from collections.abc import Iterable

import segno
from django.template.loader import render_to_string

from assets.models import Asset


def build_qr_data_uri(code: str) -> str:
    # `segno.make` could choose a Micro QR code, which phones do not read. Level Q restores a
    # quarter of the symbol, for labels that weather outdoors.
    return segno.make_qr(code, error="Q", encoding="utf-8").svg_data_uri(light="#fff")


def render_label_sheet(assets: Iterable[Asset]) -> str:
    """A printable HTML page with one label per asset. A label's QR code holds only the code."""
    labels = [{"asset": asset, "image_uri": build_qr_data_uri(asset.qr_code)} for asset in assets]
    return render_to_string("assets/label_sheet.html", {"labels": labels})
