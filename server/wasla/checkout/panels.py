"""The form and the result that the payment page renders."""

from typing import Any
from urllib.parse import urlencode

from flask import Response, current_app, request

from wasla.checkout.conversion import format_indicative_total
from wasla.checkout.cookies import set_payer_cookie
from wasla.checkout.countries import POSTCODE_COUNTRIES, list_countries
from wasla.checkout.rendering import (
    build_page_url,
    get_processor_origin,
    render_public_page,
)
from wasla.checkout.schemas import AttemptSchema, TipQuoteSchema
from wasla.checkout.summary import build_summary_rows
from wasla.checkout.tips import quote_preset_tips, quote_tip
from wasla.checkout.wording import WALLET_NAMES, describe_payable
from wasla.i18n import get_language
from wasla.payables.models import Payable, PayableType
from wasla.payments.models import Transaction
from wasla.receipts.content import build_payment_rows, build_refund_rows
from wasla.receipts.urls import build_receipt_url
from wasla.tax_documents.queries import find_document


def is_preview() -> bool:
    return "preview" in request.args


def build_summary_context(payable: Payable, totals: Payable | Transaction) -> dict[str, Any]:
    is_invoice = payable.type is PayableType.INVOICE
    return {
        "payable": payable,
        "title": describe_payable(payable),
        "totals": totals,
        "summary_rows": build_summary_rows(payable, totals),
        "is_invoice": is_invoice,
        "document": find_document(payable_id=payable.id) if is_invoice else None,
        "indicative_total": None,
    }


def render_form(payable: Payable, own_attempt: Transaction | None) -> Response:
    config = current_app.config
    frame_query = {"key": config["PROCESSOR_PUBLISHABLE_KEY"], "lang": get_language()}
    settings = {
        "isPreview": is_preview(),
        "amountMinor": payable.amount_minor,
        "currency": payable.currency,
        "merchantName": payable.merchant.name,
        "processorUrl": config["PROCESSOR_URL"],
        "processorOrigin": get_processor_origin(),
        "frameQuery": urlencode(frame_query),
        "attempt": AttemptSchema().dump(own_attempt) if own_attempt else None,
    }
    dump_quote = TipQuoteSchema().dump
    context = build_summary_context(payable, payable)
    context["indicative_total"] = format_indicative_total(
        payable, request.accept_languages.values()
    )
    response = render_public_page(
        "checkout/templates/form.html",
        merchant=payable.merchant,
        settings=settings,
        base_quote=dump_quote(quote_tip(payable, 0)),
        preset_quotes={
            percentage: dump_quote(quote)
            for percentage, quote in quote_preset_tips(payable).items()
        },
        countries=list_countries(get_language()),
        postcode_countries=POSTCODE_COUNTRIES,
        wallet_names=WALLET_NAMES,
        **context,
    )
    if not is_preview():
        set_payer_cookie(response, payable)
    return response


def render_success(payable: Payable, attempt: Transaction) -> Response:
    can_pay_again = payable.accepts_payment and payable.merchant.can_take_payments
    return render_public_page(
        "checkout/templates/succeeded.html",
        merchant=payable.merchant,
        attempt=attempt,
        payment_rows=build_payment_rows(attempt) + build_refund_rows(attempt),
        receipt_url=build_receipt_url(attempt),
        pay_again_url=build_page_url(after=str(attempt.id)) if can_pay_again else None,
        **build_summary_context(payable, attempt),
    )
