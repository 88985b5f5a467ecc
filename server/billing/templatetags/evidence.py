"""Filters for the evidence page, which follow the active language."""

from datetime import date, datetime
from decimal import Decimal

from django import template
from django.utils import dateformat, numberformat, timezone, translation

from billing.evidence_wording import WORDS_BY_LANGUAGE
from core.text import convert_digits_to_bangla
from photos.links import build_photo_path

register = template.Library()

LAKH_CRORE_GROUPING = (3, 2, 0)


@register.filter
def localize_digits(value: object) -> str:
    is_bangla = translation.get_language() == "bn"
    return convert_digits_to_bangla(str(value)) if is_bangla else str(value)


@register.filter
def format_taka(amount: Decimal) -> str:
    grouped_amount = numberformat.format(
        abs(amount),
        decimal_sep=".",
        decimal_pos=2,
        grouping=LAKH_CRORE_GROUPING,
        thousand_sep=",",
        force_grouping=True,
    )
    return f"{'−' if amount < 0 else ''}৳{localize_digits(grouped_amount)}"


@register.filter
def format_percent(percent: Decimal | int) -> str:
    return localize_digits(f"{Decimal(percent).normalize():f}%")


@register.filter
def format_date(value: date) -> str:
    return localize_digits(dateformat.format(value, "j F Y"))


@register.filter
def format_timestamp(value: datetime) -> str:
    return localize_digits(dateformat.format(timezone.localtime(value), "j F Y, G:i"))


@register.filter
def translate_code(code: str) -> str:
    return WORDS_BY_LANGUAGE[translation.get_language()][code]


@register.filter
def build_photo_url(photo_id: str) -> str:
    return build_photo_path(photo_id, is_signed=True)
