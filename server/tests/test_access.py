"""Who may call each route of openapi.json.

The business has two stores, and its records are in the first. The callers are:

    owner, manager   have all stores
    store_mgr        a manager of the first store only
    other_mgr        a manager of the second store only
    author           staff of the first store, who made every record that staff can make
    colleague        other staff of the first store
    outsider         the owner of another business
    removed          a former manager whose access token is still valid
    no_token         not signed in

"ok" is success. "hidden" is a successful list, total or export that leaves the record out.
"""

import json
import re
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from string import Template
from uuid import uuid4

import pytest
from PIL import Image

from tests.invoices.factories import ITEMS, PDF_CONTENT
from tests.support.access_records import INVOICE_MINOR, PAYMENT_MINOR, Business, Records

POLICY_TABLE = """
policy          owner manager store_mgr other_mgr author colleague outsider removed no_token
public          ok    ok      ok        ok        ok     ok        ok       ok      ok
signed_in       ok    ok      ok        ok        ok     ok        ok       ok      401
no_business     409   409     409       409       409    409       409      ok      401
members         ok    ok      ok        ok        ok     ok        ok       403     401
managers        ok    ok      ok        ok        403    403       ok       403     401
all_stores      ok    ok      403       403       403    403       ok       403     401
owner           ok    403     403       403       403    403       ok       403     401
leave           403   ok      ok        ok        ok     ok        403      403     401
delete_login    403   ok      ok        ok        ok     ok        403      ok      401

record          ok    ok      ok        404       ok     404       404      403     401
record_list     ok    ok      ok        hidden    ok     hidden    hidden   403     401
refund          ok    ok      ok        404       403    404       404      403     401
manager_record  ok    ok      ok        404       404    404       404      403     401
manager_list    ok    ok      ok        hidden    403    403       hidden   403     401
invoice_list    ok    ok      ok        hidden    hidden hidden    hidden   403     401
new_invoice     ok    ok      ok        ok        403    403       422      403     401
payout          ok    ok      404       404       404    404       404      403     401
payout_list     ok    ok      403       403       403    403       hidden   403     401
customer        ok    ok      ok        ok        ok     404       404      403     401
customer_list   ok    ok      ok        ok        ok     hidden    hidden   403     401
customer_total  ok    ok      ok        hidden    ok     404       404      403     401
delete_customer ok    ok      ok        ok        403    404       404      403     401
store           ok    ok      ok        404       403    403       404      403     401
store_list      ok    ok      ok        hidden    ok     ok        hidden   403     401
invite          ok    ok      ok        403       403    403       403      403     401
"""
HEADER, *ROWS = (line.split() for line in POLICY_TABLE.splitlines() if line)
CALLERS = HEADER[1:]
POLICIES = {policy: dict(zip(CALLERS, outcomes, strict=True)) for policy, *outcomes in ROWS}


@dataclass(frozen=True)
class Case:
    """`$name` in `request`, `body` or `shows` is replaced by that value of Records."""

    request: str
    policy: str
    body: dict | None = None
    file: bytes | None = None
    # Text that the response contains if the caller sees the record.
    shows: object = None
    # The refusal of a wrong code or signature, which only an admitted caller gets.
    ok_error: str | None = None
    changes_caller: bool = False

    @property
    def is_read(self):
        return self.request.startswith("GET")


def create_png():
    content = BytesIO()
    Image.new("RGB", (64, 64)).save(content, "PNG")
    return content.getvalue()


BANK = {"holderName": "Bloom & Bay", "iban": "AE070331234567890123456"}
CHARGE = {"amountMinor": 1000, "currency": "AED", "method": "qr"}
CODE = {"code": "wrong"}
EMAIL = {"email": "$unique@example.com"}
INVOICE = {"customerId": "$customer", "items": ITEMS}
LINK = {"title": "Peonies", "items": ITEMS}
NAME = {"name": "$unique"}
NOTE = {"body": "Leave with reception"}
TOKEN = {"refreshToken": "unknown"}

