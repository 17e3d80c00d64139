from decimal import ROUND_HALF_UP, Decimal, localcontext

from hypothesis import given
from hypothesis import strategies as st

from dev.sandbox.rates import RATES_PER_USD
from wasla.limits import MAX_AMOUNT_MINOR
from wasla.money.arithmetic import calculate_percentage, convert_amount
from wasla.money.fees import FIXED_FEES_MINOR, calculate_fees
from wasla.money.totals import calculate_totals

amounts = st.integers(0, MAX_AMOUNT_MINOR)
percentages = st.decimals(0, 100, places=4)
currencies = st.sampled_from(sorted(RATES_PER_USD))


@given(amounts, percentages)
def test_percentage_equals_decimal_rounding_half_up(amount_minor, percentage):
    with localcontext(prec=50):
        expected = (amount_minor * percentage / 100).quantize(Decimal(1), ROUND_HALF_UP)

    assert calculate_percentage(amount_minor, percentage) == expected


@given(amounts, percentages, percentages)
def test_discount_never_raises_the_total_or_makes_it_negative(subtotal, discount_pct, tax_pct):
    discount_minor = calculate_percentage(subtotal, discount_pct)

    discounted = calculate_totals(subtotal, discount_minor, tax_pct, 0).amount_minor

    assert 0 <= discounted <= calculate_totals(subtotal, 0, tax_pct, 0).amount_minor


@given(amounts, percentages, amounts)
def test_tip_is_added_untaxed(subtotal_minor, tax_pct, tip_minor):
    with_tip = calculate_totals(subtotal_minor, 0, tax_pct, tip_minor)
    without_tip = calculate_totals(subtotal_minor, 0, tax_pct, 0)

    assert with_tip.amount_minor - without_tip.amount_minor == tip_minor


@given(amounts, amounts, currencies)
def test_fee_never_falls_as_the_amount_rises(first_amount, second_amount, currency):
    lower, higher = (
        calculate_fees(amount_minor, currency, RATES_PER_USD).fee_minor
        for amount_minor in sorted((first_amount, second_amount))
    )

    assert lower <= higher


@given(st.integers(100, MAX_AMOUNT_MINOR), currencies)
def test_only_currencies_without_a_fixed_fee_pay_the_fx_fee(amount_minor, currency):
    fees = calculate_fees(amount_minor, currency, RATES_PER_USD)

    assert (fees.fx_fee_minor == 0) == (currency in FIXED_FEES_MINOR)


@given(amounts, currencies)
def test_conversion_to_the_same_currency_changes_nothing(amount_minor, currency):
    assert convert_amount(amount_minor, currency, currency, RATES_PER_USD) == amount_minor
