from wasla.jobs import schedule_task
from wasla.mail import outbox


@schedule_task(interval_seconds=2)
def deliver_due_emails() -> None:
    outbox.deliver_due_emails()