CASES = [
    Case("POST /auth/request-code", "public", EMAIL),
    Case("POST /auth/verify", "public", EMAIL | CODE, ok_error="code_expired"),
    Case("POST /auth/refresh", "public", TOKEN, ok_error="unauthorized"),
    Case("POST /auth/sign-out", "public", TOKEN),
    Case("POST /webhooks/payments", "public", {}, ok_error="bad_request"),
    Case("POST /auth/request-confirmation-code", "signed_in"),
    Case("GET /currencies", "signed_in"),
    Case("GET /fees", "signed_in"),
    Case("GET /me", "signed_in"),
    Case("PATCH /me", "members", NAME),
    Case("DELETE /me", "delete_login", changes_caller=True),
    # The business
    Case("POST /merchant", "no_business", NAME | {"country": "AE"}, changes_caller=True),
    Case("PATCH /merchant", "managers", NAME),
    Case("PUT /merchant/logo", "managers", file=create_png()),
    Case("DELETE /merchant/logo", "managers"),
    Case("GET /merchant/settlement-currency", "managers"),
    Case("POST /merchant/processor/connect", "owner"),
    Case("POST /merchant/processor/sync", "owner"),
    Case("GET /merchant/bank-account", "owner"),
    Case("POST /merchant/bank-account/validate", "owner", BANK),
    Case("PUT /merchant/bank-account", "owner", BANK | CODE, ok_error="code_incorrect"),
    Case("GET /merchant/deletion-blockers", "owner"),
    Case("POST /merchant/delete", "owner", CODE, ok_error="code_incorrect"),
    # Payouts
    Case("GET /payouts", "payout_list", shows="$payout"),
    Case("GET /payouts/summary", "payout_list", shows="$payout"),
    Case("GET /payouts/$payout", "payout"),
    Case("GET /payouts/$payout/entries", "payout"),
    # Charges and links
    Case("POST /quotes", "members", {"currency": "AED", "items": ITEMS}),
    Case("POST /charges", "members", CHARGE),
    Case("GET /charges/$charge", "record"),
    Case(
        "POST /charges/$charge/attempts",
        "record",
        {"method": "keyed", "paymentToken": "$card_token"},
    ),
    Case("POST /charges/$charge/confirm", "record"),
    Case("POST /charges/$charge/cancel-attempt", "record"),
    Case("GET /links", "record_list", shows="$link"),
    Case("POST /links", "members", LINK),
    Case("POST /link-previews", "members", LINK),
    Case("GET /links/$link", "record"),
    Case("PUT /links/$link", "record", LINK),
    Case("POST /links/$link/void", "record"),
    Case("GET /payables?q=peony", "record_list", shows="$link"),
    Case("GET /payables", "invoice_list", shows="$invoice"),
    Case("GET /payables/recent-payments", "record_list", shows="$transaction"),
    Case("GET /payables/$link/notes", "record"),
    Case("GET /payables/$invoice/notes", "manager_record"),
    Case("POST /payables/$link/notes", "record", NOTE),
    # Invoices
    Case("GET /invoices", "manager_list", shows="$invoice"),
    Case("GET /invoices/totals", "manager_list", shows=INVOICE_MINOR),
    Case(
        "GET /invoices/recurrence-dates?issueDate=2040-01-31&recurrence=monthly&recurrenceCount=3",
        "managers",
    ),
    Case("POST /invoices", "new_invoice", INVOICE),
    Case("GET /invoices/$invoice", "manager_record"),
    Case("PUT /invoices/$draft", "manager_record", INVOICE),
    Case("DELETE /invoices/$draft", "manager_record"),
    Case("POST /invoices/$draft/send", "manager_record"),
    Case("POST /invoices/$invoice/resend", "manager_record"),
    Case("POST /invoices/$invoice/duplicate", "manager_record", {}),
    Case("POST /invoices/$invoice/mark-paid", "manager_record", {"method": "cash"}),
    Case("POST /invoices/$invoice/mark-unpaid", "manager_record"),
    Case("POST /invoices/$invoice/void", "manager_record"),
    Case("POST /invoices/$draft/attachments", "manager_record", file=PDF_CONTENT),
    Case("GET /invoices/$draft/attachments/$attachment", "manager_record"),
    Case("DELETE /invoices/$draft/attachments/$attachment", "manager_record"),
    # Transactions
    Case("GET /transactions", "record_list", shows="$transaction"),
    Case("GET /transactions?q=peony", "record_list", shows="$transaction"),
    Case("GET /transactions?customerId=$customer", "record_list", shows="$transaction"),
    Case("GET /transactions?storeId=$store", "record_list", shows="$transaction"),
    Case("GET /transactions/totals", "record_list", shows=PAYMENT_MINOR),
    Case("GET /transactions/summary", "record_list", shows=PAYMENT_MINOR),
    Case("GET /transactions/export", "record_list", shows="Peony bouquet"),
    Case("GET /transactions/$transaction", "record"),
    Case("GET /transactions/$transaction/notes", "record"),
    Case("POST /transactions/$transaction/notes", "record", NOTE),
    Case("GET /transactions/$transaction/receipts", "record"),
    Case("POST /transactions/$transaction/receipts", "record", {}),
    Case("GET /transactions/$transaction/refunds", "record"),
    Case("POST /transactions/$transaction/refunds", "refund", {"reason": "returned"}),
    Case("GET /tax-documents?transactionId=$transaction", "record"),
    Case("GET /tax-documents?payableId=$invoice", "invoice_list", shows="fileName"),
    Case("GET /tax-documents/$tax_document/pdf", "record"),
    # Customers
    Case("GET /customers", "customer_list", shows="$customer"),
    Case("GET /customers?q=layla", "customer_list", shows="$customer"),
    Case("POST /customers", "members", NAME),
    Case("GET /customers/$customer", "customer_total", shows=PAYMENT_MINOR),
    Case("PATCH /customers/$customer", "customer", NAME),
    Case("DELETE /customers/$customer", "delete_customer"),
    Case("POST /customers/import", "managers", file=b"name,phone\nOmar,0501234567"),
    Case("POST /customers/import-contacts", "managers", {"contacts": []}),
    # Team
    Case("GET /members", "manager_list", shows="$member"),
    Case("POST /members", "invite", EMAIL | {"role": "staff", "storeIds": ["$store"]}),
    Case("PATCH /members/$member", "manager_record", {"role": "manager"}),
    Case("DELETE /members/$member", "manager_record"),
    Case("POST /members/$invited_member/resend", "manager_record"),
    Case("POST /members/me/leave", "leave", changes_caller=True),
    Case("GET /stores", "store_list", shows="$store"),
    Case("POST /stores", "all_stores", NAME),
    Case("PATCH /stores/$store", "store", NAME),
]


