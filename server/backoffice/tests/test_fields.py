from decimal import Decimal

import pytest
from django.core.exceptions import ValidationError

from backoffice.display import format_taka
from backoffice.fields import CoordinateField, DecimalField, IntegerField


@pytest.mark.parametrize("text", ["1250000.5", "12,50,000.50", "1,250,000.5", "১২,৫০,০০০.৫০"])
def test_amount_accepts_grouping_commas_and_bangla_digits(text):
    assert DecimalField().clean(text) == Decimal("1250000.5")


@pytest.mark.parametrize("text", ["12,50", "0,500", "1.250,50", "1_000", "NaN"])
def test_amount_refuses_other_separators_and_words(text):
    with pytest.raises(ValidationError, match="is not a number"):
        DecimalField().clean(text)


@pytest.mark.parametrize("text", ["23.792", "23,792", "২৩,৭৯২", "23.792°"])
def test_coordinate_reads_a_comma_as_a_decimal_separator(text):
    assert CoordinateField().clean(text) == 23.792


@pytest.mark.parametrize("text", ["1500", "1,500", "1500.0", "1500,00", "১৫০০"])
def test_integer_accepts_grouping_and_a_zero_fraction(text):
    assert IntegerField().clean(text) == 1500


def test_integer_refuses_a_full_stop_that_could_group_thousands():
    with pytest.raises(ValidationError, match="is ambiguous"):
        IntegerField().clean("1.000")


def test_taka_is_grouped_in_lakh_and_crore():
    assert format_taka(Decimal("12000000.50")) == "৳1,20,00,000.50"


def test_stored_amount_is_shown_in_lakh_and_crore():
    assert DecimalField().prepare_value(Decimal("8450000.00")) == "84,50,000"
