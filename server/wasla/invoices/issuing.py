"""What happens to a single invoice at Send, and to each child of a series. Nothing here commits."""

from wasla.clock import get_utc_now
from wasla.customers.models import Customer
from wasla.invoices.models import Invoice
from wasla.invoices.queries import INVOICE_EMAIL
from wasla.invoices.reminders import schedule_reminders
from wasla.mail.outbox import queue_email
from wasla.payables.models import PayableState
from wasla.search import build_search_text
from wasla.tax_documents.service import issue_invoice_document


def copy_recipient(invoice: Invoice, customer: Customer) -> None:
    """A customer without an email keeps the copied one, so that a running series can deliver."""
    invoice.recipient_name = customer.name
    invoice.recipient_email = customer.email or invoice.recipient_email
    invoice.recipient_address = customer.address
    invoice.recipient_tax_number = customer.tax_number


def update_search_text(invoice: Invoice) -> None:
    invoice.search_text = build_search_text(
        invoice.number,
        invoice.title,
        invoice.recipient_name,
        *(item.name for item in invoice.items),
    )


def queue_invoice_email(invoice: Invoice) -> None:
    queue_email(
        INVOICE_EMAIL,
        merchant_id=invoice.merchant_id,
        resource_id=invoice.id,
        to_email=invoice.delivery_email,
        language=invoice.language,
    )


def issue_invoice(invoice: Invoice) -> None:
    """Number the locked or newly flushed `invoice`, and queue its email and reminders."""
    document = issue_invoice_document(invoice)
    invoice.title = invoice.title or document.number
    invoice.state = PayableState.SENT
    invoice.sent_at = get_utc_now()
    update_search_text(invoice)
    queue_invoice_email(invoice)
    if invoice.reminders_on:
        schedule_reminders(invoice)
