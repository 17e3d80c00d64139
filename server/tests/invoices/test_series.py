import pytest

from tests.invoices.factories import (
    bind_task,
    create_draft,
    create_sent_invoice,
    get_error,
    get_invoice,
    pay_invoice,
    post_action,
    run_scheduler,
    upload_file,
)
from tests.support.concurrency import run_concurrently
from wasla.database import db
from wasla.errors import ConflictError
from wasla.gateway.interface import AccountStatus
from wasla.invoices.tasks import issue_recurring_invoices

MONTHLY = {"recurrence": "monthly", "recurrenceCount": 3}


def list_children(client, template):
    """Return the children of `template`, oldest first."""
    return get_invoice(client, template)["children"][::-1]


def list_issue_dates(client, template):
    return [child["issueDate"] for child in list_children(client, template)]


def test_acceptance_8_monthly_invoice_with_count_3_has_exactly_3_children(
    client, customer, inbox, move_clock
):
    """acceptance 8: three scheduler runs of a monthly invoice with count 3 give 3 children."""
    template = create_sent_invoice(client, customer, remindersOn=False, **MONTHLY)

    for run_date in ("2027-01-10", "2027-02-10", "2027-03-10"):
        move_clock(f"{run_date}T09:00Z")
        run_scheduler()

    assert list_issue_dates(client, template) == ["2027-01-10", "2027-02-10", "2027-03-10"]
    assert len(inbox.messages) == 3


def test_series_ends_at_its_count(client, customer, move_clock):
    template = create_sent_invoice(client, customer, remindersOn=False, **MONTHLY)

    move_clock("2028-01-10T08:00Z")
    run_scheduler()

    ended = get_invoice(client, template)
    assert (len(ended["children"]), ended["nextIssueDate"], ended["state"]) == (3, None, "sent")


def test_series_includes_its_end_date(client, customer, move_clock):
    template = create_sent_invoice(
        client, customer, recurrence="weekly", recurrenceEnd="2027-01-17"
    )

    move_clock("2027-03-01T08:00Z")
    run_scheduler()

    assert list_issue_dates(client, template) == ["2027-01-10", "2027-01-17"]


def test_late_and_repeated_runs_keep_month_end_dates(client, customer, move_clock):
    template = create_sent_invoice(client, customer, issueDate="2027-01-31", **MONTHLY)

    for run_date in ("2027-01-31", "2027-03-03", "2027-03-03", "2027-03-31", "2027-03-31"):
        move_clock(f"{run_date}T08:00Z")
        run_scheduler()

    assert list_issue_dates(client, template) == ["2027-01-31", "2027-02-28", "2027-03-31"]


def test_overlapping_runs_issue_each_child_once(app, client, customer, move_clock, caplog):
    template = create_sent_invoice(client, customer, **MONTHLY)
    move_clock("2027-03-10T08:00Z")

    run_concurrently(*[bind_task(app, issue_recurring_invoices)] * 4)

    numbers = [child["number"] for child in list_children(client, template)]
    assert numbers == ["INV-0001", "INV-0002", "INV-0003"]
    assert [record for record in caplog.records if record.levelname == "ERROR"] == []


def test_send_issues_the_first_child_when_the_series_starts_today(client, customer):
    template = create_sent_invoice(client, customer, **MONTHLY)

    assert (template["number"], template["nextIssueDate"]) == (None, "2027-02-10")
    assert [child["number"] for child in template["children"]] == ["INV-0001"]


def test_future_series_waits_for_the_merchants_midnight(client, customer, move_clock):
    template = create_sent_invoice(client, customer, issueDate="2027-02-01", **MONTHLY)
    child_counts = []

    for timestamp in ("2027-01-31T19:59Z", "2027-01-31T20:00Z"):
        move_clock(timestamp)
        run_scheduler()
        child_counts.append(len(list_children(client, template)))

    assert child_counts == [0, 1]


