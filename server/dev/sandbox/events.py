"""Signed webhooks, retried until the receiver answers 2xx."""

import json
from datetime import timedelta
from uuid import uuid4

import httpx
import msgspec
from flask import current_app
from standardwebhooks import Webhook

from dev.sandbox.faults import get_faults, random_source, should_inject
from dev.sandbox.records import EventRecord
from dev.sandbox.store import Store, open_store
from dev.settings import PROCESSOR_WEBHOOK_SECRET
from wasla.clock import get_utc_now

MAX_RETRY_DELAY_SECONDS = 30

client = httpx.Client(timeout=10)


def queue_event(store: Store, event_type: str, data: object) -> None:
    faults = get_faults()
    if should_inject(faults.lost_webhook_rate):
        return
    delay_seconds = random_source.uniform(1, 5) * should_inject(faults.reordered_webhook_rate)
    store.save_record(
        EventRecord(
            key=f"evt_{uuid4().hex}",
            payload={"type": event_type, "data": msgspec.to_builtins(data)},
            deliver_at=get_utc_now() + timedelta(seconds=delay_seconds),
        )
    )


def sign_event(event_id: str, body: str) -> dict[str, str]:
    """Return the Standard Webhooks headers for `body`."""
    now = get_utc_now()
    return {
        "Content-Type": "application/json",
        "webhook-id": event_id,
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": Webhook(PROCESSOR_WEBHOOK_SECRET).sign(event_id, now, body),
    }


def post_event(event: EventRecord) -> bool:
    body = json.dumps(event.payload)
    try:
        url = current_app.config["WEBHOOK_URL"]
        return client.post(url, content=body, headers=sign_event(event.key, body)).is_success
    except httpx.HTTPError:
        return False


def deliver_due_events() -> None:
    with open_store() as store:
        events = store.list_records(EventRecord)
    for event in events:
        if event.deliver_at > get_utc_now():
            continue
        is_acknowledged = post_event(event)
        if is_acknowledged and should_inject(get_faults().duplicate_webhook_rate):
            post_event(event)
        with open_store() as store:
            if is_acknowledged:
                store.delete_record(event)
            else:
                delay_seconds = min(2**event.attempt_count, MAX_RETRY_DELAY_SECONDS)
                event.attempt_count += 1
                event.deliver_at = get_utc_now() + timedelta(seconds=delay_seconds)
                store.save_record(event)
