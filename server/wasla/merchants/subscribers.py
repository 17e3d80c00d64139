from sqlalchemy import select

from wasla.database import db
from wasla.gateway.interface import Account
from wasla.merchants.models import Merchant
from wasla.merchants.onboarding import sync_processor_account
from wasla.webhooks.service import handle_events


@handle_events(Account, "account.updated")
def handle_account_event(account: Account) -> None:
    """Read the account again, because events may arrive out of order."""
    merchant = db.session.scalar(select(Merchant).filter_by(processor_account_id=account.id))
    if merchant:
        sync_processor_account(merchant)
