from wasla.jobs import schedule_task
from wasla.rates import service


@schedule_task(interval_seconds=900)
def refresh_rates() -> None:
    service.refresh_rates()
