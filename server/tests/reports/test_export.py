import codecs
from datetime import UTC, datetime
from decimal import Decimal

import pytest

from tests.reports.factories import create_payment, get_ids, read_export, refund_payment
from tests.support.factories import create_store
from tests.support.sandbox import DECLINED_CARD
from wasla.reports import export
from wasla.reports.filters import TransactionFilter


def test_file_is_utf8_with_a_byte_order_mark(client, sandbox, owner):
    create_payment(sandbox, owner, title="باقة ورد")

    response = client.get("/transactions/export", buffered=True)

    assert response.content_type == "text/csv; charset=utf-8"
    assert response.data.startswith(codecs.BOM_UTF8)
    assert "باقة ورد".encode() in response.data


def test_headers_and_labels_follow_the_request_language(client, sandbox, owner):
    create_payment(sandbox, owner)

    [row] = read_export(client, headers={"Accept-Language": "ar"})

    assert row["طريقة الدفع"] == "رابط دفع"


def test_time_is_in_the_merchants_time_zone(client, sandbox, owner, clock):
    clock.move_to(datetime(2031, 1, 31, 20, 30, tzinfo=UTC))
    create_payment(sandbox, owner)

    assert read_export(client)[0]["Date and time"].startswith("2031-02-01 00:30:")


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("=SUM(A1:A9)", "'=SUM(A1:A9)"),
        ("+971 order", "'+971 order"),
        ("-5% offer", "'-5% offer"),
        ("@home", "'@home"),
        (" =1+1", "' =1+1"),
        ("Roses;=1+1", "Roses;'=1+1"),
        ('Roses, "red"\nand long-stem', 'Roses, "red"\nand long-stem'),
    ],
)
def test_text_never_becomes_a_formula(client, sandbox, owner, title, expected):
    create_payment(sandbox, owner, title=title)

    assert read_export(client)[0]["What was sold"] == expected


def test_payer_and_store_names_never_become_formulas(client, sandbox, owner):
    store = create_store(owner.merchant, name="=1+1")
    create_payment(sandbox, owner, store_id=store.id, payer={"payer_name": "=2+2"})

    [row] = read_export(client)

    assert (row["Store name"], row["Payer name"]) == ("'=1+1", "'=2+2")


def test_negative_amounts_stay_numbers(client, sandbox, owner):
    refund_payment(client, sandbox, create_payment(sandbox, owner), 10000)

    [row] = read_export(client)

    assert (row["Fees"], row["Refunds"], row["Net"]) == ("-1.50", "-100.00", "-1.50")


@pytest.mark.parametrize(("currency", "expected"), [("KWD", "18.600"), ("JPY", "18600")])
def test_amount_has_the_decimals_of_its_currency(client, sandbox, owner, currency, expected):
    create_payment(sandbox, owner, amount_minor=18600, currency=currency)

    assert read_export(client)[0]["Amount charged"] == expected


def test_failed_payment_has_no_settlement_amounts(client, sandbox, owner):
    create_payment(sandbox, owner, card_number=DECLINED_CARD)

    [row] = read_export(client)

    assert (row["Gross"], row["Net"], row["Failure code"]) == ("", "", "card_declined")


def test_export_follows_the_filter(client, sandbox, owner):
    create_payment(sandbox, owner)
    expected = create_payment(sandbox, owner, title="Orchid box")

    assert [row["Transaction ID"] for row in read_export(client, q="orchid")] == get_ids(expected)


@pytest.mark.parametrize(
    ("header", "total_name", "sign"),
    [
        ("Gross", "grossMinor", 1),
        ("Fees", "feeMinor", -1),
        ("Refunds", "refundedMinor", -1),
        ("Net", "netMinor", 1),
        ("VAT in gross", "taxMinor", 1),
        ("Tips in gross", "tipMinor", 1),
    ],
)
def test_column_adds_up_to_its_total(client, mixed_payments, header, total_name, sign):
    column_sum = sum(Decimal(row[header] or 0) for row in read_export(client))

    assert column_sum * 100 == sign * client.get("/transactions/totals").json[total_name] != 0


def test_rows_are_produced_one_batch_at_a_time(sandbox, owner, monkeypatch):
    monkeypatch.setattr(export, "BATCH_ROW_COUNT", 2)
    for _ in range(5):
        create_payment(sandbox, owner)

    chunks = export.generate_csv(owner, TransactionFilter())

    assert [chunk.count("\r\n") for chunk in chunks] == [1, 2, 2, 1]
