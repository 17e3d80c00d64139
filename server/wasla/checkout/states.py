"""Which panel the payment page shows."""

from enum import StrEnum

from wasla.payables.models import Payable, PayableState
from wasla.payments.models import Transaction
from wasla.payments.queries import find_live_attempt


class PageState(StrEnum):
    FORM = "form"
    # This payer has paid. PAID means that someone else has.
    SUCCEEDED = "succeeded"
    PAID = "paid"
    EXPIRED = "expired"
    VOID = "void"
    UNAVAILABLE = "unavailable"
    # Someone else's attempt is under way.
    BUSY = "busy"


FINAL_STATES = {
    PayableState.PAID: PageState.PAID,
    PayableState.EXPIRED: PageState.EXPIRED,
    PayableState.VOID: PageState.VOID,
}


def choose_page_state(
    payable: Payable, own_attempt: Transaction | None, *, is_preview: bool
) -> PageState:
    """A payer learns the outcome of `own_attempt` whatever has happened to `payable` since."""
    if own_attempt and own_attempt.is_captured:
        return PageState.SUCCEEDED
    if own_attempt and own_attempt.is_live:
        return PageState.FORM
    if payable.current_state in FINAL_STATES:
        return FINAL_STATES[payable.current_state]
    if not payable.merchant.can_take_payments:
        return PageState.UNAVAILABLE
    if is_preview:
        return PageState.FORM
    if not payable.accepts_payment:
        return PageState.UNAVAILABLE
    if payable.single_use and find_live_attempt(payable.id):
        return PageState.BUSY
    return PageState.FORM
