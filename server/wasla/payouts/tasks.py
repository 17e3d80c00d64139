from wasla.due_rows import process_due_rows
from wasla.jobs import schedule_task
from wasla.merchants.models import Merchant
from wasla.payouts.sync import reconcile_merchant


@schedule_task(interval_seconds=60)
def reconcile_due_merchants() -> None:
    process_due_rows(Merchant, Merchant.reconcile_at, reconcile_merchant)
