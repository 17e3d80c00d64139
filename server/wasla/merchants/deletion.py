"""Deleting a business with everything in it, or one person's login."""

import logging
import shutil
from dataclasses import astuple, dataclass
from uuid import UUID

from psycopg.errors import LockNotAvailable
from sqlalchemy import ColumnElement, delete, exists, func, select, text
from sqlalchemy.exc import OperationalError

from wasla.auth.codes import consume_code
from wasla.auth.models import CodePurpose, OneTimeCode, User
from wasla.database import MerchantEntity, db, is_sqlite
from wasla.errors import ConflictError, ForbiddenError
from wasla.gateway.interface import PayoutStatus, RefundStatus
from wasla.i18n import _
from wasla.merchants.models import DirectoryDeletion, Merchant
from wasla.merchants.settings import lock_merchant_exclusively
from wasla.payments.models import LIVE_STATES, Transaction
from wasla.payouts.models import Payout, PayoutEntry
from wasla.refunds.models import Refund
from wasla.storage import get_merchant_directory
from wasla.team.models import Member, MemberStatus, Role

# A request that waits for the merchant's lock may hold a row that the deletion needs. The deletion
# gives up before PostgreSQL's deadlock detector, which runs after 1 s, can abort that request.
ROW_LOCK_TIMEOUT_MS = 200

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class DeletionBlockers:
    pending_payment_count: int
    pending_refund_count: int
    # Includes failed payouts, whose money is still with the processor.
    unpaid_payout_count: int
    # Captured payments and succeeded refunds that no payout covers yet.
    awaiting_payout_count: int

    @property
    def can_delete(self) -> bool:
        return not any(astuple(self))


def count_deletion_blockers(merchant: Merchant) -> DeletionBlockers:
    def count_rows(model: type[MerchantEntity], *conditions: ColumnElement[bool]) -> int:
        statement = select(func.count()).where(model.merchant_id == merchant.id, *conditions)
        return db.session.scalars(statement).one()

    # Each state is counted before the one that follows it, so a row that advances is not missed.
    pending_payment_count = count_rows(Transaction, Transaction.state.in_(LIVE_STATES))
    pending_refund_count = count_rows(Refund, Refund.state == RefundStatus.PENDING)
    awaiting_payout_count = count_rows(
        Transaction,
        Transaction.captured_at.is_not(None),
        ~exists().where(PayoutEntry.transaction_id == Transaction.id),
    ) + count_rows(
        Refund,
        Refund.state == RefundStatus.SUCCEEDED,
        ~exists().where(PayoutEntry.refund_id == Refund.id),
    )
    unpaid_payout_count = count_rows(Payout, Payout.state != PayoutStatus.PAID)
    return DeletionBlockers(
        pending_payment_count, pending_refund_count, unpaid_payout_count, awaiting_payout_count
    )


def delete_users(emails: list[str]) -> None:
    """Delete the logins of `emails` with their codes; their sessions cascade."""
    db.session.execute(delete(OneTimeCode).where(OneTimeCode.email.in_(emails)))
    db.session.execute(delete(User).where(User.email.in_(emails)))


def delete_merchant_rows(merchant: Merchant) -> None:
    """Delete the locked `merchant` and its members' logins, and commit."""
    if not is_sqlite():
        db.session.execute(text(f"SET LOCAL lock_timeout = {ROW_LOCK_TIMEOUT_MS}"))
    active_emails = select(Member.email).filter_by(
        merchant_id=merchant.id, status=MemberStatus.ACTIVE
    )
    delete_users(list(db.session.scalars(active_emails)))
    # Every other row of the merchant cascades from this one.
    db.session.execute(delete(Merchant).filter_by(id=merchant.id))
    db.session.add(DirectoryDeletion(id=merchant.id))
    db.session.commit()


def delete_merchant(owner: Member, code: str) -> None:
    """Delete the owner's business. A refusal leaves `code` valid."""
    merchant = owner.merchant
    consume_code(owner.email, code, CodePurpose.CONFIRMATION)
    # Waits for payments and refunds that are being inserted, and blocks later ones.
    lock_merchant_exclusively(merchant)
    if not count_deletion_blockers(merchant).can_delete:
        db.session.rollback()
        message = _("Some payments, refunds or payouts haven't finished. Try again once they have.")
        raise ConflictError("deletion_blocked", message)

    try:
        delete_merchant_rows(merchant)
    except OperationalError as error:
        db.session.rollback()
        if not isinstance(error.orig, LockNotAvailable):
            raise
        message = _("Someone is paying or making a change right now. Try again in a moment.")
        raise ConflictError("merchant_busy", message) from error
    delete_directory(merchant.id)


def delete_directory(merchant_id: UUID) -> None:
    """Remove a deleted merchant's files. After an error, the periodic task tries again."""
    directory = get_merchant_directory(merchant_id)
    try:
        if directory.exists():
            shutil.rmtree(directory)
    except OSError:
        logger.exception("Removing %s failed", directory)
        return
    db.session.execute(delete(DirectoryDeletion).filter_by(id=merchant_id))
    db.session.commit()


def delete_remaining_directories() -> None:
    for merchant_id in db.session.scalars(select(DirectoryDeletion.id)).all():
        delete_directory(merchant_id)


def delete_login(user: User) -> None:
    """Delete `user`. Their member rows stay as removed, because business records name them."""
    for member in db.session.scalars(select(Member).filter_by(user_id=user.id)).all():
        if member.role is Role.OWNER:
            message = _("An owner's account is deleted together with the business.")
            raise ForbiddenError("owner_must_delete_business", message)
        member.status = MemberStatus.REMOVED
        member.user_id = None
    delete_users([user.email])
    db.session.commit()
