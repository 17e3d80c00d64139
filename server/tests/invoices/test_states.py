import pytest

from tests.invoices.factories import (
    create_draft,
    create_sent_invoice,
    get_error,
    get_invoice,
    load_invoice_row,
    pay_invoice,
    post_action,
    run_scheduler,
)
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_client,
    create_customer,
    create_member,
    create_owner,
    create_store,
)
from tests.support.sandbox import CHALLENGE_CARD, DECLINED_CARD
from wasla.errors import ConflictError
from wasla.merchants.models import Country
from wasla.team.models import Role


def attempt_payment(app, sandbox, invoice):
    """Pay on the calling thread, and return whether the attempt was admitted."""
    with app.app_context():
        try:
            pay_invoice(sandbox, invoice)
        except ConflictError:
            return False
        return True


@pytest.mark.parametrize(
    ("country", "last_minute", "overdue_from"),
    [
        (Country.AE, "2027-01-31T19:59Z", "2027-01-31T20:00Z"),
        (Country.SA, "2027-01-31T20:59Z", "2027-01-31T21:00Z"),
    ],
)
def test_invoice_is_overdue_from_the_merchants_midnight(
    sandbox, move_clock, country, last_minute, overdue_from
):
    owner = create_owner(sandbox, country=country)
    client = create_client(owner)
    invoice = create_sent_invoice(client, create_customer(owner), dueDate="2027-01-31")
    states = []

    for timestamp in (last_minute, overdue_from):
        move_clock(timestamp)
        run_scheduler()
        states.append((load_invoice_row(invoice).state, get_invoice(client, invoice)["state"]))

    assert states == [("sent", "sent"), ("overdue", "overdue")]


def test_invoice_reads_as_overdue_before_the_task_runs(client, customer, move_clock):
    invoice = create_sent_invoice(client, customer, dueDate="2027-01-31")

    move_clock("2027-01-31T20:00Z")

    assert get_invoice(client, invoice)["state"] == "overdue"


def test_draft_never_becomes_overdue(client, customer, move_clock):
    draft = create_draft(client, customer)

    move_clock("2027-03-01T08:00Z")
    run_scheduler()

    assert get_invoice(client, draft)["state"] == "draft"


def test_overdue_invoice_stays_payable(client, customer, sandbox, move_clock):
    invoice = create_sent_invoice(client, customer, remindersOn=False)
    move_clock("2027-03-01T08:00Z")
    run_scheduler()

    pay_invoice(sandbox, invoice)

    event_types = [event["type"] for event in get_invoice(client, invoice)["timeline"]]
    assert event_types == ["created", "sent", "overdue", "paid"]


def test_draft_is_not_payable(app, client, customer, sandbox):
    assert not attempt_payment(app, sandbox, create_draft(client, customer))


def test_decline_leaves_the_invoice_open(client, customer, sandbox):
    invoice = create_sent_invoice(client, customer)

    pay_invoice(sandbox, invoice, DECLINED_CARD)

    assert get_invoice(client, invoice)["state"] == "sent"


def test_two_payments_at_the_same_instant_charge_once(app, client, customer, sandbox):
    invoice = create_sent_invoice(client, customer)

    run_concurrently(*[lambda: attempt_payment(app, sandbox, invoice)] * 2)

    assert len(sandbox.list_captured_payments()) == 1


def test_paid_invoice_cannot_be_voided(client, customer, sandbox):
    invoice = create_sent_invoice(client, customer)
    pay_invoice(sandbox, invoice)

    assert get_error(post_action(client, invoice, "void")) == (409, "already_paid")


def test_void_invoice_cannot_be_sent(client, customer):
    draft = create_draft(client, customer)
    post_action(client, draft, "void")

    assert get_error(post_action(client, draft, "send")) == (409, "invoice_void")


@pytest.mark.parametrize("method", ["cash", "bank_transfer"])
def test_marking_as_paid_records_the_method_and_no_transaction(client, customer, method):
    invoice = create_sent_invoice(client, customer)

    paid = post_action(client, invoice, "mark-paid", method=method).json

    assert (paid["state"], paid["manualPaymentMethod"]) == ("paid", method)
    assert client.get("/transactions").json["items"] == []


def test_repeated_mark_as_paid_changes_nothing(client, customer):
    invoice = create_sent_invoice(client, customer)

    first, second = (post_action(client, invoice, "mark-paid", method="cash") for _ in range(2))

    assert first.json == second.json


def test_invoice_paid_by_card_cannot_be_marked_as_paid(client, customer, sandbox):
    invoice = create_sent_invoice(client, customer)
    pay_invoice(sandbox, invoice)

    response = post_action(client, invoice, "mark-paid", method="cash")

    assert get_error(response) == (409, "already_paid")


@pytest.mark.parametrize(("action", "body"), [("void", {}), ("mark-paid", {"method": "cash"})])
class TestClosingAnInvoice:
    def test_is_refused_while_a_payment_is_pending(self, client, customer, sandbox, action, body):
        invoice = create_sent_invoice(client, customer)
        pay_invoice(sandbox, invoice, CHALLENGE_CARD)

        response = post_action(client, invoice, action, **body)

        assert get_error(response) == (409, "payment_in_progress")

    def test_or_a_simultaneous_payment_wins(self, app, client, customer, sandbox, action, body):
        for _ in range(5):
            invoice = create_sent_invoice(client, customer)

            is_paid, response = run_concurrently(
                lambda invoice=invoice: attempt_payment(app, sandbox, invoice),
                lambda invoice=invoice: post_action(client, invoice, action, **body),
            )

            assert (is_paid, response.status_code) in [(True, 409), (False, 200)]


def test_totals_count_only_unpaid_sent_invoices(client, customer, sandbox):
    create_sent_invoice(client, customer)
    create_sent_invoice(client, customer, issueDate="2027-01-01", dueDate="2027-01-09")
    create_draft(client, customer)
    create_sent_invoice(client, customer, recurrence="monthly", issueDate="2027-02-01")
    post_action(client, create_sent_invoice(client, customer), "void")
    pay_invoice(sandbox, create_sent_invoice(client, customer))

    assert client.get("/invoices/totals").json == {
        "currency": "AED",
        "outstandingMinor": 200000,
        "outstandingCount": 2,
        "overdueMinor": 100000,
        "overdueCount": 1,
        "isIndicative": False,
        "unconvertedCount": 0,
    }


def test_totals_convert_other_currencies(client, customer):
    for currency, unit_minor in [("USD", 40000), ("SAR", 10000)]:
        items = [{"name": "Roses", "unitMinor": unit_minor}]
        create_sent_invoice(client, customer, currency=currency, items=items)

    totals = client.get("/invoices/totals").json

    assert (totals["outstandingMinor"], totals["isIndicative"]) == (146900 + 9793, True)


def test_totals_cover_only_the_managers_stores(client, owner, customer):
    store = create_store(owner.merchant)
    create_sent_invoice(client, customer)
    create_sent_invoice(client, customer, storeId=str(store.id))

    manager_client = create_client(create_member(owner.merchant, Role.MANAGER, [store]))

    assert manager_client.get("/invoices/totals").json["outstandingCount"] == 1
