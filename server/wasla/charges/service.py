"""Keypad charges. Every method pays the same single-use charge, so it is paid at most once."""

from dataclasses import asdict, dataclass
from datetime import timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy.exc import IntegrityError

from wasla.charges.methods import ChargeMethod
from wasla.clock import get_utc_now
from wasla.customers.queries import resolve_customer
from wasla.database import db, lock_row
from wasla.errors import ApiError, ConflictError, NotFoundError
from wasla.i18n import _
from wasla.idempotency import IdempotentRequest, find_replayed_row
from wasla.merchants.onboarding import require_payments_enabled
from wasla.merchants.queries import resolve_store_id
from wasla.money.totals import calculate_totals
from wasla.notes.service import add_note
from wasla.payables.models import Charge, PayableState, PayableType
from wasla.payables.pricing import set_totals
from wasla.payments import attempts
from wasla.payments.models import PaymentMethod, Transaction
from wasla.payments.queries import find_deciding_attempt
from wasla.search import build_search_text
from wasla.team.models import Member

# Applies until the charge is shared as a link.
CHARGE_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class ChargeStatus:
    charge: Charge
    transaction: Transaction | None


def get_charge_status(charge: Charge) -> ChargeStatus:
    return ChargeStatus(charge, find_deciding_attempt(charge.id))


def build_attempt_details(body: dict[str, Any]) -> attempts.AttemptDetails:
    return attempts.AttemptDetails(
        method=PaymentMethod(body["method"]), payment_token=body["payment_token"]
    )


def build_charge(member: Member, body: dict[str, Any], request: IdempotentRequest) -> Charge:
    customer = resolve_customer(member, body["customer_id"])
    is_shared = body["method"] is ChargeMethod.LINK
    charge = Charge(
        id=uuid4(),
        **asdict(request),
        type=PayableType.CHARGE,
        merchant_id=member.merchant_id,
        store_id=resolve_store_id(member, body["store_id"]),
        created_by=member.id,
        customer=customer,
        merchant=member.merchant,
        items=[],
        state=PayableState.ACTIVE,
        title="",
        single_use=True,
        is_listed=is_shared,
        expires_at=None if is_shared else get_utc_now() + CHARGE_LIFETIME,
        search_text=build_search_text(customer.name if customer else None),
    )
    totals = calculate_totals(body["amount_minor"], 0, body["tax_pct"], body["tip_minor"])
    set_totals(charge, body["currency"], body["tax_pct"], totals)
    return charge


def insert_charge(member: Member, body: dict[str, Any], request: IdempotentRequest) -> ChargeStatus:
    """Commit the charge, with its note and its pending transaction if `body` has them."""
    require_payments_enabled(member.merchant)
    charge = build_charge(member, body, request)
    db.session.add(charge)
    transaction = None
    if not body["method"].is_paid_on_page:
        transaction = attempts.add_attempt(charge, build_attempt_details(body), request)
    if body["note"]:
        db.session.flush()
        add_note(member, body["note"], charge.id)
    db.session.commit()
    return ChargeStatus(charge, transaction)


def create_charge(member: Member, body: dict[str, Any], request: IdempotentRequest) -> ChargeStatus:
    """Create a charge from a loaded ChargeCreateSchema, and pay it if `body` has a card."""
    try:
        status = insert_charge(member, body, request)
    except (ApiError, IntegrityError) as error:
        # A repeated key fails the unique index, or a check whose answer has changed since.
        db.session.rollback()
        if charge := find_replayed_row(Charge, member.merchant_id, request):
            return replay_charge(member, charge, request)
        if isinstance(error, IntegrityError):  # A retry gets the specific refusal.
            raise attempts.build_in_progress_error() from error
        raise
    if status.transaction:
        attempts.submit_attempt(status.transaction)
    return status


def replay_charge(member: Member, charge: Charge, request: IdempotentRequest) -> ChargeStatus:
    if charge.created_by != member.id:
        raise NotFoundError
    if transaction := find_replayed_row(Transaction, member.merchant_id, request):
        attempts.resume_attempt(transaction)
    return get_charge_status(charge)


def retry_charge(charge: Charge, body: dict[str, Any], request: IdempotentRequest) -> ChargeStatus:
    """Try another card or method, from a loaded ChargeAttemptSchema."""
    if find_replayed_row(Transaction, charge.merchant_id, request) is None:
        reopen_charge(charge, body["method"])
    if not body["method"].is_paid_on_page and charge.state is not PayableState.PAID:
        attempts.pay_payable(charge, build_attempt_details(body), request)
    return get_charge_status(charge)


def reopen_charge(charge: Charge, method: ChargeMethod) -> None:
    """Restart the lifetime of an unpaid charge, and list it if `method` shares it."""
    require_payments_enabled(charge.merchant)
    lock_row(charge)
    if charge.state is PayableState.VOID:
        raise ConflictError("not_payable", _("This can no longer be paid."))
    if charge.state is not PayableState.PAID:
        charge.state = PayableState.ACTIVE
        charge.is_listed = charge.is_listed or method is ChargeMethod.LINK
        charge.expires_at = None if charge.is_listed else get_utc_now() + CHARGE_LIFETIME
    db.session.commit()
