"""Replays the demo business's last month, one day after another."""

import random
from collections import defaultdict
from datetime import datetime, time, timedelta

import time_machine
from flask import Flask
from sqlalchemy import update

from dev.demo.business import create_business
from dev.demo.documents import SCENARIOS, TIME_ZONE, Scenario
from dev.demo.sales import SalesGenerator
from dev.sandbox import settlement
from wasla.clock import get_utc_now
from wasla.database import db
from wasla.invoices import tasks as invoice_tasks
from wasla.mail.models import EmailStatus, OutboxEmail
from wasla.payables.tasks import expire_due_payables
from wasla.payments.tasks import reconcile_due_transactions
from wasla.payouts.tasks import reconcile_due_merchants
from wasla.refunds.tasks import reconcile_due_refunds

DAY_COUNT = 30
OPENING_TIME = time(9, 30)
OPEN_DURATION = timedelta(hours=11)
# Longer than the reconciler waits before it asks for a network cost.
SETTLEMENT_DELAY = timedelta(minutes=2)


def run_periodic_tasks(app: Flask, sandbox: Flask) -> None:
    """Do what the sandbox's background loop and the worker would have done by now."""
    with sandbox.app_context():
        settlement.settle_due_payments(ignore_delay=True)
        settlement.advance_payouts()
    with app.app_context():
        reconcile_due_transactions()
        reconcile_due_refunds()
        reconcile_due_merchants()
        expire_due_payables()
        invoice_tasks.issue_recurring_invoices()
        invoice_tasks.mark_overdue_invoices()
        invoice_tasks.queue_due_reminders()
        mark_emails_sent()


def mark_emails_sent() -> None:
    """The month's mail counts as delivered, so that the inbox starts empty."""
    db.session.execute(
        update(OutboxEmail)
        .where(OutboxEmail.status == EmailStatus.QUEUED)
        .values(status=EmailStatus.SENT, sent_at=OutboxEmail.created_at, send_at=None)
    )
    db.session.commit()


def get_opening_hours(days_ago: int, now: datetime) -> tuple[datetime, datetime]:
    """Today's hours end before `now`, and start at midnight if the shop is not open yet."""
    day = now.astimezone(TIME_ZONE).date() - timedelta(days=days_ago)
    opens_at = datetime.combine(day, OPENING_TIME, TIME_ZONE)
    closes_at = min(opens_at + OPEN_DURATION, now - SETTLEMENT_DELAY)
    if closes_at <= opens_at:
        opens_at = min(datetime.combine(day, time.min, TIME_ZONE), closes_at)
    return opens_at, closes_at


def create_history(app: Flask, sandbox: Flask) -> None:
    now, random_source = get_utc_now(), random.Random(0)
    scenarios_by_day: defaultdict[int | None, list[Scenario]] = defaultdict(list)

    def advance_scenario(scenario: Scenario) -> None:
        scenarios_by_day[next(scenario, None)].append(scenario)

    with time_machine.travel(now - timedelta(days=DAY_COUNT + 1)) as clock:
        business = create_business(app, sandbox)
        sales = SalesGenerator(business, random_source)
        for start_scenario in SCENARIOS:
            advance_scenario(start_scenario(business))

        for days_ago in reversed(range(DAY_COUNT)):
            opens_at, closes_at = get_opening_hours(days_ago, now)
            clock.move_to(opens_at.timestamp())
            for scenario in scenarios_by_day[days_ago]:
                advance_scenario(scenario)
            sale_count = random_source.randint(*((4, 6) if days_ago < 7 else (2, 3)))
            for fraction in sorted(random_source.random() for _index in range(sale_count)):
                clock.move_to((opens_at + fraction * (closes_at - opens_at)).timestamp())
                sales.create_sale()
            clock.move_to((closes_at + SETTLEMENT_DELAY).timestamp())
            run_periodic_tasks(app, sandbox)