def test_child_keeps_the_term_items_and_attachments(client, customer, move_clock):
    template = create_draft(client, customer, dueDate="2027-01-17", taxPct="5", **MONTHLY)
    upload_file(client, template, "contract.pdf")
    post_action(client, template, "send")
    move_clock("2027-02-10T08:00Z")

    run_scheduler()

    child = get_invoice(client, list_children(client, template)[1])
    assert (child["dueDate"], child["amountMinor"]) == ("2027-02-17", 105000)
    assert child["items"] == template["items"]
    assert [attachment["fileName"] for attachment in child["attachments"]] == ["contract.pdf"]


def test_combined_list_names_a_childs_series(client, customer):
    template = create_sent_invoice(client, customer, **MONTHLY)

    child_row = client.get("/payables").json["items"][0]

    assert child_row["parent"] == {"id": template["id"], **MONTHLY}


def test_template_is_not_payable(client, customer, sandbox):
    template = create_sent_invoice(client, customer, **MONTHLY)

    with pytest.raises(ConflictError, match="no longer be paid"):
        pay_invoice(sandbox, template)


def test_template_cannot_be_marked_as_paid(client, customer):
    template = create_sent_invoice(client, customer, **MONTHLY)

    response = post_action(client, template, "mark-paid", method="cash")

    assert get_error(response) == (409, "invoice_is_template")


def test_voiding_the_template_stops_future_children_only(client, customer, move_clock):
    template = create_sent_invoice(client, customer, dueDate="2027-06-01", **MONTHLY)

    post_action(client, template, "void")
    move_clock("2027-03-10T08:00Z")
    run_scheduler()

    assert [child["state"] for child in list_children(client, template)] == ["sent"]


def test_series_waits_while_the_processor_is_not_enabled(client, owner, customer, move_clock):
    template = create_sent_invoice(client, customer, **MONTHLY)
    move_clock("2027-02-10T08:00Z")
    child_counts = []

    for status in (AccountStatus.RESTRICTED, AccountStatus.ENABLED):
        owner.merchant.processor_status = status
        db.session.commit()
        run_scheduler()
        child_counts.append(len(list_children(client, template)))

    assert child_counts == [1, 2]


def test_series_outlives_its_customer(client, customer, inbox, move_clock):
    create_sent_invoice(client, customer, remindersOn=False, **MONTHLY)
    client.delete(f"/customers/{customer.id}")
    move_clock("2027-02-10T08:00Z")

    run_scheduler()

    assert len(inbox.list_messages("accounts@example.com")) == 2


def test_series_that_would_send_13_invoices_at_once_is_refused(client, customer):
    draft = create_draft(client, customer, recurrence="monthly", issueDate="2026-01-10")

    assert get_error(post_action(client, draft, "send")) == (422, "series_too_old")


@pytest.mark.parametrize(
    ("recurrence", "expected_dates"),
    [
        ("weekly", ["2028-02-29", "2028-03-07", "2028-03-14"]),
        ("monthly", ["2028-02-29", "2028-03-29", "2028-04-29"]),
        ("quarterly", ["2028-02-29", "2028-05-29", "2028-08-29"]),
        ("yearly", ["2028-02-29", "2029-02-28", "2030-02-28"]),
    ],
)
def test_preview_lists_the_coming_dates(client, recurrence, expected_dates):
    query = {"issueDate": "2028-02-29", "recurrence": recurrence, "recurrenceCount": 3}

    preview = client.get("/invoices/recurrence-dates", query_string=query).json

    assert preview == {"dates": expected_dates, "totalCount": 3, "lastDate": expected_dates[-1]}


def test_preview_of_a_series_without_an_end_has_no_count(client):
    preview = client.get("/invoices/recurrence-dates?issueDate=2027-01-10&recurrence=weekly").json

    assert (len(preview["dates"]), preview["totalCount"], preview["lastDate"]) == (12, None, None)
