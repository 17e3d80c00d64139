"""Each payment has its own power of two as its amount, so a sum identifies the payments in it."""

from decimal import Decimal
from types import SimpleNamespace

import pytest

from tests.reports.factories import create_payment, read_export
from tests.support.factories import create_client, create_member, create_owner, create_store
from wasla.team.models import Role

EXPECTED_GROSS_MINOR = {
    "owner": 1000 + 2000 + 4000 + 8000,
    "store_manager": 2000 + 4000 + 8000,
    "staff": 4000,
    "other_owner": 16000,
}


@pytest.fixture
def business(sandbox, owner):
    marina = create_store(owner.merchant)
    staff = create_member(owner.merchant, stores=[marina])
    other_owner = create_owner(sandbox)
    create_payment(sandbox, owner, amount_minor=1000)
    owner_payment = create_payment(sandbox, owner, amount_minor=2000, store_id=marina.id)
    create_payment(sandbox, staff, amount_minor=4000)
    create_payment(sandbox, create_member(owner.merchant, stores=[marina]), amount_minor=8000)
    create_payment(sandbox, other_owner, amount_minor=16000)
    return SimpleNamespace(
        owner=owner,
        store_manager=create_member(owner.merchant, Role.MANAGER, stores=[marina]),
        staff=staff,
        other_owner=other_owner,
        owner_payment=owner_payment,
    )


def read_gross_by_report(client, **query):
    def get_json(path):
        return client.get(f"/transactions{path}", query_string=query).json

    summary = get_json("/summary")
    return {
        "list": sum(row["amountMinor"] for row in get_json("")["items"]),
        "totals": get_json("/totals")["grossMinor"],
        "stores": sum(group["grossMinor"] for group in summary["stores"]),
        "members": sum(group["grossMinor"] for group in summary["members"]),
        "export": sum(Decimal(row["Gross"]) * 100 for row in read_export(client, **query)),
    }


@pytest.mark.parametrize("query", [{}, {"q": "peony"}], ids=["unfiltered", "search"])
@pytest.mark.parametrize("role", EXPECTED_GROSS_MINOR)
def test_every_report_covers_exactly_the_members_scope(business, role, query):
    gross_by_report = read_gross_by_report(create_client(getattr(business, role)), **query)

    assert gross_by_report == dict.fromkeys(gross_by_report, EXPECTED_GROSS_MINOR[role])


def test_filter_cannot_widen_the_scope(business):
    client = create_client(business.staff)

    gross_by_report = read_gross_by_report(client, memberId=business.owner.id)

    assert gross_by_report == dict.fromkeys(gross_by_report, 0)


@pytest.mark.parametrize("role", ["staff", "other_owner"])
def test_detail_outside_the_scope_is_404(business, role):
    client = create_client(getattr(business, role))

    assert client.get(f"/transactions/{business.owner_payment.id}").status_code == 404
