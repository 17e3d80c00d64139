"""Dispatch of the processor's events to the handlers in `<feature>/subscribers.py`."""

from collections.abc import Callable
from typing import Any, TypeVar

import msgspec

from wasla.database import build_insert, db
from wasla.webhooks.models import WebhookEvent

DataT = TypeVar("DataT")

handlers: dict[str, tuple[type[Any], Callable[[Any], None]]] = {}


class Event(msgspec.Struct):
    type: str
    data: msgspec.Raw


def handle_events(
    data_type: type[DataT], *event_types: str
) -> Callable[[Callable[[DataT], None]], Callable[[DataT], None]]:
    """Register an idempotent handler, which receives the event's data as `data_type`."""

    def add_handler(handler: Callable[[DataT], None]) -> Callable[[DataT], None]:
        handlers.update(dict.fromkeys(event_types, (data_type, handler)))
        return handler

    return add_handler


def process_event(event_id: str, payload: bytes) -> None:
    """Apply the event, then record its id, so that a failure in between leads to a redelivery."""
    event = msgspec.json.decode(payload, type=Event)
    recorded_event = db.session.get(WebhookEvent, event_id)
    if event.type not in handlers or recorded_event:
        return
    data_type, handler = handlers[event.type]
    handler(msgspec.json.decode(event.data, type=data_type))
    db.session.execute(build_insert(WebhookEvent).values(id=event_id).on_conflict_do_nothing())
    db.session.commit()
