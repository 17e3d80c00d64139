from dataclasses import replace
from datetime import UTC, date, datetime, timedelta

import pytest

from tests.merchants.factories import (
    CLOSED_IBAN,
    change_bank_account,
    pass_days,
    run_merchant_reconciler,
    settle_and_deliver,
)
from tests.support.factories import (
    create_client,
    create_member,
    create_owner,
    create_store,
    create_transaction,
)
from tests.support.sandbox import post_webhook
from wasla.clock import get_utc_now
from wasla.gateway.interface import get_gateway
from wasla.payouts.sync import store_payout
from wasla.team.models import Role


@pytest.fixture(autouse=True)
def start_at_noon(clock):
    clock.move_to(datetime(2030, 3, 4, 8, tzinfo=UTC))


@pytest.fixture
def client(start_at_noon, client, inbox):
    """The owner's client, for a business that has a bank account."""
    change_bank_account(client, inbox)
    return client


def list_all_items(client, path):
    items, query = [], {"limit": 2}
    while True:
        page = client.get(path, query_string=query).json
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        query["cursor"] = page["nextCursor"]


def list_payouts(client):
    return list_all_items(client, "/payouts")


def list_states(client):
    return [payout["state"] for payout in list_payouts(client)]


def list_entries(client, payout):
    return list_all_items(client, f"/payouts/{payout['id']}/entries")


def refund_payment(client, transaction, amount_minor=None):
    body = {"amountMinor": amount_minor, "reason": "returned"}
    client.post_with_key(f"/transactions/{transaction.id}/refunds", body)


def get_processor_payout(owner):
    return get_gateway().list_payouts(owner.merchant.processor_account_id, date.min)[0]


@pytest.fixture
def mixed_payouts(client, owner, sandbox, clock):
    """Three days: payments in five currencies, payments with refunds, and a refund alone."""
    amounts = {"AED": 11340, "USD": 40001, "SAR": 9999, "JPY": 12345, "KWD": 18605}
    payments = {
        currency: create_transaction(sandbox, owner, currency=currency, amount_minor=amount_minor)
        for currency, amount_minor in amounts.items()
    }
    refund_payment(client, payments["JPY"], 333)
    pass_days(sandbox, clock, 1)
    create_transaction(sandbox, owner, currency="EUR", amount_minor=77777)
    refund_payment(client, payments["USD"], 1001)
    refund_payment(client, payments["KWD"])
    pass_days(sandbox, clock, 1)
    refund_payment(client, payments["SAR"])
    settle_and_deliver(sandbox)
    return list_payouts(client)


def test_each_payout_equals_the_sum_of_its_entries(client, mixed_payouts):
    entry_lists = [list_entries(client, payout) for payout in mixed_payouts]

    sums = [sum(entry["netMinor"] for entry in entries) for entries in entry_lists]
    assert [len(entries) for entries in entry_lists] == [1, 3, 6]
    assert sums == [payout["amountMinor"] for payout in mixed_payouts]


def test_each_payout_equals_gross_less_fees_and_refunds(client, mixed_payouts):
    totals = [client.get(f"/payouts/{payout['id']}").json["totals"] for payout in mixed_payouts]

    nets = [item["grossMinor"] - item["feesMinor"] - item["refundsMinor"] for item in totals]
    assert nets == [payout["amountMinor"] for payout in mixed_payouts]


def test_summary_names_the_earliest_upcoming_payout(client, mixed_payouts):
    pending, in_transit, _paid = mixed_payouts

    summary = client.get("/payouts/summary").json

    assert summary["nextPayout"] == in_transit
    assert summary["upcomingMinor"] == pending["amountMinor"] + in_transit["amountMinor"]


def test_payout_is_the_net_and_arrives_in_two_days(client, owner, sandbox):
    create_transaction(sandbox, owner, amount_minor=10000)
    settle_and_deliver(sandbox)

    [payout] = list_payouts(client)
    assert (payout["amountMinor"], payout["expectedAt"]) == (10000 - 150 - 125, "2030-03-06")


@pytest.mark.parametrize(
    ("day_count", "expected_state"), [(0, "pending"), (1, "in_transit"), (2, "paid")]
)
def test_state_follows_the_processor(client, owner, sandbox, clock, day_count, expected_state):
    create_transaction(sandbox, owner)

    pass_days(sandbox, clock, day_count)

    assert list_states(client) == [expected_state]


