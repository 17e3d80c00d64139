"""Invoices that are created through the API, and steps that their tests share."""

import io
from uuid import UUID

from tests.support.factories import pay_payable
from tests.support.sandbox import VISA
from tests.support.tasks import run_task
from wasla.database import db
from wasla.invoices import tasks
from wasla.invoices.models import Invoice
from wasla.mail.tasks import deliver_due_emails

ITEMS = [{"name": "Lobby flowers", "qty": 2, "unitMinor": 50000}]
PDF_CONTENT = b"%PDF-1.7\n%%EOF\n"


def build_invoice_body(customer, **fields):
    return {"customerId": str(customer.id), "items": ITEMS, **fields}


def create_draft(client, customer, **fields):
    response = client.post("/invoices", json=build_invoice_body(customer, **fields))
    assert response.status_code == 201, response.json
    return response.json


def post_action(client, invoice, action, **body):
    return client.post(f"/invoices/{invoice['id']}/{action}", json=body or None)


def create_sent_invoice(client, customer, **fields):
    response = post_action(client, create_draft(client, customer, **fields), "send")
    assert response.status_code == 200, response.json
    return response.json


def get_invoice(client, invoice):
    return client.get(f"/invoices/{invoice['id']}").json


def load_invoice_row(invoice):
    return db.session.get_one(Invoice, UUID(invoice["id"]), populate_existing=True)


def pay_invoice(sandbox, invoice, card_number=VISA):
    return pay_payable(sandbox, load_invoice_row(invoice), card_number)


def upload_file(client, invoice, file_name="quote.pdf", content=PDF_CONTENT, **query):
    return client.post(
        f"/invoices/{invoice['id']}/attachments",
        data={"file": (io.BytesIO(content), file_name)},
        query_string=query,
    )


def get_error(response):
    return response.status_code, response.json["code"]


def run_scheduler():
    """Run every periodic invoice task, then deliver the emails."""
    run_task(tasks.issue_recurring_invoices)
    run_task(tasks.mark_overdue_invoices)
    run_task(tasks.queue_due_reminders)
    run_task(deliver_due_emails)


def bind_task(app, task):
    """Return a function that runs `task` on another thread, as a second worker would."""

    def run_in_app_context():
        with app.app_context():
            task()

    return run_in_app_context
