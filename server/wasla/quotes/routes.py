from dataclasses import asdict
from typing import Any

from wasla.auth.guards import get_current_member, require_member
from wasla.blueprints import Blueprint
from wasla.money.arithmetic import convert_amount
from wasla.money.fees import FEE_PCT, FX_FEE_PCT, calculate_fees
from wasla.payables.pricing import price_items, validate_amount_limit
from wasla.quotes.schemas import QuoteRequestSchema, QuoteSchema
from wasla.rates.service import get_rates

blueprint = Blueprint("quotes", __name__)


@blueprint.post("/quotes")
@require_member
@blueprint.arguments(QuoteRequestSchema)
@blueprint.response(200, QuoteSchema)
def create_quote(body: dict[str, Any]) -> dict[str, Any]:
    """Calculate totals and fees, and the indicative total in the settlement currency."""
    currency = body["currency"]
    settlement_currency = get_current_member().merchant.settlement_currency
    totals = price_items(body, body["tip_minor"])
    amount_minor = totals.amount_minor
    validate_amount_limit(amount_minor, currency)
    rates = get_rates()
    fees = calculate_fees(amount_minor, currency, rates)
    return {
        **asdict(totals),
        **asdict(fees),
        "currency": currency,
        "amount_minor": amount_minor,
        "fee_pct": FEE_PCT,
        "fx_fee_pct": FX_FEE_PCT,
        "fee_minor": fees.fee_minor,
        "net_before_network_cost_minor": amount_minor - fees.fee_minor - fees.fx_fee_minor,
        "settlement_currency": settlement_currency,
        "indicative_amount_minor": convert_amount(
            amount_minor, currency, settlement_currency, rates
        ),
    }
