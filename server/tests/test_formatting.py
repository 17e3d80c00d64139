from wasla.formatting import format_money
from wasla.i18n import use_language


def test_minus_sign_stays_with_the_number_in_arabic():
    with use_language("ar"):
        assert format_money(-2500, "AED") == "\u2066\u221225.00\u2069 د.إ"


def test_amount_has_the_iso_decimals_of_its_currency():
    amounts = [format_money(18600, currency) for currency in ("JPY", "IDR", "KWD")]

    assert amounts == ["JPY 18,600", "IDR 186.00", "KWD 18.600"]
