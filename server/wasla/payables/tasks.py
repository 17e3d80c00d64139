from wasla.jobs import schedule_task
from wasla.payables import service


@schedule_task(interval_seconds=15)
def expire_due_payables() -> None:
    service.expire_due_payables()
