"""Steps that the merchant and payout tests share."""

import io
import re
from datetime import timedelta

from PIL import Image

from tests.support.tasks import run_task
from wasla.database import db
from wasla.payouts.tasks import reconcile_due_merchants

UAE_IBAN = "AE070331234567890123456"
# The sandbox returns a payout to an account that ends in 0000.
CLOSED_IBAN = "AE050331234567890120000"
# Exchange rates, and the ids of processed events.
SHARED_TABLE_NAMES = ("supported_currencies", "webhook_events")


def request_confirmation_code(client, inbox):
    assert client.post("/auth/request-confirmation-code").status_code == 204
    return re.search(r"\d{6}", inbox.messages[-1]["Subject"])[0]


def change_bank_account(client, inbox, **details):
    body = {"holderName": "Bloom & Bay", "code": request_confirmation_code(client, inbox)}
    return client.put("/merchant/bank-account", json={**body, **(details or {"iban": UAE_IBAN})})


def build_image(size=(40, 20), image_format="PNG", mode="RGB", **save_options):
    output = io.BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def upload_logo(client, content=None):
    file = (io.BytesIO(build_image() if content is None else content), "logo.png")
    return client.put("/merchant/logo", data={"file": file})


def settle_and_deliver(sandbox):
    sandbox.settle_payments()
    sandbox.deliver_webhooks()


def pass_days(sandbox, clock, day_count):
    """Settle today's payments, then move the clock and the payouts on by `day_count` days."""
    settle_and_deliver(sandbox)
    clock.shift(timedelta(days=day_count))
    settle_and_deliver(sandbox)


def run_merchant_reconciler():
    run_task(reconcile_due_merchants)


def dump_database():
    """Return the rows of every table that holds users' data, as sets of text by table name."""
    tables = [table for table in db.metadata.sorted_tables if table.name not in SHARED_TABLE_NAMES]
    dump = {
        table.name: set(map(str, map(tuple, db.session.execute(table.select()))))
        for table in tables
    }
    db.session.commit()
    return dump
