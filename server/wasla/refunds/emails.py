from wasla.database import db
from wasla.formatting import SummaryRow, format_money
from wasla.i18n import _, get_language
from wasla.mail.content import EmailButton, EmailContent, EmailSection
from wasla.mail.models import OutboxEmail
from wasla.mail.outbox import register_composer
from wasla.payments.models import Transaction
from wasla.receipts.content import build_payment_rows
from wasla.refunds.models import Refund
from wasla.tax_documents.queries import find_document

REFUND_EMAIL = "refund"
FAILED_REFUND_EMAIL = "failed_refund"


def build_original_row(transaction: Transaction) -> SummaryRow:
    amount = format_money(transaction.amount_minor, transaction.currency)
    return SummaryRow(_("Original payment"), amount)


def list_sale_rows(transaction: Transaction) -> list[SummaryRow]:
    title_rows = [SummaryRow(_("Paid for"), transaction.title)] if transaction.title else []
    return title_rows + build_payment_rows(transaction)


@register_composer(REFUND_EMAIL)
def compose_refund_email(email: OutboxEmail) -> EmailContent:
    refund = db.session.get_one(Refund, email.resource_id)
    transaction, merchant = refund.transaction, refund.transaction.merchant
    amount = format_money(refund.amount_minor, transaction.currency)
    paragraphs = [_("It is on its way back to the card you paid with. Banks take up to 10 days.")]
    if transaction.is_duplicate:
        paragraphs.insert(0, _("This was paid twice, so the second payment was refunded."))
    amount_rows = [build_original_row(transaction), SummaryRow(_("This refund"), amount, "total")]
    button = None
    if credit_note := find_document(refund_id=refund.id):
        url = f"{credit_note.url}?lang={get_language()}"
        button = EmailButton(_("Download the credit note"), url)
    return EmailContent(
        merchant=merchant,
        subject=_("Your refund of %(amount)s from %(name)s", amount=amount, name=merchant.name),
        heading=_("Your refund"),
        highlight=amount,
        paragraphs=paragraphs,
        button=button,
        sections=[EmailSection(rows=amount_rows), EmailSection(rows=list_sale_rows(transaction))],
    )


@register_composer(FAILED_REFUND_EMAIL)
def compose_failed_refund_email(email: OutboxEmail) -> EmailContent:
    refund = db.session.get_one(Refund, email.resource_id)
    transaction = refund.transaction
    heading = _("A refund didn't go through")
    amount = format_money(refund.amount_minor, transaction.currency)
    message = _(
        "The customer hasn't received this money. "
        "Open the payment under Transactions in the Wasla app to refund it again."
    )
    rows = [build_original_row(transaction), *list_sale_rows(transaction)]
    if payer := transaction.payer_name or transaction.payer_email:
        rows.insert(0, SummaryRow(_("Customer"), payer))
    return EmailContent(
        subject=f"{heading}: {amount}",
        heading=heading,
        highlight=amount,
        paragraphs=[message],
        sections=[EmailSection(rows=rows)],
    )