def test_failed_payout_has_its_reason(client, owner, sandbox, inbox, clock):
    change_bank_account(client, inbox, iban=CLOSED_IBAN)
    create_transaction(sandbox, owner)

    pass_days(sandbox, clock, 2)

    [payout] = list_payouts(client)
    assert (payout["state"], payout["failureCode"]) == ("failed", "account_closed")


def test_failed_payout_is_paid_after_the_bank_account_changes(client, owner, sandbox, inbox, clock):
    change_bank_account(client, inbox, iban=CLOSED_IBAN)
    create_transaction(sandbox, owner)
    pass_days(sandbox, clock, 2)

    change_bank_account(client, inbox)
    pass_days(sandbox, clock, 1)

    assert list_states(client) == ["paid"]


def test_repeated_and_outdated_events_change_nothing(client, owner, sandbox, clock):
    create_transaction(sandbox, owner)
    sandbox.settle_payments()
    outdated_event = sandbox.get_ledger()["events"][-1]["payload"]
    create_transaction(sandbox, owner)
    pass_days(sandbox, clock, 2)
    [expected_payout] = list_payouts(client)

    for _index in range(2):
        assert post_webhook(client, "payout.updated", outdated_event["data"]).status_code == 204

    assert list_payouts(client) == [expected_payout]
    assert len(list_entries(client, expected_payout)) == 2


def test_slow_response_does_not_overwrite_a_newer_one(client, owner, sandbox, clock):
    create_transaction(sandbox, owner)
    sandbox.settle_payments()
    fetched_at, outdated_payout = get_utc_now(), get_processor_payout(owner)
    pass_days(sandbox, clock, 2)

    store_payout(owner.merchant, outdated_payout, fetched_at)

    assert list_states(client) == ["paid"]


def test_lost_events_are_recovered_after_a_long_outage(client, owner, sandbox, clock):
    run_merchant_reconciler()
    sandbox.set_faults(lost_webhook_rate=1)
    create_transaction(sandbox, owner)
    pass_days(sandbox, clock, 30)
    assert list_states(client) == []

    run_merchant_reconciler()

    assert list_states(client) == ["paid"]


def test_fees_are_unknown_until_the_balance_data_arrives(client, owner, sandbox):
    sandbox.set_faults(lost_webhook_rate=1)
    create_transaction(sandbox, owner)
    sandbox.settle_payments()
    run_merchant_reconciler()

    [payout] = list_payouts(client)
    assert client.get(f"/payouts/{payout['id']}").json["totals"]["feesMinor"] is None


def test_payment_follows_the_processor_to_another_payout(client, owner, sandbox):
    create_transaction(sandbox, owner)
    settle_and_deliver(sandbox)
    first = get_processor_payout(owner)
    later_date = first.expected_date + timedelta(days=1)
    second = replace(first, id="po_2", expected_date=later_date)

    store_payout(owner.merchant, second, get_utc_now())

    assert [len(list_entries(client, payout)) for payout in list_payouts(client)] == [1, 0]


def test_another_merchants_payment_never_becomes_an_entry(client, owner, sandbox):
    create_transaction(sandbox, owner)
    settle_and_deliver(sandbox)
    foreign_id = create_transaction(sandbox, create_owner(sandbox)).id
    source = replace(get_processor_payout(owner), payment_references=[foreign_id])

    store_payout(owner.merchant, source, get_utc_now())

    assert list_entries(client, list_payouts(client)[0]) == []


def test_another_merchants_payout_is_404(client, owner, sandbox):
    create_transaction(sandbox, owner)
    settle_and_deliver(sandbox)
    path = f"/payouts/{list_payouts(client)[0]['id']}"

    other_client = create_client(create_owner(sandbox))

    assert [other_client.get(url).status_code for url in (path, f"{path}/entries")] == [404, 404]


@pytest.mark.parametrize(
    ("role", "has_all_stores", "expected_status"),
    [(Role.MANAGER, True, 200), (Role.MANAGER, False, 403), (Role.STAFF, True, 403)],
)
def test_only_managers_of_all_stores_see_payouts(owner, role, has_all_stores, expected_status):
    stores = None if has_all_stores else [create_store(owner.merchant)]
    client = create_client(create_member(owner.merchant, role, stores))

    assert client.get("/payouts").status_code == expected_status
