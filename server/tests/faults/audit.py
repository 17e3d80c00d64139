"""Compares our database with the processor's ledger, the inbox and what clients were told."""

from collections import Counter, defaultdict

from sqlalchemy import NullPool, create_engine, select

from wasla.features import import_feature_modules
from wasla.mail.models import OutboxEmail
from wasla.payments.models import LIVE_STATES, Transaction
from wasla.refunds.models import Refund
from wasla.reports.models import DailyTotal

import_feature_modules("models")


def read_tables(stack, *models):
    with create_engine(
        stack.environment["DATABASE_URL"], poolclass=NullPool
    ).connect() as connection:
        return [connection.execute(select(model.__table__)).all() for model in models]


def has_correct_net(transaction, record):
    request, balance = record["request"], record["balance"]
    return balance is not None and (transaction.net_minor, transaction.settlement_net_minor) == (
        request["amount_minor"] - request["application_fee_minor"] - balance["network_cost_minor"],
        record["payment"]["settlement_amount_minor"] - balance["settlement_fee_minor"],
    )


def audit_payments(transactions, captured_records, sales):
    capture_counts = Counter(
        record["payment"]["amount_minor"] for record in captured_records.values()
    )
    captured = {str(row.id): row for row in transactions if row.captured_at}
    return {
        "double charges": [amount for amount, count in capture_counts.items() if count > 1],
        "missing payments": sorted(captured_records.keys() - captured.keys()),
        "payments unknown to the processor": sorted(captured.keys() - captured_records.keys()),
        "stuck payments": [str(row.id) for row in transactions if row.state in LIVE_STATES],
        "misreported results": [
            sale.amount_minor
            for sale in sales
            if sale.reported_state
            and (sale.reported_state == "succeeded") != (sale.amount_minor in capture_counts)
        ],
        "wrong nets": [
            key
            for key, record in captured_records.items()
            if key in captured and not has_correct_net(captured[key], record)
        ],
    }


def audit_refunds(transactions, refunds, refund_records, sales):
    processor_totals = defaultdict(int)
    for record in refund_records:
        processor_totals[record["request"]["payment_reference"]] += record["refund"]["amount_minor"]
    accepted_totals = {sale.transaction_id: sum(sale.accepted_refunds_minor) for sale in sales}
    return {
        "over-refunds": [
            sale.amount_minor
            for sale in sales
            if sum(sale.accepted_refunds_minor) > sale.amount_minor
        ],
        "stuck or failed refunds": [str(row.id) for row in refunds if row.state != "succeeded"],
        "wrong refund totals": [
            str(row.id)
            for row in transactions
            if not row.refunded_minor
            == processor_totals[str(row.id)]
            == accepted_totals.get(str(row.id), 0)
        ],
    }


def audit_report_totals(daily_totals, captured_records):
    """The report's gross, fees and refunds must be the processor's."""
    records = captured_records.values()
    expected = {
        "gross_minor": sum(record["payment"]["settlement_amount_minor"] for record in records),
        "fee_minor": sum(
            record["balance"]["settlement_fee_minor"] for record in records if record["balance"]
        ),
        "refunded_minor": sum(record["settlement_refunded_minor"] for record in records),
    }
    return [
        name
        for name, total in expected.items()
        if total != sum(getattr(row, name) for row in daily_totals)
    ]


def list_undelivered_emails(emails, inbox):
    received_counts = Counter(str(message["To"]) for message in inbox.messages)
    missing_counts = Counter(row.to_email for row in emails) - received_counts
    return [str(row.id) for row in emails if row.status != "sent" or row.to_email in missing_counts]


def audit_records(stack, sales):
    """Return each check's name with the list of records that violate it."""
    ledger = stack.sandbox.get_ledger()
    transactions, refunds, emails, daily_totals = read_tables(
        stack, Transaction, Refund, OutboxEmail, DailyTotal
    )
    captured_records = {
        record["key"]: record
        for record in ledger["payments"]
        if record["payment"]["status"] == "succeeded"
    }
    return {
        **audit_payments(transactions, captured_records, sales),
        **audit_refunds(transactions, refunds, ledger["refunds"], sales),
        "wrong report totals": audit_report_totals(daily_totals, captured_records),
        "undelivered emails": list_undelivered_emails(emails, stack.inbox),
    }
