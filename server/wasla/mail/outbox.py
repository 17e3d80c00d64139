"""Email that is committed with a business change and delivered by the worker, at least once."""

import logging
import smtplib
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from wasla.clock import get_utc_now
from wasla.database import db
from wasla.i18n import use_language
from wasla.mail.content import EmailContent
from wasla.mail.models import EmailStatus, OutboxEmail
from wasla.mail.smtp import send_email

# Longer than one SMTP exchange, so that only a terminated worker loses its claim.
CLAIM_DURATION = timedelta(minutes=2)
MAX_RETRY_DELAY_SECONDS = 3600
# The delay doubles from 2 s, so the last attempt is about a day after the first.
MAX_ATTEMPT_COUNT = 35
BATCH_SIZE = 200

Composer = Callable[[OutboxEmail], EmailContent | None]

logger = logging.getLogger(__name__)
composers: dict[str, Composer] = {}


def register_composer(kind: str) -> Callable[[Composer], Composer]:
    """Register the function that builds emails of `kind` at delivery; None cancels the email."""

    def add_composer(composer: Composer) -> Composer:
        composers[kind] = composer
        return composer

    return add_composer


def queue_email(
    kind: str, *, merchant_id: UUID, resource_id: UUID, to_email: str, language: str
) -> OutboxEmail:
    """Add an outbox row to the caller's transaction."""
    email = OutboxEmail(
        kind=kind,
        merchant_id=merchant_id,
        resource_id=resource_id,
        to_email=to_email,
        language=language,
    )
    db.session.add(email)
    return email


def claim_due_email() -> OutboxEmail | None:
    now = get_utc_now()
    is_due = OutboxEmail.send_at <= now
    email_id = db.session.scalar(
        select(OutboxEmail.id)
        .where(is_due)
        .order_by(OutboxEmail.send_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if email_id is None:
        return None
    email = db.session.scalar(
        update(OutboxEmail)
        .where(OutboxEmail.id == email_id, is_due)
        .values(send_at=now + CLAIM_DURATION, attempt_count=OutboxEmail.attempt_count + 1)
        .returning(OutboxEmail)
    )
    db.session.commit()
    return email


def deliver_email(email: OutboxEmail) -> None:
    with use_language(email.language):
        content = composers[email.kind](email)
        db.session.commit()
        if content is None:
            email.status = EmailStatus.CANCELLED
        else:
            send_email(email.to_email, content)
            email.status, email.sent_at = EmailStatus.SENT, get_utc_now()
    email.send_at = None
    db.session.commit()


def is_permanent_failure(error: Exception) -> bool:
    """A 5xx reply to the recipient or the message is final; other failures are retried."""
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(code >= 500 for code, _reply in error.recipients.values())
    return isinstance(error, smtplib.SMTPDataError) and error.smtp_code >= 500


def record_failure(email: OutboxEmail, error: Exception) -> None:
    if is_permanent_failure(error) or email.attempt_count >= MAX_ATTEMPT_COUNT:
        email.status, email.send_at = EmailStatus.FAILED, None
    else:
        delay_seconds = min(2**email.attempt_count, MAX_RETRY_DELAY_SECONDS)
        email.send_at = get_utc_now() + timedelta(seconds=delay_seconds)
    db.session.commit()


def deliver_due_emails() -> None:
    for _index in range(BATCH_SIZE):
        email = claim_due_email()
        if email is None:
            return
        try:
            deliver_email(email)
        except Exception as error:  # One undeliverable email must not block the others.
            db.session.rollback()
            logger.warning("Delivery of email %s raised %s", email.id, type(error).__name__)
            record_failure(email, error)
