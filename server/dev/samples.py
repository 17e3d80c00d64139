"""Writes a sample of every email and PDF, and of the pages that only a fault leads to.

Usage: `python -m dev.samples OUTPUT_DIRECTORY LANGUAGE`.
"""

import logging
import sys
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

import flask_migrate
import time_machine
from flask import Flask
from sqlalchemy import select

from dev.demo.business import LOGO_PATH, connect_processor
from dev.demo.clients import Json, MemberClient, PayerClient
from dev.demo.stack import run_stack
from wasla.auth.codes import compose_code_email
from wasla.auth.models import CodePurpose
from wasla.checkout.panels import render_success
from wasla.checkout.rendering import render_public_page
from wasla.database import db
from wasla.i18n import use_language
from wasla.invoices.models import Invoice
from wasla.invoices.queries import INVOICE_EMAIL, REMINDER_EMAIL
from wasla.mail.content import EmailContent
from wasla.mail.models import OutboxEmail
from wasla.mail.outbox import composers
from wasla.mail.smtp import build_message
from wasla.payments.models import Transaction
from wasla.receipts.emails import DUPLICATE_PAYMENT_EMAIL, LATE_PAYMENT_EMAIL, PAID_EMAIL
from wasla.receipts.service import RECEIPT_EMAIL
from wasla.refunds.emails import FAILED_REFUND_EMAIL, REFUND_EMAIL
from wasla.tax_documents.models import TaxDocument
from wasla.tax_documents.pdf import render_pdf
from wasla.team.emails import INVITATION_EMAIL

CARD_NUMBER = "4242424242424242"
PAYER_EMAIL = "layla@example.com"
TEXTS = {
    "en": {
        "merchant": "Bloom & Bay",
        "customer": "Layla Haddad",
        "title": "Peony bouquet",
        "item": "Peony stems",
        "note": "We deliver between 4 and 6 pm.\nCall us to change the time.",
        "long_merchant": "Al Noor International Flowers and Event Decorations Trading",
        "long_customer": "Marina Grand Hotel and Residences Banqueting Services Company",
        "long_title": "Wedding hall arrangements for the main stage and forty tables",
    },
    "ar": {
        "merchant": "ورد الخليج",
        "customer": "ليلى حداد",
        "title": "باقة فاوانيا",
        "item": "أغصان فاوانيا",
        "note": "نوصّل بين 4 و6 مساءً.\nاتصل بنا لتغيير الموعد.",
        "long_merchant": "مؤسسة النور العالمية لتجارة الزهور وتنسيق الحفلات والمناسبات",
        "long_customer": "شركة فندق ومساكن المارينا الكبير لخدمات الضيافة والمؤتمرات",
        "long_title": "تنسيق قاعة الزفاف للمنصة الرئيسية وأربعين طاولة مع الإضاءة",
    },
}


@dataclass(frozen=True)
class Sample:
    file_suffix: str
    merchant: Json
    brand_color: str
    has_logo: bool
    customer_name: str
    document: Json


def list_samples(language: str) -> list[Sample]:
    """A typical sale, and the most crowded: long names, AED 10,000,000.00 and Saudi tax rows."""
    texts = TEXTS[language]
    typical = Sample(
        file_suffix="",
        merchant={"name": texts["merchant"], "country": "AE", "taxNumber": "100123456700003"},
        brand_color="#24594A",
        has_logo=True,
        customer_name=texts["customer"],
        document={
            "title": texts["title"],
            "items": [{"name": texts["item"], "qty": 2, "unitMinor": 6000}],
            "discountType": "pct",
            "discountValue": "10",
            "taxPct": "5",
            "note": texts["note"],
        },
    )
    crowded = Sample(
        file_suffix="-long",
        merchant={"name": texts["long_merchant"], "country": "SA", "taxNumber": "310122393500003"},
        brand_color="#F5D76E",
        has_logo=False,
        customer_name=texts["long_customer"],
        document={
            "title": texts["long_title"],
            "items": [{"name": texts["long_title"], "unitMinor": 869565217}],
            "currency": "AED",
            "taxPct": "15",
        },
    )
    return [typical, crowded]


