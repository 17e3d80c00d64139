from sqlalchemy import Select, select

from wasla.payments.models import Transaction
from wasla.receipts.models import Receipt


def select_receipts(transaction: Transaction) -> Select[Receipt]:
    return select(Receipt).where(Receipt.transaction_id == transaction.id)
