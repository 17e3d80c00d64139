from sqlalchemy import select

from wasla.database import db
from wasla.gateway.interface import ProcessorPayout
from wasla.merchants.models import Merchant
from wasla.payouts.sync import sync_payouts
from wasla.webhooks.service import handle_events


@handle_events(ProcessorPayout, "payout.updated")
def handle_payout_event(payout: ProcessorPayout) -> None:
    merchant = db.session.scalar(select(Merchant).filter_by(processor_account_id=payout.account_id))
    if merchant:
        sync_payouts(merchant, payout.expected_date)
