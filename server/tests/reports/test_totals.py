from datetime import UTC, datetime, timedelta

import pytest

from tests.reports.factories import create_payment, refund_payment, settle_payments
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_member, create_store
from tests.support.sandbox import CHALLENGE_CARD, DECLINED_CARD, post_webhook
from wasla.reports.daily_totals import rebuild_daily_totals

NOON_IN_DUBAI = datetime(2031, 3, 10, 8, tzinfo=UTC)
# Every link of the factory has "Peony" in its title. A search sums payments, not daily totals.
both_sources = pytest.mark.parametrize("query", [{}, {"q": "peony"}], ids=["daily", "payments"])


def get_totals(client, **query):
    return client.get("/transactions/totals", query_string=query).json


def get_summary(client, **query):
    return client.get("/transactions/summary", query_string=query).json


def test_business_without_payments_has_zero_totals_and_no_days(client):
    totals = get_totals(client)

    assert (totals["grossMinor"], totals["netMinor"], totals["days"]) == (0, 0, [])


@both_sources
def test_400_usd_and_100_sar_are_converted_to_the_settlement_currency(
    client, sandbox, owner, query
):
    create_payment(sandbox, owner, amount_minor=40000, currency="USD")
    create_payment(sandbox, owner, amount_minor=10000, currency="SAR")

    totals = get_totals(client, **query)

    assert (totals["currency"], totals["grossMinor"]) == ("AED", 146900 + 9793)


@both_sources
def test_only_captured_payments_count(client, sandbox, owner, query):
    create_payment(sandbox, owner)
    create_payment(sandbox, owner, card_number=DECLINED_CARD)
    create_payment(sandbox, owner, card_number=CHALLENGE_CARD)

    totals = get_totals(client, **query)

    assert (totals["paymentCount"], totals["grossMinor"]) == (1, 10000)


@both_sources
def test_payment_awaiting_its_network_cost_counts_its_known_fee(client, sandbox, owner, query):
    create_payment(sandbox, owner)

    totals = get_totals(client, **query)

    assert (totals["pendingCount"], totals["feeMinor"], totals["netMinor"]) == (1, 150, 9850)


@both_sources
def test_network_cost_joins_the_fees_when_it_arrives(client, sandbox, owner, query):
    create_payment(sandbox, owner)

    settle_payments(sandbox)

    totals = get_totals(client, **query)
    assert (totals["pendingCount"], totals["feeMinor"], totals["netMinor"]) == (0, 275, 9725)


def test_repeated_events_do_not_change_the_totals(client, sandbox, owner):
    create_payment(sandbox, owner)
    settle_payments(sandbox)
    expected = get_totals(client)
    record = sandbox.get_ledger()["payments"][0]

    post_webhook(client, "payment.succeeded", record["payment"])
    post_webhook(client, "balance.available", record["balance"])

    assert get_totals(client) == expected


def test_concurrent_payments_are_all_counted(client, sandbox):
    charge = {"amountMinor": 1000, "currency": "AED", "method": "keyed"}

    def take_payment():
        body = {**charge, "paymentToken": sandbox.create_token()}
        return client.post_with_key("/charges", body)

    run_concurrently(*[take_payment] * 8)

    assert get_totals(client)["grossMinor"] == 8000


@both_sources
def test_days_follow_the_merchants_time_zone(client, sandbox, owner, clock, query):
    clock.move_to(datetime(2031, 1, 31, 19, 59, tzinfo=UTC))
    create_payment(sandbox, owner, amount_minor=1000)
    clock.move_to(datetime(2031, 1, 31, 20, tzinfo=UTC))
    create_payment(sandbox, owner, amount_minor=2000)

    days = get_totals(client, **query)["days"]

    expected = [("2031-01-31", 1000), ("2031-02-01", 2000)]
    assert [(day["date"], day["grossMinor"]) for day in days] == expected


@both_sources
def test_refund_counts_on_the_day_of_its_payment(client, sandbox, owner, clock, query):
    clock.move_to(NOON_IN_DUBAI)
    payment = create_payment(sandbox, owner)
    clock.shift(timedelta(days=1))

    refund_payment(client, sandbox, payment, 2500)

    days = get_totals(client, **query)["days"]
    assert [(day["date"], day["refundedMinor"]) for day in days] == [("2031-03-10", 2500)]


@pytest.mark.parametrize(
    "query",
    [
        {},
        {"method": "qr"},
        {"state": "partially_refunded"},
        {"state": "succeeded"},
        {"q": "peony"},
        {"from": "2031-03-11"},
        {"to": "2031-03-10"},
    ],
    ids=str,
)
def test_totals_equal_the_sum_of_the_listed_rows(client, sandbox, mixed_payments, query):
    settle_payments(sandbox)

    totals = get_totals(client, **query)

    rows = client.get("/transactions", query_string=query).json["items"]
    gross, fees, refunds = (
        sum(row[name] or 0 for row in rows)
        for name in ("settlementAmountMinor", "settlementFeeMinor", "settlementRefundedMinor")
    )
    assert gross > 0
    assert [totals[name] for name in ("grossMinor", "feeMinor", "refundedMinor", "netMinor")] == [
        gross,
        fees,
        refunds,
        gross - fees - refunds,
    ]


def test_rebuilt_daily_totals_equal_the_maintained_ones(client, owner, mixed_payments):
    expected = get_totals(client), get_summary(client)

    rebuild_daily_totals(owner.merchant)

    assert (get_totals(client), get_summary(client)) == expected


@both_sources
def test_summary_groups_by_store_and_by_member(client, sandbox, owner, query):
    marina = create_store(owner.merchant)
    staff = create_member(owner.merchant, email="sami@example.com")
    create_payment(sandbox, owner, amount_minor=1000)
    create_payment(sandbox, owner, amount_minor=2000, store_id=marina.id)
    create_payment(sandbox, staff, amount_minor=4000, store_id=marina.id)

    summary = get_summary(client, **query)

    stores, members = (
        [(group["name"], group["grossMinor"]) for group in summary[name]]
        for name in ("stores", "members")
    )
    assert stores == [("Marina", 6000), ("Jumeirah", 1000)]
    assert members == [("sami", 4000), ("owner", 3000)]


@both_sources
def test_summary_converts_tips_and_vat(client, sandbox, owner, query):
    create_payment(sandbox, owner, currency="USD", tax_pct="5", payer={"tip_minor": 2000})

    summary = get_summary(client, **query)

    assert (summary["tipMinor"], summary["taxMinor"]) == (7345, 1836)


def test_summary_shows_refunds_of_earlier_payments_outside_the_net(client, sandbox, owner, clock):
    clock.move_to(NOON_IN_DUBAI)
    earlier_payment = create_payment(sandbox, owner)
    clock.shift(timedelta(days=1))
    refund_payment(client, sandbox, earlier_payment, 2500)
    refund_payment(client, sandbox, create_payment(sandbox, owner), 1000)

    summary = get_summary(client, **{"from": "2031-03-11", "to": "2031-03-11"})

    assert (summary["earlierRefundedMinor"], summary["refundedMinor"]) == (2500, 1000)


def test_totals_of_succeeded_payments_leave_out_refunded_ones(client, owner, sandbox):
    create_payment(sandbox, owner, amount_minor=10000)
    refund_payment(client, sandbox, create_payment(sandbox, owner, amount_minor=4000), 100)

    totals = client.get("/transactions/totals?state=succeeded").json

    assert (totals["paymentCount"], totals["grossMinor"], totals["refundedMinor"]) == (1, 10000, 0)
