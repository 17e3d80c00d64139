"""Issuing numbered documents. Each function works in the caller's transaction."""

from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID, uuid4

import msgspec
from sqlalchemy import Engine, Executable

from wasla.clock import get_utc_now
from wasla.database import build_insert, db
from wasla.invoices.models import Invoice
from wasla.merchants.models import LOCAL_CURRENCIES
from wasla.money.arithmetic import calculate_rate, convert_amount, divide_half_up
from wasla.payables.models import Payable
from wasla.payments.models import Transaction
from wasla.rates.service import get_rates
from wasla.refunds.models import Refund
from wasla.tax_documents.content import Amounts, DocumentContent, Line, LocalAmounts, Party
from wasla.tax_documents.models import DocumentCounter, DocumentKind, TaxDocument
from wasla.tax_documents.queries import find_payment_document

NUMBER_PREFIXES = {
    DocumentKind.INVOICE: "INV",
    DocumentKind.RECEIPT: "RCT",
    DocumentKind.CREDIT_NOTE: "CN",
}


@cache
def build_counter_statement(_engine: Engine) -> Executable:
    """Cached per engine, because building it takes longer than running it."""
    return (
        build_insert(DocumentCounter)
        .on_conflict_do_update(
            index_elements=["merchant_id", "kind"], set_={"value": DocumentCounter.value + 1}
        )
        .returning(DocumentCounter.value)
    )


def allocate_number(merchant_id: UUID, kind: DocumentKind) -> str:
    """The counter's row stays locked until commit, so numbers have no gap and no repeat."""
    db.session.flush()  # The counter is last in the lock order.
    value = db.session.connection().scalar(
        build_counter_statement(db.engine), {"merchant_id": merchant_id, "kind": kind, "value": 1}
    )
    return f"{NUMBER_PREFIXES[kind]}-{value:04}"


def describe_payer(transaction: Transaction) -> Party | None:
    """Only a buyer with a tax number needs an address.

    The customer is the one whom the merchant chose, never one matched by a typed email.
    """
    customer = transaction.source.customer
    if customer and customer.tax_number and transaction.source.single_use:
        return Party(name=customer.name, address=customer.address, tax_number=customer.tax_number)
    return Party(name=transaction.payer_name) if transaction.payer_name else None


def list_lines(payable: Payable) -> list[Line]:
    lines = [
        Line(name=item.name, qty=item.qty, unit_minor=item.unit_minor) for item in payable.items
    ]
    return lines or [Line(name="", qty=1, unit_minor=payable.subtotal_minor)]


def copy_amounts(source: Payable | Transaction, tax_pct: Decimal) -> Amounts:
    return Amounts(
        currency=source.currency,
        subtotal_minor=source.subtotal_minor,
        discount_minor=source.discount_minor,
        tax_pct=tax_pct,
        tax_minor=source.tax_minor,
        tip_minor=source.tip_minor,
        amount_minor=source.amount_minor,
    )


def convert_amounts(amounts: Amounts, local_currency: str, rate: Decimal) -> LocalAmounts:
    """Convert at the printed `rate`, so that a reader can reproduce the figures."""
    rates = {amounts.currency: Decimal(1), local_currency: rate}
    return LocalAmounts(
        currency=local_currency,
        rate=rate,
        tax_minor=convert_amount(amounts.tax_minor, amounts.currency, local_currency, rates),
        amount_minor=convert_amount(amounts.amount_minor, amounts.currency, local_currency, rates),
    )


def add_document(
    kind: DocumentKind,
    payable: Payable,
    amounts: Amounts,
    *,
    original: TaxDocument | None = None,
    **content_fields: Any,
) -> TaxDocument:
    """A credit note takes the seller and the exchange rate of its `original`."""
    merchant, now = payable.merchant, get_utc_now()
    local_currency = LOCAL_CURRENCIES[merchant.country]
    if original:
        seller, rate = original.content.seller, original.content.local_amounts.rate
    else:
        seller = Party(name=merchant.name, address=merchant.address, tax_number=merchant.tax_number)
        rate = calculate_rate(amounts.currency, local_currency, get_rates())
    content_fields.setdefault("issue_date", now.astimezone(merchant.time_zone).date())
    content = DocumentContent(
        country=merchant.country,
        seller=seller,
        issued_at=now,
        original_number=original.number if original else None,
        amounts=amounts,
        local_amounts=convert_amounts(amounts, local_currency, rate),
        **content_fields,
    )
    document = TaxDocument(
        id=uuid4(),
        merchant_id=merchant.id,
        kind=kind,
        number=allocate_number(merchant.id, kind),
        payable=payable,
        content_json=msgspec.to_builtins(content),
    )
    db.session.add(document)
    return document


def issue_invoice_document(invoice: Invoice) -> TaxDocument:
    """Number the locked or newly flushed `invoice`, and fix its seller, buyer and VAT."""
    document = add_document(
        DocumentKind.INVOICE,
        invoice,
        copy_amounts(invoice, invoice.tax_pct),
        buyer=Party(
            name=invoice.recipient_name,
            address=invoice.recipient_address,
            tax_number=invoice.recipient_tax_number,
        ),
        lines=list_lines(invoice),
        issue_date=invoice.issue_date,
        due_date=invoice.due_date,
        note=invoice.note,
    )
    invoice.number = document.number
    return document


def issue_receipt_document(transaction: Transaction) -> None:
    source = transaction.source
    document = add_document(
        DocumentKind.RECEIPT,
        source,
        copy_amounts(transaction, source.tax_pct),
        buyer=describe_payer(transaction),
        lines=list_lines(source),
    )
    document.transaction_id = transaction.id


def calculate_refunded_amounts(refund: Refund) -> Amounts:
    """Split `refund` into net, VAT and tip, in the payment's proportions.

    Shares are differences of running totals, so that refunds of the whole payment add up exactly.
    """
    transaction = refund.transaction

    def split_total(refunded_minor: int) -> tuple[int, int]:
        total_minor = transaction.amount_minor
        tax_minor = divide_half_up(transaction.tax_minor * refunded_minor, total_minor)
        # The tip is a share of what remains after VAT, so the two never exceed the refund.
        untaxed_minor = total_minor - transaction.tax_minor
        tip_minor = divide_half_up(
            transaction.tip_minor * (refunded_minor - tax_minor), untaxed_minor
        )
        return tax_minor, tip_minor

    total_tax_minor, total_tip_minor = split_total(transaction.refunded_minor)
    earlier_tax_minor, earlier_tip_minor = split_total(
        transaction.refunded_minor - refund.amount_minor
    )
    tax_minor, tip_minor = total_tax_minor - earlier_tax_minor, total_tip_minor - earlier_tip_minor
    return Amounts(
        currency=transaction.currency,
        subtotal_minor=refund.amount_minor - tax_minor - tip_minor,
        discount_minor=0,
        tax_pct=transaction.source.tax_pct,
        tax_minor=tax_minor,
        tip_minor=tip_minor,
        amount_minor=refund.amount_minor,
    )


def issue_credit_note(refund: Refund) -> None:
    transaction = refund.transaction
    original = find_payment_document(transaction)
    amounts = calculate_refunded_amounts(refund)
    document = add_document(
        DocumentKind.CREDIT_NOTE,
        transaction.source,
        amounts,
        original=original,
        buyer=original.content.buyer if original else describe_payer(transaction),
        lines=[Line(name="", qty=1, unit_minor=amounts.subtotal_minor)],
    )
    document.transaction_id = transaction.id
    document.refund_id = refund.id
