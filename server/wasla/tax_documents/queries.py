from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select

from wasla.database import db
from wasla.payables.models import Payable, PayableType
from wasla.payables.queries import select_payables
from wasla.payments.models import Transaction
from wasla.tax_documents.models import DocumentKind, TaxDocument
from wasla.team.models import Member


def select_documents(member: Member) -> Select[TaxDocument]:
    """The base query: the documents of the payables that `member` may see."""
    is_visible = select_payables(member, Payable).where(Payable.id == TaxDocument.payable_id)
    return select(TaxDocument).where(is_visible.exists())


def find_document(
    *, payable_id: UUID | None = None, refund_id: UUID | None = None
) -> TaxDocument | None:
    """Return the credit note of `refund_id`, or else the invoice document of `payable_id`."""
    if refund_id:
        return db.session.scalar(select(TaxDocument).filter_by(refund_id=refund_id))
    return db.session.scalar(
        select(TaxDocument).filter_by(payable_id=payable_id, kind=DocumentKind.INVOICE)
    )


def find_payment_document(transaction: Transaction) -> TaxDocument | None:
    """Return the invoice that `transaction` paid, or else its own tax receipt."""
    if transaction.source_type is PayableType.INVOICE and not transaction.is_duplicate:
        return find_document(payable_id=transaction.source_id)
    return db.session.scalar(
        select(TaxDocument).filter_by(transaction_id=transaction.id, kind=DocumentKind.RECEIPT)
    )


def list_credit_notes(transaction: Transaction) -> Sequence[TaxDocument]:
    statement = select(TaxDocument).filter_by(
        transaction_id=transaction.id, kind=DocumentKind.CREDIT_NOTE
    )
    return db.session.scalars(statement.order_by(TaxDocument.created_at)).all()
