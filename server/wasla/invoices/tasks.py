from wasla.invoices import reminders, series, service
from wasla.jobs import schedule_task


@schedule_task(interval_seconds=30)
def mark_overdue_invoices() -> None:
    service.mark_overdue_invoices()


@schedule_task(interval_seconds=30)
def queue_due_reminders() -> None:
    reminders.queue_due_reminders()


@schedule_task(interval_seconds=60)
def issue_recurring_invoices() -> None:
    series.issue_recurring_invoices()
