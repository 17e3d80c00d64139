"""State changes that every type of payable shares."""

from sqlalchemy import update

from wasla.clock import get_utc_now
from wasla.database import db, lock_row
from wasla.errors import ConflictError
from wasla.i18n import _
from wasla.payables.models import Payable, PayableState
from wasla.payments.queries import find_live_attempt


def lock_unpaid_payable(payable: Payable) -> None:
    """Lock `payable`, and raise if it is paid or a payment is under way.

    Starting a payment takes the same lock, so exactly one of the two proceeds.
    """
    lock_row(payable)
    if payable.state is PayableState.PAID:
        raise ConflictError("already_paid", _("This has already been paid."))
    if find_live_attempt(payable.id):
        message = _("A customer is paying right now. Wait for the result.")
        raise ConflictError("payment_in_progress", message)


def void_payable(payable: Payable) -> None:
    """Set the state to VOID in the caller's transaction."""
    lock_unpaid_payable(payable)
    payable.state = PayableState.VOID


def expire_due_payables() -> None:
    db.session.execute(
        update(Payable)
        .where(Payable.state == PayableState.ACTIVE, Payable.expires_at <= get_utc_now())
        .values(state=PayableState.EXPIRED)
    )
    db.session.commit()
