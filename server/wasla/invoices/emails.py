from dataclasses import replace

from wasla.database import db
from wasla.formatting import SummaryRow, format_date, format_money, isolate_text
from wasla.i18n import _, ngettext
from wasla.invoices.dates import get_local_today
from wasla.invoices.models import Invoice, Reminder
from wasla.invoices.queries import INVOICE_EMAIL, REMINDER_EMAIL
from wasla.invoices.reminders import is_deliverable
from wasla.mail.content import (
    EmailAttachment,
    EmailButton,
    EmailContent,
    EmailSection,
    list_note_sections,
)
from wasla.mail.models import OutboxEmail
from wasla.mail.outbox import register_composer
from wasla.payables.models import PayableState
from wasla.tax_documents.models import TaxDocument
from wasla.tax_documents.pdf import render_pdf
from wasla.tax_documents.presentation import (
    list_reference_rows,
    list_titles,
    list_total_rows,
)
from wasla.tax_documents.queries import find_document

# Keeps the email short. The PDF has every item, the seller and the buyer.
MAX_ITEM_ROW_COUNT = 5


def get_document(invoice: Invoice) -> TaxDocument:
    document = find_document(payable_id=invoice.id)
    if document is None:
        raise LookupError(f"Invoice {invoice.id} was sent but has no tax document")
    return document


def list_item_rows(invoice: Invoice) -> list[SummaryRow]:
    rows = [
        SummaryRow(
            f"{item.qty:,} × {isolate_text(item.name)}",
            format_money(item.total_minor, invoice.currency),
        )
        for item in invoice.items[:MAX_ITEM_ROW_COUNT]
    ]
    if other_items := invoice.items[MAX_ITEM_ROW_COUNT:]:
        label = ngettext("%(num)s more item", "%(num)s more items", len(other_items))
        total_minor = sum(item.total_minor for item in other_items)
        rows.append(SummaryRow(label, format_money(total_minor, invoice.currency)))
    return rows


def list_invoice_sections(invoice: Invoice, document: TaxDocument) -> list[EmailSection]:
    first_total_row, *other_total_rows = list_total_rows(document)
    total_rows = [replace(first_total_row, style="divided"), *other_total_rows]
    sections = [
        EmailSection(rows=list_reference_rows(document)),
        EmailSection(rows=list_item_rows(invoice) + total_rows),
        *list_note_sections(invoice.note),
    ]
    if file_names := "\n".join(attachment.file_name for attachment in invoice.attachments):
        sections.append(EmailSection(title=_("Files on the invoice page:"), text=file_names))
    return sections


def build_button(invoice: Invoice) -> EmailButton:
    label = _("View and pay") if invoice.accepts_payment else _("View the invoice")
    return EmailButton(label, f"{invoice.url}?lang={invoice.language}")


def build_pdf_attachment(document: TaxDocument) -> EmailAttachment:
    return EmailAttachment(document.file_name, "application/pdf", render_pdf(document))


def describe_due_date(invoice: Invoice) -> str:
    """The wording follows the day of delivery, which can be later than the scheduled day."""
    day_count = (invoice.due_date - get_local_today(invoice.merchant.time_zone)).days
    if day_count == 0:
        return _("Invoice %(number)s is due today", number=invoice.number)
    if day_count < 0:
        return _("Invoice %(number)s is overdue", number=invoice.number)
    return ngettext(
        "Invoice %(number)s is due tomorrow",
        "Invoice %(number)s is due in %(num)s days",
        day_count,
        number=invoice.number,
    )


@register_composer(INVOICE_EMAIL)
def compose_invoice_email(email: OutboxEmail) -> EmailContent | None:
    invoice = db.session.get_one(Invoice, email.resource_id)
    if invoice.state is PayableState.VOID:
        return None
    document = get_document(invoice)
    seller_name = document.content.seller.name
    if invoice.state is PayableState.PAID:
        introduction = _("Here is your copy of this invoice. It has been paid, thank you.")
    else:
        introduction = _(
            "%(seller)s has sent you an invoice, due on %(date)s. A PDF copy is attached.",
            seller=isolate_text(seller_name),
            date=format_date(invoice.due_date),
        )
    return EmailContent(
        merchant=invoice.merchant,
        subject=_("Invoice %(number)s from %(seller)s", number=invoice.number, seller=seller_name),
        heading=" · ".join(list_titles(document)) if document.is_tax_document else _("Invoice"),
        highlight=format_money(invoice.amount_minor, invoice.currency),
        paragraphs=[
            _("Hello %(name)s,", name=isolate_text(invoice.recipient_name)),
            introduction,
        ],
        button=build_button(invoice),
        sections=list_invoice_sections(invoice, document),
        attachments=[build_pdf_attachment(document)],
    )


@register_composer(REMINDER_EMAIL)
def compose_reminder_email(email: OutboxEmail) -> EmailContent | None:
    reminder = db.session.get_one(Reminder, email.resource_id)
    if not is_deliverable(reminder):
        return None
    invoice = reminder.invoice
    document = get_document(invoice)
    heading = describe_due_date(invoice)
    amount = format_money(invoice.amount_minor, invoice.currency)
    rows = [*list_reference_rows(document), SummaryRow(_("Amount to pay"), amount, "total")]
    return EmailContent(
        merchant=invoice.merchant,
        subject=_("Reminder: %(heading)s", heading=heading),
        heading=heading,
        highlight=amount,
        paragraphs=[
            _("Hello %(name)s,", name=isolate_text(invoice.recipient_name)),
            _(
                "This is a reminder about your invoice from %(seller)s. You can pay it online.",
                seller=isolate_text(document.content.seller.name),
            ),
        ],
        button=build_button(invoice),
        sections=[EmailSection(rows=rows)],
        footnote=_("If you have already paid, please ignore this reminder."),
    )
