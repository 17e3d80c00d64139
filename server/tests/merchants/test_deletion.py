import re
import shutil

import pytest

from tests.invoices import factories as invoices
from tests.merchants.factories import (
    CLOSED_IBAN,
    change_bank_account,
    dump_database,
    pass_days,
    request_confirmation_code,
    settle_and_deliver,
    upload_logo,
)
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_client,
    create_customer,
    create_link,
    create_member,
    create_owner,
    create_store,
    create_transaction,
    pay_payable,
)
from tests.support.sandbox import CHALLENGE_CARD
from tests.support.tasks import run_task
from wasla.database import is_sqlite
from wasla.merchants.tasks import delete_remaining_directories
from wasla.search import find_candidate_row_ids
from wasla.storage import get_merchant_directory
from wasla.team.models import Role

NO_BLOCKERS = {
    "pendingPaymentCount": 0,
    "pendingRefundCount": 0,
    "awaitingPayoutCount": 0,
    "unpaidPayoutCount": 0,
}


def delete_business(client, inbox):
    return client.post("/merchant/delete", json={"code": request_confirmation_code(client, inbox)})


def list_blockers(client):
    blockers = client.get("/merchant/deletion-blockers").json
    return {name: blockers[name] for name in NO_BLOCKERS if blockers[name]}


def sign_in(anonymous_client, inbox, email):
    anonymous_client.post("/auth/request-code", json={"email": email})
    code = re.search(r"\d{6}", inbox.messages[-1]["Subject"])[0]
    return anonymous_client.post("/auth/verify", json={"email": email, "code": code}).json


def refund_payment(client, transaction):
    body = {"amountMinor": 1000, "reason": "returned"}
    return client.post_with_key(f"/transactions/{transaction.id}/refunds", body)


@pytest.fixture
def create_full_business(sandbox, inbox, clock, anonymous_client):
    """Return a function that creates a paid-out business with data of every feature."""

    def create_business(name):
        owner = create_owner(sandbox, email=f"owner@{name}.example.com")
        client = create_client(owner)
        staff = create_member(owner.merchant, stores=[create_store(owner.merchant)])
        invitation = {"email": f"invited@{name}.example.com", "role": "staff", "allStores": True}
        client.post("/members", json=invitation)
        for member in (owner, staff):
            sign_in(anonymous_client, inbox, member.email)
        request_confirmation_code(create_client(staff), inbox)
        upload_logo(client)
        change_bank_account(client, inbox)

        customer = create_customer(owner)
        draft = invoices.create_draft(client, customer, remindersOn=True)
        invoices.upload_file(client, draft)
        invoices.post_action(client, draft, "send")
        invoices.create_sent_invoice(client, customer, recurrence="monthly", recurrenceCount=2)
        client.post("/link-previews", json={"items": invoices.ITEMS})
        link = create_link(staff, tax_pct="5")
        transaction = pay_payable(sandbox, link, payer_email="payer@example.com")
        client.post(f"/transactions/{transaction.id}/notes", json={"body": "Gift wrapped"})
        refund_payment(client, transaction)
        pass_days(sandbox, clock, 2)
        return owner

    return create_business


def list_files(app):
    return set(app.config["FILES_DIRECTORY"].rglob("*"))


def test_full_business_has_rows_in_every_table(create_full_business):
    create_full_business("bloom")

    empty_tables = [name for name, rows in dump_database().items() if not rows]
    assert empty_tables == ["directory_deletions"]


def test_deletion_leaves_exactly_the_other_merchants_rows(create_full_business, inbox):
    create_full_business("other")
    expected_rows = dump_database()
    owner = create_full_business("bloom")

    assert delete_business(create_client(owner), inbox).status_code == 204

    assert dump_database() == expected_rows


def test_deletion_leaves_exactly_the_other_merchants_files(app, create_full_business, inbox):
    create_full_business("other")
    expected_files = list_files(app)
    owner = create_full_business("bloom")
    assert len(list_files(app) - expected_files) == 3  # The directory, a logo and an attachment.

    delete_business(create_client(owner), inbox)

    assert list_files(app) == expected_files


def test_deletion_removes_the_sqlite_search_index_entries(client, owner, inbox):
    if not is_sqlite():
        pytest.skip("PostgreSQL's trigram index is part of the table")
    create_customer(owner, name="Layla Haddad")
    assert find_candidate_row_ids("customers", ["layla"]) != []

    delete_business(client, inbox)

    assert find_candidate_row_ids("customers", ["layla"]) == []


