import pytest

from tests.links.support import RACE_COUNT, get_error, restrict_account
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_link, pay_payable, reload_row
from tests.support.sandbox import CHALLENGE_CARD, DECLINED_CARD
from tests.support.tasks import run_task
from wasla.clock import get_utc_now
from wasla.payables.models import PayableState
from wasla.payables.service import expire_due_payables


class TestVoid:
    def test_void_link_refuses_payment(self, client, owner, try_payment):
        link = create_link(owner)

        assert client.post(f"/links/{link.id}/void").json["state"] == "void"
        assert not try_payment(link.id, CHALLENGE_CARD)

    def test_repeated_void_succeeds(self, client, owner):
        link = create_link(owner, state=PayableState.VOID)

        assert client.post(f"/links/{link.id}/void").status_code == 200

    @pytest.mark.parametrize("single_use", [True, False])
    def test_refused_while_a_payment_is_pending(self, client, owner, sandbox, single_use):
        link = create_link(owner, single_use=single_use)
        pay_payable(sandbox, link, CHALLENGE_CARD)

        assert get_error(client.post(f"/links/{link.id}/void")) == (409, "payment_in_progress")

    def test_refused_once_paid(self, client, owner, sandbox):
        link = create_link(owner)
        pay_payable(sandbox, link)

        assert get_error(client.post(f"/links/{link.id}/void")) == (409, "already_paid")

    def test_allowed_while_the_processor_is_not_enabled(self, client, owner, sandbox):
        link = create_link(owner)
        restrict_account(sandbox, owner.merchant)

        assert client.post(f"/links/{link.id}/void").json["state"] == "void"

    def test_concurrent_void_and_payment_admit_exactly_one(self, client, owner, try_payment):
        for _ in range(RACE_COUNT):
            link = create_link(owner)

            response, is_payment_admitted = run_concurrently(
                lambda link=link: client.post(f"/links/{link.id}/void"),
                lambda link=link: try_payment(link.id, CHALLENGE_CARD),
            )

            expected = (409, "active") if is_payment_admitted else (200, "void")
            assert (response.status_code, reload_row(link).state) == expected


class TestStates:
    def test_single_use_link_is_paid_by_its_first_payment(self, client, owner, sandbox):
        link = create_link(owner)
        pay_payable(sandbox, link)

        assert client.get(f"/links/{link.id}").json["state"] == "paid"

    def test_multi_use_link_stays_active_and_sums_captured_payments(self, client, owner, sandbox):
        link = create_link(owner, amount_minor=10000, single_use=False)
        pay_payable(sandbox, link)
        pay_payable(sandbox, link, tip_minor=500)
        pay_payable(sandbox, link, DECLINED_CARD)
        pay_payable(sandbox, link, CHALLENGE_CARD)

        detail = client.get(f"/links/{link.id}").json

        assert detail["state"] == "active"
        assert (detail["paymentCount"], detail["paymentTotalMinor"]) == (2, 20500)

    def test_link_reads_as_expired_before_the_task_has_run(self, client, owner):
        link = create_link(owner, expires_at=get_utc_now())

        assert client.get(f"/links/{link.id}").json["state"] == "expired"

    def test_task_stores_the_expired_state(self, owner):
        link = create_link(owner, expires_at=get_utc_now())

        run_task(expire_due_payables)

        assert reload_row(link).state is PayableState.EXPIRED
