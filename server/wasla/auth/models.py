from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from wasla.database import Entity


class User(Entity):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    # Changing bank details or deleting the business.
    CONFIRMATION = "confirmation"


class OneTimeCode(Entity):
    __tablename__ = "one_time_codes"
    __table_args__ = (UniqueConstraint("email", "purpose"),)

    email: Mapped[str]
    purpose: Mapped[CodePurpose]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class AuthSession(Entity):
    """One signed-in device."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    # Valid until its successor is used, so that a refresh whose response was lost can be retried.
    previous_token_hash: Mapped[str | None] = mapped_column(index=True)
    expires_at: Mapped[datetime]
