from wasla.jobs import schedule_task
from wasla.payments import reconciler


@schedule_task(interval_seconds=5)
def reconcile_due_transactions() -> None:
    reconciler.reconcile_due_transactions()
