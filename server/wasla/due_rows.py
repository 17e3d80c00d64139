"""The scan that repeats a processor call for a row until its due-time column is cleared."""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import select, update
from sqlalchemy.orm import InstrumentedAttribute

from wasla.clock import get_utc_now
from wasla.database import Entity, db
from wasla.gateway.interface import GatewayUnavailableError

BATCH_SIZE = 500
MIN_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(hours=1)

EntityT = TypeVar("EntityT", bound=Entity)

logger = logging.getLogger(__name__)


def process_due_rows(
    model: type[EntityT],
    due_column: InstrumentedAttribute[datetime | None],
    process_row: Callable[[EntityT], object],
) -> None:
    """Postpone each due row by a tenth of its age, then call `process_row` with it."""
    is_due = due_column <= get_utc_now()
    due_rows = db.session.execute(
        select(model.id, model.created_at).where(is_due).order_by(due_column).limit(BATCH_SIZE)
    ).all()
    for row_id, created_at in due_rows:
        now = get_utc_now()
        delay = min(max((now - created_at) / 10, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
        row = db.session.scalar(
            update(model)
            .where(model.id == row_id, is_due)
            .values({due_column: now + delay})
            .returning(model)
        )
        db.session.commit()
        if row is None:  # Another worker claimed it.
            continue
        try:
            process_row(row)
        except GatewayUnavailableError as error:
            # Each further row could wait for a timeout, which would block the worker.
            logger.warning("Stopping the %s scan: %s", model.__name__, error)
            return
        except Exception:  # One faulty row must not block the others.
            db.session.rollback()
            logger.exception("Processing %s %s failed", model.__name__, row_id)
