"""Delayed network costs, and one payout per account, currency and payment day."""

from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from dev.sandbox.accounts import get_account_record
from dev.sandbox.events import queue_event
from dev.sandbox.faults import get_faults
from dev.sandbox.rates import RATES_PER_USD
from dev.sandbox.records import PaymentRecord, PayoutRecord, RefundRecord
from dev.sandbox.store import Store, open_store
from wasla.clock import get_utc_now
from wasla.gateway.interface import BalanceData, PayoutStatus, ProcessorPayout
from wasla.merchants.models import TIME_ZONES, Country
from wasla.money.arithmetic import calculate_percentage, convert_amount

NETWORK_COST_PCT = {"amex": Decimal("2.3"), "mada": Decimal("0.7")}
DEFAULT_NETWORK_COST_PCT = Decimal("1.25")
PAYOUT_DELAY = timedelta(days=2)


def get_account_date(store: Store, account_id: str) -> date:
    country = Country(get_account_record(store, account_id).request.country)
    return get_utc_now().astimezone(TIME_ZONES[country]).date()


def settle_due_payments(*, ignore_delay: bool = False) -> None:
    delay = timedelta(seconds=0 if ignore_delay else get_faults().network_cost_delay_seconds)
    with open_store() as store:
        for record in store.list_records(PaymentRecord, "awaiting_balance"):
            if record.captured_at + delay <= get_utc_now():
                record.balance = build_balance_data(store, record)
                store.save_record(record)
                queue_event(store, "balance.available", record.balance)


def build_balance_data(store: Store, record: PaymentRecord) -> BalanceData:
    request = record.request
    percentage = NETWORK_COST_PCT.get(record.payment.card_brand, DEFAULT_NETWORK_COST_PCT)
    network_cost_minor = calculate_percentage(request.amount_minor, percentage)
    fee_minor = request.application_fee_minor + network_cost_minor
    return BalanceData(
        reference=request.reference,
        network_cost_minor=network_cost_minor,
        settlement_fee_minor=convert_amount(
            fee_minor, request.currency, request.settlement_currency, RATES_PER_USD
        ),
        expected_payout_date=get_account_date(store, request.account_id) + PAYOUT_DELAY,
    )


def advance_payouts() -> None:
    """Add new payments and refunds to their pending payout, and move due payouts on."""
    with open_store() as store:
        changed: dict[str, ProcessorPayout] = {}
        for record in store.list_records(PaymentRecord, "awaiting_payout"):
            request, balance = record.request, record.balance
            net_minor = record.payment.settlement_amount_minor - balance.settlement_fee_minor
            payout = add_to_payout(
                store, changed, request.account_id, request.settlement_currency, net_minor
            )
            payout.payment_references.append(UUID(record.key))
            record.payout_id = payout.id
            store.save_record(record)
        for record in store.list_records(RefundRecord, "awaiting_payout"):
            payment = store.find_record(PaymentRecord, record.request.payment_reference)
            currency = payment.request.settlement_currency
            amount_minor = -record.refund.settlement_amount_minor
            payout = add_to_payout(store, changed, record.account_id, currency, amount_minor)
            payout.refund_references.append(UUID(record.key))
            record.payout_id = payout.id
            store.save_record(record)
        for record in store.list_records(PayoutRecord, "open"):
            payout = changed.get(record.key, record.payout)
            if (advanced := advance_payout_status(store, payout)) != payout:
                changed[payout.id] = advanced
        for payout in changed.values():
            store.save_record(PayoutRecord(key=payout.id, payout=payout))
            queue_event(store, "payout.updated", payout)


def add_to_payout(
    store: Store,
    changed: dict[str, ProcessorPayout],
    account_id: str,
    currency: str,
    amount_minor: int,
) -> ProcessorPayout:
    """Add `amount_minor` to today's payout of the account, which is kept in `changed`."""
    expected_date = get_account_date(store, account_id) + PAYOUT_DELAY
    payout_id = f"po_{account_id}_{currency}_{expected_date}"
    if payout_id in changed:
        payout = changed[payout_id]
    elif record := store.find_record(PayoutRecord, payout_id):
        payout = record.payout
    else:
        payout = ProcessorPayout(
            id=payout_id,
            account_id=account_id,
            status=PayoutStatus.PENDING,
            amount_minor=0,
            currency=currency,
            expected_date=expected_date,
            payment_references=[],
            refund_references=[],
        )
    changed[payout_id] = replace(payout, amount_minor=payout.amount_minor + amount_minor)
    return changed[payout_id]


def advance_payout_status(store: Store, payout: ProcessorPayout) -> ProcessorPayout:
    """A payout leaves the day before it is due. A bank account that ends in 0000 returns it."""
    remaining_days = (payout.expected_date - get_account_date(store, payout.account_id)).days
    bank_account = get_account_record(store, payout.account_id).account.bank_account
    if remaining_days > 1 or bank_account is None:
        return payout
    if remaining_days == 1:
        return replace(payout, status=PayoutStatus.IN_TRANSIT)
    if bank_account.last4 == "0000":
        return replace(payout, status=PayoutStatus.FAILED, failure_code="account_closed")
    return replace(payout, status=PayoutStatus.PAID)


def resend_failed_payouts(account_id: str) -> None:
    with open_store() as store:
        for record in store.list_records(PayoutRecord):
            payout = record.payout
            if payout.account_id == account_id and payout.status is PayoutStatus.FAILED:
                record.payout = replace(
                    payout,
                    status=PayoutStatus.IN_TRANSIT,
                    expected_date=get_account_date(store, account_id) + timedelta(days=1),
                    failure_code=None,
                )
                store.save_record(record)
                queue_event(store, "payout.updated", record.payout)
