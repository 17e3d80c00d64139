"""A document's wording in the current language, shared by its page, its email and its PDF."""

from wasla.formatting import SummaryRow, format_date, format_money, format_percentage
from wasla.i18n import LANGUAGES, _, get_language, use_language
from wasla.mail.content import EmailSection
from wasla.tax_documents.content import Party
from wasla.tax_documents.models import DocumentKind, TaxDocument


def get_other_language() -> str:
    return next(language for language in LANGUAGES if language != get_language())


def get_title(document: TaxDocument) -> str:
    buyer = document.content.buyer
    if document.kind is DocumentKind.CREDIT_NOTE:
        return _("Tax credit note") if document.is_tax_document else _("Credit note")
    if not document.is_tax_document:
        return _("Invoice")
    is_simplified = document.kind is DocumentKind.RECEIPT and not (buyer and buyer.tax_number)
    return _("Simplified tax invoice") if is_simplified else _("Tax invoice")


def list_titles(document: TaxDocument) -> list[str]:
    """Return the title in the current language, then in the other."""
    with use_language(get_other_language()):
        other_title = get_title(document)
    return [get_title(document), other_title]


def list_party_lines(party: Party) -> list[str]:
    tax_line = party.tax_number and _("Tax number %(number)s", number=party.tax_number)
    return [line for line in (party.name, party.address, tax_line) if line]


def list_reference_rows(document: TaxDocument) -> list[SummaryRow]:
    content = document.content
    rows = [
        SummaryRow(_("Document number"), document.number),
        SummaryRow(_("Date of issue"), format_date(content.issue_date)),
    ]
    if content.due_date:
        rows.append(SummaryRow(_("Payment due"), format_date(content.due_date)))
    if content.original_number:
        rows.append(SummaryRow(_("Original document"), content.original_number))
    return rows


def list_local_tax_rows(document: TaxDocument) -> list[SummaryRow]:
    """Return the VAT in AED or SAR with its rate, when a tax document has another currency."""
    currency, local = document.content.amounts.currency, document.content.local_amounts
    if not document.is_tax_document or currency == local.currency:
        return []
    return [
        SummaryRow(
            _("VAT in %(currency)s", currency=local.currency),
            format_money(local.tax_minor, local.currency),
        ),
        SummaryRow(_("Exchange rate"), f"{currency} 1 = {local.currency} {local.rate:f}"),
    ]


def list_total_rows(document: TaxDocument) -> list[SummaryRow]:
    amounts = document.content.amounts
    tax_label = _("VAT at %(percentage)s", percentage=format_percentage(amounts.tax_pct))
    parts = [
        (_("Total before VAT"), amounts.subtotal_minor - amounts.discount_minor, True),
        (tax_label, amounts.tax_minor, document.is_tax_document),
        (_("Tip, without VAT"), amounts.tip_minor, False),
    ]
    if amounts.discount_minor:
        parts[:0] = [
            (_("Items total"), amounts.subtotal_minor, True),
            (_("Less discount"), -amounts.discount_minor, True),
        ]
    rows = [
        SummaryRow(label, format_money(amount_minor, amounts.currency))
        for label, amount_minor, shows_zero in parts
        if amount_minor or shows_zero
    ]
    total = format_money(amounts.amount_minor, amounts.currency)
    return [*rows, SummaryRow(_("Grand total"), total, "total")]


def build_email_section(document: TaxDocument) -> EmailSection:
    """Return the section that identifies `document`; the caller adds the lines and totals."""
    content = document.content
    rows = list_reference_rows(document) + list_local_tax_rows(document)
    if document.is_tax_document:
        rows.append(SummaryRow(_("Seller"), "\n".join(list_party_lines(content.seller))))
        if content.buyer:
            rows.append(SummaryRow(_("Buyer"), "\n".join(list_party_lines(content.buyer))))
    return EmailSection(title="\n".join(list_titles(document)), rows=rows)
