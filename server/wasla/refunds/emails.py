from wasla.database import db
from wasla.formatting import SummaryRow, format_money
from wasla.i18n import _
from wasla.mail.content import EmailButton, EmailContent
from wasla.mail.models import OutboxEmail
from wasla.mail.outbox import register_composer
from wasla.receipts.content import build_payment_rows
from wasla.refunds.models import Refund
from wasla.tax_documents.queries import find_document

REFUND_EMAIL = "refund"
FAILED_REFUND_EMAIL = "failed_refund"


@register_composer(REFUND_EMAIL)
def compose_refund_email(email: OutboxEmail) -> EmailContent:
    refund = db.session.get_one(Refund, email.resource_id)
    transaction, merchant = refund.transaction, refund.transaction.merchant
    amount = format_money(refund.amount_minor, transaction.currency)
    paragraphs = [_("It is on its way back to the card you paid with. Banks take up to 10 days.")]
    if transaction.is_duplicate:
        paragraphs.insert(0, _("This was paid twice, so the second payment was refunded."))
    rows = [
        SummaryRow(_("Paid for"), transaction.title),
        *build_payment_rows(transaction),
        SummaryRow(
            _("Original payment"), format_money(transaction.amount_minor, transaction.currency)
        ),
        SummaryRow(_("This refund"), amount, "total"),
    ]
    credit_note = find_document(refund_id=refund.id)
    return EmailContent(
        merchant=merchant,
        subject=_("Your refund of %(amount)s from %(name)s", amount=amount, name=merchant.name),
        heading=_("Your refund"),
        highlight=amount,
        paragraphs=paragraphs,
        rows=[row for row in rows if row.value],
        button=EmailButton(_("Download the credit note"), credit_note.url) if credit_note else None,
    )


@register_composer(FAILED_REFUND_EMAIL)
def compose_failed_refund_email(email: OutboxEmail) -> EmailContent:
    refund = db.session.get_one(Refund, email.resource_id)
    heading = _("A refund didn't go through")
    amount = format_money(refund.amount_minor, refund.transaction.currency)
    message = _(
        "The customer hasn't received this money. "
        "Open the payment under Transactions in the Wasla app to refund it again."
    )
    return EmailContent(
        subject=f"{heading}: {amount}",
        heading=heading,
        highlight=amount,
        paragraphs=[message],
        rows=build_payment_rows(refund.transaction),
    )