def get_outcome(client, case, records):
    method, path = Template(case.request).substitute(records).split()
    shown_text = Template(str(case.shows)).substitute(records)
    options = {"headers": {"Idempotency-Key": str(uuid4())}}
    if case.file:
        options["data"] = {"file": (BytesIO(case.file), "upload")}
    elif case.body is not None:
        options["json"] = json.loads(Template(json.dumps(case.body)).substitute(records))

    response = client.open(path, method=method, buffered=True, **options)

    if response.status_code >= 300:
        return "ok" if response.json["code"] == case.ok_error else str(response.status_code)
    if case.shows and not re.search(rf"\b{shown_text}\b", response.text):
        return "hidden"
    return "ok"


def list_violations(caller, outcomes):
    return [
        f"{case.request}: expected {expected}, got {outcome}"
        for case, outcome in outcomes
        if outcome != (expected := POLICIES[case.policy][caller])
    ]


@pytest.fixture
def business(sandbox, owner):
    return Business(sandbox, owner)


def test_every_route_has_a_case():
    document = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())
    routes = {
        f"{method.upper()} {re.sub(r'{[^}]+}', '*', path)}"
        for path, operations in document["paths"].items()
        for method in operations.keys() - {"parameters"}
    }

    assert {re.sub(r"\$\w+", "*", case.request.partition("?")[0]) for case in CASES} == routes


@pytest.mark.parametrize("caller", CALLERS)
def test_reads_follow_the_policy(business, caller):
    client, records = business.create_client(caller), Records(business)
    # Totals name no record in their request, so these must exist beforehand.
    assert records.transaction.is_captured
    assert records.invoice["state"] == "sent"

    outcomes = [(case, get_outcome(client, case, records)) for case in CASES if case.is_read]

    assert list_violations(caller, outcomes) == []


@pytest.mark.parametrize("caller", CALLERS)
def test_writes_follow_the_policy(business, caller):
    client, records = business.create_client(caller), Records(business)
    outcomes = []

    for case in CASES:
        if case.is_read:
            continue
        outcome = get_outcome(client, case, records)
        outcomes.append((case, outcome))
        if outcome == "ok":
            # The request may have changed or deleted its records, or ended the membership.
            records = Records(business)
            if case.changes_caller:
                business.author = business.create_staff()
                client = business.create_client(caller)

    assert list_violations(caller, outcomes) == []