def create_records(app: Flask, sandbox: Flask, sample: Sample) -> dict[str, UUID]:
    """Return the id of the record that each kind of email is about."""
    owner = MemberClient(app, f"owner{sample.file_suffix}@example.com")
    owner.post("/merchant", sample.merchant)
    profile = {"address": "Shop 12, Al Wasl Road", "brandColor": sample.brand_color}
    owner.send_request("PATCH", "/merchant", json=profile)
    if sample.has_logo:
        owner.send_request("PUT", "/merchant/logo", data={"file": LOGO_PATH.open("rb")})
    connect_processor(owner, sandbox, sample.merchant["country"])

    customer = owner.post("/customers", {"name": sample.customer_name, "email": PAYER_EMAIL})
    invoice_fields = {"customerId": customer["id"], "remindersOn": True}
    invoice_id = owner.post("/invoices", {**sample.document, **invoice_fields})["id"]
    attachment = {"file": (LOGO_PATH.open("rb"), f"{sample.document['title']}.png")}
    owner.send_request("POST", f"/invoices/{invoice_id}/attachments", data=attachment)
    owner.post(f"/invoices/{invoice_id}/send")
    transaction_id = PayerClient(app, sandbox).pay_on_page(
        owner.post("/links", sample.document),
        CARD_NUMBER,
        payer_email=PAYER_EMAIL,
        payer_name=sample.customer_name,
    )
    refund_id = owner.post(f"/transactions/{transaction_id}/refunds", {"amountMinor": 2500})["id"]
    invitation = {"email": f"arjun{sample.file_suffix}@example.com", "role": "staff"}
    member_id = owner.post("/members", {**invitation, "allStores": True})["id"]
    ids_by_kind = {
        INVOICE_EMAIL: invoice_id,
        RECEIPT_EMAIL: transaction_id,
        PAID_EMAIL: transaction_id,
        LATE_PAYMENT_EMAIL: transaction_id,
        DUPLICATE_PAYMENT_EMAIL: transaction_id,
        REFUND_EMAIL: refund_id,
        FAILED_REFUND_EMAIL: refund_id,
        INVITATION_EMAIL: member_id,
    }
    return {kind: UUID(resource_id) for kind, resource_id in ids_by_kind.items()}


def compose_emails(
    invoice: Invoice, ids_by_kind: dict[str, UUID]
) -> Iterator[tuple[str, EmailContent]]:
    """Yield (name, content). A registered kind that `ids_by_kind` lacks raises KeyError."""

    def compose_email(kind: str, resource_id: UUID) -> EmailContent:
        email = OutboxEmail(merchant_id=invoice.merchant_id, resource_id=resource_id)
        return composers[kind](email)

    for kind in sorted(composers.keys() - {REMINDER_EMAIL}):
        yield kind, compose_email(kind, ids_by_kind[kind])
    for index, reminder in enumerate(invoice.reminders, start=1):
        with time_machine.travel(reminder.send_at.timestamp()):
            content = compose_email(REMINDER_EMAIL, reminder.id)
        yield f"{REMINDER_EMAIL}_{index}", content


def write_email(path: Path, content: EmailContent) -> None:
    path.write_text(build_message(PAYER_EMAIL, content).html, encoding="utf-8")


def write_sample(output_directory: Path, sample: Sample, ids_by_kind: dict[str, UUID]) -> None:
    invoice = db.session.get_one(Invoice, ids_by_kind[INVOICE_EMAIL])
    for name, content in compose_emails(invoice, ids_by_kind):
        write_email(output_directory / f"{name}{sample.file_suffix}.html", content)
    documents = db.session.scalars(select(TaxDocument).filter_by(merchant_id=invoice.merchant_id))
    for document in documents:
        path = output_directory / f"{document.kind}{sample.file_suffix}.pdf"
        path.write_bytes(render_pdf(document))


def write_fault_pages(page_directory: Path, transaction_id: UUID) -> None:
    """Needs a request context. The change to the transaction is not committed."""
    transaction = db.session.get_one(Transaction, transaction_id)
    transaction.is_duplicate = True
    responses = {
        "duplicate": render_success(transaction.source, transaction),
        "error": render_public_page("checkout/templates/error.html"),
    }
    page_directory.mkdir(exist_ok=True)
    for name, response in responses.items():
        (page_directory / f"{name}.html").write_bytes(response.data)


def write_samples(output_directory: Path, language: str) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory() as data_directory, run_stack(Path(data_directory)) as (app, sandbox):
        with app.app_context():
            flask_migrate.upgrade()
        for sample in list_samples(language):
            with use_language(language):
                ids_by_kind = create_records(app, sandbox, sample)
                with app.app_context():
                    write_sample(output_directory, sample, ids_by_kind)
        with app.test_request_context(), use_language(language):
            write_fault_pages(output_directory / "pages", ids_by_kind[RECEIPT_EMAIL])
            for purpose in CodePurpose:
                content = compose_code_email("482913", purpose)
                write_email(output_directory / f"{purpose}_code.html", content)


if __name__ == "__main__":
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    write_samples(Path(sys.argv[1]), sys.argv[2])
