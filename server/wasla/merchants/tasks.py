from wasla.jobs import schedule_task
from wasla.merchants import deletion


@schedule_task(interval_seconds=600)
def delete_remaining_directories() -> None:
    deletion.delete_remaining_directories()
