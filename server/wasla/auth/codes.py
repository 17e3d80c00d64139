"""Six-digit codes sent by email. Only a keyed hash is stored."""

import hmac
import secrets
from datetime import timedelta

from flask import current_app
from sqlalchemy import delete, update

from wasla.auth.models import CodePurpose, OneTimeCode
from wasla.clock import get_utc_now
from wasla.database import build_insert, db
from wasla.errors import FieldError, UnavailableError
from wasla.i18n import _
from wasla.mail.content import EmailContent
from wasla.mail.smtp import send_email

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def hash_code(email: str, code: str) -> str:
    secret_key = current_app.config["SECRET_KEY"].encode()
    return hmac.digest(secret_key, f"{email}:{code}".encode(), "sha256").hex()


def send_code(email: str, purpose: CodePurpose) -> None:
    """Replace the code for `email`. It is mailed here because the outbox would store it."""
    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_hash": hash_code(email, code),
        "attempt_count": 0,
        "expires_at": get_utc_now() + CODE_LIFETIME,
    }
    db.session.execute(
        build_insert(OneTimeCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["email", "purpose"], set_=values)
    )
    db.session.commit()
    try:
        send_email(email, compose_code_email(code, purpose))
    except OSError as error:
        message = _("We couldn't send the email. Check the address and try again.")
        raise UnavailableError("mail_unavailable", message) from error


def compose_code_email(code: str, purpose: CodePurpose) -> EmailContent:
    is_sign_in = purpose is CodePurpose.SIGN_IN
    return EmailContent(
        subject=_("%(code)s is your Wasla code", code=code),
        heading=_("Your sign-in code") if is_sign_in else _("Confirm a change to your account"),
        highlight=code,
        paragraphs=[_("Enter this code in the Wasla app. It expires in 10 minutes.")],
        footnote=_("Never share this code. If you didn't ask for it, ignore this email."),
    )


def consume_code(email: str, code: str, purpose: CodePurpose) -> None:
    """Delete the matching code in the caller's transaction, or count the attempt and raise."""
    is_stored_code = (OneTimeCode.email == email) & (OneTimeCode.purpose == purpose)
    code_hash = db.session.scalar(
        update(OneTimeCode)
        .where(
            is_stored_code,
            OneTimeCode.expires_at > get_utc_now(),
            OneTimeCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=OneTimeCode.attempt_count + 1)
        .returning(OneTimeCode.code_hash)
    )
    if code_hash is None:
        raise FieldError("code", _("This code no longer works. Ask for a new one."), "code_expired")
    if not hmac.compare_digest(code_hash, hash_code(email, code)):
        db.session.commit()
        raise FieldError("code", _("That code isn't right. Check the email."), "code_incorrect")
    db.session.execute(delete(OneTimeCode).where(is_stored_code))
