from datetime import timedelta

from sqlalchemy import delete, text

from wasla.auth.models import AuthSession, OneTimeCode
from wasla.clock import get_utc_now
from wasla.database import db, is_sqlite
from wasla.jobs import schedule_task
from wasla.webhooks.models import WebhookEvent

# Longer than processors retry. A later redelivery is harmless, because handlers are idempotent.
WEBHOOK_EVENT_RETENTION = timedelta(days=7)


@schedule_task(interval_seconds=900)
def delete_expired_rows() -> None:
    now = get_utc_now()
    db.session.execute(delete(OneTimeCode).where(OneTimeCode.expires_at < now))
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at < now))
    db.session.execute(
        delete(WebhookEvent).where(WebhookEvent.received_at < now - WEBHOOK_EVENT_RETENTION)
    )
    db.session.commit()


@schedule_task(interval_seconds=3600)
def update_planner_statistics() -> None:
    """PostgreSQL does this by itself. The limit keeps SQLite's write lock to milliseconds."""
    if is_sqlite():
        db.session.execute(text("PRAGMA analysis_limit = 10000"))
        db.session.execute(text("ANALYZE"))
        db.session.commit()
