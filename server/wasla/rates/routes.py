from typing import Any

from babel.numbers import get_currency_name

from wasla.auth.guards import require_user
from wasla.blueprints import Blueprint
from wasla.fetching import build_page_schema
from wasla.formatting import get_currency_label
from wasla.i18n import get_language
from wasla.money.currencies import EXPONENTS
from wasla.rates.schemas import CurrencySchema
from wasla.rates.service import get_rate_table

blueprint = Blueprint("currencies", __name__)


@blueprint.get("/currencies")
@require_user
@blueprint.response(200, build_page_schema(CurrencySchema))
def list_currencies() -> dict[str, Any]:
    """List every supported currency on one page, named in the request's language."""
    language = get_language()
    items = [
        {
            "code": code,
            "exponent": EXPONENTS[code],
            "name": get_currency_name(code, locale=language),
            "label": get_currency_label(code),
            "max_amount_minor": max_amount_minor,
        }
        for code, max_amount_minor in sorted(get_rate_table().max_amounts_minor.items())
    ]
    return {"items": items, "next_cursor": None}
