"""Celery set-up.

Requests never publish messages. Beat runs periodic scans for due rows, and tasks carry ids only,
so a lost broker message delays work without losing it.
"""

from collections.abc import Callable
from typing import Any

from celery import Celery, Task, shared_task
from flask import Flask

beat_schedule: dict[str, dict[str, Any]] = {}


def schedule_task(interval_seconds: int) -> Callable[[Callable[[], None]], Callable[[], None]]:
    """Register the decorated function as a task that beat sends every `interval_seconds`."""

    def register_task(function: Callable[[], None]) -> Callable[[], None]:
        task_name = f"{function.__module__}.{function.__name__}"
        shared_task(name=task_name)(function)
        beat_schedule[task_name] = {
            "task": task_name,
            "schedule": interval_seconds,
            # A backlog of identical scans after an outage is redundant.
            "options": {"expires": max(interval_seconds, 30)},
        }
        return function

    return register_task


def init_celery(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask, broker=app.config["CELERY_BROKER_URL"])
    celery.conf.update(
        task_ignore_result=True,
        beat_schedule=beat_schedule,
        # Beat keeps no state: every task scans for whatever is due.
        beat_scheduler="celery.beat:Scheduler",
        broker_connection_max_retries=None,
    )
    if app.config["CELERY_BROKER_URL"].startswith("redis"):
        # With it, kombu's attempt to requeue prefetched messages while Redis is down ends the
        # worker. No message needs requeueing, because beat sends every scan again.
        celery.conf.broker_transport_options = {"ack_emulation": False}
    celery.set_default()
    app.extensions["celery"] = celery
