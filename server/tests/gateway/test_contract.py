"""What every PaymentGateway must do. To test another one, add it to the `gateway` fixture."""

from dataclasses import replace
from datetime import date, timedelta
from uuid import uuid4

import pytest

from dev.settings import PROCESSOR_SECRET_KEY
from tests.support.sandbox import CHALLENGE_CARD, DECLINED_CARD, VISA
from wasla.gateway.http import HttpPaymentGateway
from wasla.gateway.interface import (
    BankAccount,
    BankDetails,
    ConnectRequest,
    GatewayRejectedError,
    GatewayUnavailableError,
    PaymentRequest,
    RefundRequest,
)

CONNECT_REQUEST = ConnectRequest(
    reference=uuid4(),
    business_name="Bloom & Bay",
    country="AE",
    settlement_currency="AED",
    return_url="http://127.0.0.1/return",
    language="en",
)


@pytest.fixture
def gateway(sandbox):
    return HttpPaymentGateway(sandbox.url, PROCESSOR_SECRET_KEY)


@pytest.fixture
def account_id(gateway, sandbox):
    account_id = gateway.connect_account(CONNECT_REQUEST).account.id
    sandbox.set_account_status(account_id, "enabled")
    return account_id


@pytest.fixture
def build_request(account_id, sandbox):
    return lambda card_number=VISA: PaymentRequest(
        reference=uuid4(),
        account_id=account_id,
        amount_minor=10000,
        currency="USD",
        settlement_currency="AED",
        application_fee_minor=80,
        payment_token=sandbox.create_token(card_number),
        return_url="http://127.0.0.1/return",
        language="en",
    )


def build_refund_request(payment, amount_minor):
    return RefundRequest(
        reference=uuid4(), payment_reference=payment.reference, amount_minor=amount_minor
    )


def test_connecting_again_returns_the_same_account(gateway, account_id):
    account = gateway.connect_account(CONNECT_REQUEST).account

    assert (account.id, account.status) == (account_id, "enabled")


def test_bank_account_comes_back_as_its_last_4(gateway, account_id):
    details = BankDetails(
        holder_name="Bloom", bank_name="Gulf Bank", country="AE", iban="AE070331234567890123456"
    )

    gateway.set_bank_account(account_id, details)

    expected = BankAccount(bank_name="Gulf Bank", country="AE", last4="3456")
    assert gateway.get_account(account_id).bank_account == expected


def test_capture_reports_its_settlement_amount(gateway, build_request):
    payment = gateway.create_payment(build_request())

    assert (payment.status, payment.settlement_amount_minor) == ("succeeded", 36725)


def test_repeated_create_returns_the_first_payment(gateway, build_request):
    request = build_request()

    assert gateway.create_payment(request) == gateway.create_payment(request)


def test_token_pays_once(gateway, build_request):
    request = build_request()
    gateway.create_payment(request)

    with pytest.raises(GatewayRejectedError, match="invalid_token"):
        gateway.create_payment(replace(request, reference=uuid4()))


def test_token_expires_after_15_minutes(clock, gateway, build_request):
    request = build_request()
    clock.shift(timedelta(minutes=15))

    with pytest.raises(GatewayRejectedError, match="invalid_token"):
        gateway.create_payment(request)


def test_decline_is_a_failed_payment(gateway, build_request):
    payment = gateway.create_payment(build_request(DECLINED_CARD))

    assert (payment.status, payment.failure_code) == ("failed", "card_declined")


def test_unknown_reference_has_no_payment(gateway):
    assert gateway.get_payment(uuid4()) is None


def test_cancelled_reference_can_never_be_charged(gateway, build_request):
    request = build_request()
    assert gateway.cancel_payment(request.reference) is None

    with pytest.raises(GatewayRejectedError, match="cancelled"):
        gateway.create_payment(request)


def test_cancel_leaves_a_captured_payment_unchanged(gateway, build_request):
    payment = gateway.create_payment(build_request())

    assert gateway.cancel_payment(payment.reference) == payment


def test_passed_challenge_moves_no_money_before_confirm(gateway, build_request, sandbox):
    reference = gateway.create_payment(build_request(CHALLENGE_CARD)).reference
    sandbox.finish_challenge(reference, is_authenticated=True)

    assert gateway.get_payment(reference).status == "requires_auth"
    assert gateway.confirm_payment(reference).status == "succeeded"


def test_repeated_refund_returns_the_first_refund(gateway, build_request):
    request = build_refund_request(gateway.create_payment(build_request()), 6000)

    assert gateway.refund_payment(request) == gateway.refund_payment(request)


def test_refunds_cannot_exceed_the_payment(gateway, build_request):
    payment = gateway.create_payment(build_request())

    with pytest.raises(GatewayRejectedError, match="refund_exceeds_payment"):
        gateway.refund_payment(build_refund_request(payment, 10001))


def test_balance_data_is_absent_until_settlement(gateway, build_request, sandbox):
    reference = gateway.create_payment(build_request()).reference
    assert gateway.get_balance_data(reference) is None

    sandbox.settle_payments()

    assert gateway.get_balance_data(reference).network_cost_minor > 0


def test_payout_is_the_net_of_its_payments_less_its_refunds(
    gateway, account_id, build_request, sandbox
):
    payment = gateway.create_payment(build_request())
    refund = gateway.refund_payment(build_refund_request(payment, 1000))
    sandbox.settle_payments()
    fee_minor = gateway.get_balance_data(payment.reference).settlement_fee_minor

    payouts = gateway.list_payouts(account_id, date.min)

    expected = payment.settlement_amount_minor - fee_minor - refund.settlement_amount_minor
    assert sum(payout.amount_minor for payout in payouts) == expected


def test_slow_response_is_an_unknown_outcome(sandbox):
    sandbox.set_faults(response_delay_seconds=0.5)

    with pytest.raises(GatewayUnavailableError):
        HttpPaymentGateway(sandbox.url, PROCESSOR_SECRET_KEY, 0.05).list_currencies()


def test_wrong_key_is_not_reported_as_a_rejection(sandbox):
    with pytest.raises(GatewayUnavailableError, match="401"):
        HttpPaymentGateway(sandbox.url, "sk_wrong").list_currencies()
