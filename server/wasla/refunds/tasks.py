from wasla.due_rows import process_due_rows
from wasla.jobs import schedule_task
from wasla.refunds.models import Refund
from wasla.refunds.service import submit_refund


@schedule_task(interval_seconds=5)
def reconcile_due_refunds() -> None:
    process_due_rows(Refund, Refund.reconcile_at, submit_refund)
