"""Filters for the evidence page, which follow the active language."""

from datetime import date, datetime
from decimal import Decimal

from django import template
from django.utils import dateformat, timezone, translation

from billing.evidence_wording import WORDS_BY_LANGUAGE
from core.text import convert_digits_to_bangla, format_amount
from photos.links import build_photo_path

register = template.Library()


@register.filter
def localize_digits(value: object) -> str:
    is_bangla = translation.get_language() == "bn"
    return convert_digits_to_bangla(str(value)) if is_bangla else str(value)


@register.filter
def format_taka(amount: Decimal) -> str:
    return f"{'−' if amount < 0 else ''}৳{localize_digits(format_amount(abs(amount)))}"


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
