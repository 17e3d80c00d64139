"""The payer's receipt, and the emails that tell the business about a payment."""

from wasla.checkout.summary import build_summary_rows
from wasla.checkout.wording import describe_payable
from wasla.database import db
from wasla.formatting import SummaryRow, format_money, isolate_text
from wasla.i18n import _, get_language
from wasla.mail.content import EmailButton, EmailContent, EmailSection, list_note_sections
from wasla.mail.models import OutboxEmail
from wasla.mail.outbox import register_composer
from wasla.merchants.models import Merchant
from wasla.payments.models import Transaction
from wasla.receipts.content import build_payment_rows, build_receipt_heading, build_refund_rows
from wasla.receipts.service import RECEIPT_EMAIL
from wasla.receipts.urls import build_receipt_url
from wasla.tax_documents.presentation import build_email_section
from wasla.tax_documents.queries import find_payment_document

PAID_EMAIL = "payable_paid"
LATE_PAYMENT_EMAIL = "late_payment"
DUPLICATE_PAYMENT_EMAIL = "duplicate_payment"


@register_composer(RECEIPT_EMAIL)
def compose_receipt(email: OutboxEmail) -> EmailContent:
    transaction = db.session.get_one(Transaction, email.resource_id)
    merchant, payable = transaction.merchant, transaction.source
    sections = [
        EmailSection(
            rows=build_summary_rows(payable, transaction) + build_refund_rows(transaction)
        ),
        EmailSection(rows=build_payment_rows(transaction)),
        *list_note_sections(payable.note),
    ]
    if document := find_payment_document(transaction):
        sections.append(build_email_section(document))
    receipt_url = f"{build_receipt_url(transaction)}?lang={get_language()}"
    thanks = _("Thank you for your payment to %(merchant)s.", merchant=isolate_text(merchant.name))
    return EmailContent(
        merchant=merchant,
        subject=_("Your receipt from %(merchant)s", merchant=merchant.name),
        heading=build_receipt_heading(transaction),
        highlight=format_money(transaction.amount_minor, transaction.currency),
        paragraphs=[thanks],
        button=EmailButton(_("View receipt"), receipt_url),
        sections=sections,
    )


def build_merchant_email(email: OutboxEmail, heading: str, message: str) -> EmailContent:
    transaction = db.session.get_one(Transaction, email.resource_id)
    amount = format_money(transaction.amount_minor, transaction.currency)
    title = describe_payable(transaction.source)
    rows = [SummaryRow(_("Payment for"), title)]
    if payer := transaction.payer_name or transaction.payer_email:
        rows.append(SummaryRow(_("Customer"), payer))
    if transaction.tip_minor:
        rows.append(SummaryRow(_("Tip"), format_money(transaction.tip_minor, transaction.currency)))
    return EmailContent(
        subject=f"{heading}: {amount} · {title}",
        heading=heading,
        highlight=amount,
        paragraphs=[message],
        sections=[EmailSection(rows=rows + build_payment_rows(transaction))],
        footnote=_("Fees and full details are under Transactions in the Wasla app."),
    )


@register_composer(PAID_EMAIL)
def compose_paid_email(email: OutboxEmail) -> EmailContent:
    merchant = db.session.get_one(Merchant, email.merchant_id)
    message = _("A customer has paid %(merchant)s.", merchant=isolate_text(merchant.name))
    return build_merchant_email(email, _("You've been paid"), message)


@register_composer(LATE_PAYMENT_EMAIL)
def compose_late_payment_email(email: OutboxEmail) -> EmailContent:
    message = _(
        "This payment went through after it had expired, been voided or shown as failed. "
        "It is recorded and will be paid out. If you no longer want it, refund it in the app."
    )
    return build_merchant_email(email, _("A payment arrived late"), message)


@register_composer(DUPLICATE_PAYMENT_EMAIL)
def compose_duplicate_payment_email(email: OutboxEmail) -> EmailContent:
    message = _(
        "This had already been paid when another payment went through. "
        "We are refunding the second payment automatically, so you don't need to do anything."
    )
    return build_merchant_email(email, _("A duplicate payment is being refunded"), message)