def test_files_left_by_a_disk_error_are_removed_later(client, owner, inbox, monkeypatch):
    def raise_disk_error(_path):
        raise OSError("Input/output error")

    upload_logo(client)
    with monkeypatch.context() as patch:
        patch.setattr(shutil, "rmtree", raise_disk_error)
        assert delete_business(client, inbox).status_code == 204

    run_task(delete_remaining_directories)

    assert not get_merchant_directory(owner.merchant_id).exists()


def test_former_member_keeps_the_login_of_their_new_business(client, owner, inbox):
    former_member = create_member(owner.merchant)
    former_client = create_client(former_member)
    former_client.post("/members/me/leave")
    former_client.post("/merchant", json={"name": "Arjun's Flowers", "country": "AE"})

    delete_business(client, inbox)

    assert former_client.get("/me").json["merchant"]["name"] == "Arjun's Flowers"


def test_wrong_code_deletes_nothing(client, inbox):
    request_confirmation_code(client, inbox)

    response = client.post("/merchant/delete", json={"code": "wrong"})

    assert (response.json["code"], client.get("/me").status_code) == ("code_incorrect", 200)


def test_manager_cannot_delete_the_business(owner, inbox):
    client = create_client(create_member(owner.merchant, Role.MANAGER))

    assert delete_business(client, inbox).status_code == 403


def test_payment_in_progress_blocks_deletion(client, owner, sandbox, inbox):
    pay_payable(sandbox, create_link(owner), CHALLENGE_CARD)

    assert list_blockers(client) == {"pendingPaymentCount": 1}
    assert delete_business(client, inbox).json["code"] == "deletion_blocked"


def test_payment_without_a_payout_blocks_deletion(client, owner, sandbox):
    create_transaction(sandbox, owner)

    assert list_blockers(client) == {"awaitingPayoutCount": 1}


def test_upcoming_payout_blocks_deletion(client, owner, sandbox):
    create_transaction(sandbox, owner)
    settle_and_deliver(sandbox)

    assert list_blockers(client) == {"unpaidPayoutCount": 1}


def test_failed_payout_blocks_deletion(client, owner, sandbox, inbox, clock):
    change_bank_account(client, inbox, iban=CLOSED_IBAN)
    create_transaction(sandbox, owner)
    pass_days(sandbox, clock, 2)

    assert list_blockers(client) == {"unpaidPayoutCount": 1}


def test_pending_refund_blocks_deletion(client, owner, sandbox, inbox, clock):
    change_bank_account(client, inbox)
    transaction = create_transaction(sandbox, owner)
    pass_days(sandbox, clock, 2)
    sandbox.set_faults(dropped_request_rate=1)
    refund_payment(client, transaction)

    assert list_blockers(client) == {"pendingRefundCount": 1}


@pytest.mark.parametrize("has_charge", [False, True], ids=["new charge", "existing charge"])
@pytest.mark.parametrize("_repetition", range(5))
def test_deletion_and_a_payment_never_both_succeed(
    client, owner, sandbox, inbox, has_charge, _repetition
):
    charge, card = {"amountMinor": 5000, "currency": "AED"}, {"method": "keyed"}
    card["paymentToken"] = sandbox.create_token()
    path, body = "/charges", {**charge, **card}
    if has_charge:
        charge_id = client.post_with_key(path, {**charge, "method": "qr"}).json["id"]
        path, body = f"/charges/{charge_id}/attempts", card
    code, charge_client = request_confirmation_code(client, inbox), create_client(owner)

    deletion, payment = run_concurrently(
        lambda: client.post("/merchant/delete", json={"code": code}),
        lambda: charge_client.post_with_key(path, body),
    )

    assert (deletion.status_code, len(sandbox.list_captured_payments())) in [(204, 0), (409, 1)]
    assert payment.status_code < 500


def test_member_deletes_their_login_and_its_sessions(owner, anonymous_client, inbox):
    staff = create_member(owner.merchant)
    refresh_token = sign_in(anonymous_client, inbox, staff.email)["refreshToken"]

    create_client(staff).delete("/me")

    response = anonymous_client.post("/auth/refresh", json={"refreshToken": refresh_token})
    assert response.status_code == 401


def test_deleted_login_does_not_rejoin_the_business(client, owner, anonymous_client, inbox):
    staff = create_member(owner.merchant)
    create_client(staff).delete("/me")

    sign_in(anonymous_client, inbox, staff.email)

    assert [member["role"] for member in client.get("/members").json["items"]] == ["owner"]


def test_business_keeps_the_payments_of_a_deleted_login(client, owner, sandbox):
    staff = create_member(owner.merchant)
    transaction = create_transaction(sandbox, staff)

    create_client(staff).delete("/me")

    assert client.get(f"/transactions/{transaction.id}").json["state"] == "succeeded"


def test_owner_cannot_delete_only_their_login(client):
    assert client.delete("/me").json["code"] == "owner_must_delete_business"
