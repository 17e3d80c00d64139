"""The fee schedule. The charge currency alone decides the fixed part and the FX fee."""

from dataclasses import dataclass
from decimal import Decimal

from wasla.money.arithmetic import RatesPerUsd, calculate_percentage, calculate_rate, convert_amount

FEE_PCT = Decimal("0.5")
FX_FEE_PCT = Decimal(1)
FIXED_FEES_MINOR = {"USD": 30, "GBP": 20, "EUR": 25, "AED": 100}


@dataclass(frozen=True)
class Fees:
    """Fees in the charge currency, without the network cost."""

    percentage_fee_minor: int
    fixed_fee_minor: int
    fx_fee_minor: int
    # Units of the charge currency per AED, when the fixed part is 1 AED converted.
    fixed_fee_rate: Decimal | None

    @property
    def fee_minor(self) -> int:
        return self.percentage_fee_minor + self.fixed_fee_minor


def calculate_fees(amount_minor: int, currency: str, rates: RatesPerUsd) -> Fees:
    """`amount_minor` is the total charged, tax and tip included."""
    percentage_fee_minor = calculate_percentage(amount_minor, FEE_PCT)
    if currency in FIXED_FEES_MINOR:
        return Fees(percentage_fee_minor, FIXED_FEES_MINOR[currency], 0, None)
    return Fees(
        percentage_fee_minor,
        fixed_fee_minor=convert_amount(FIXED_FEES_MINOR["AED"], "AED", currency, rates),
        fx_fee_minor=calculate_percentage(amount_minor, FX_FEE_PCT),
        fixed_fee_rate=calculate_rate("AED", currency, rates),
    )
