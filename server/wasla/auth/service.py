from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import joinedload

from wasla.auth.codes import consume_code
from wasla.auth.models import CodePurpose, User
from wasla.auth.tokens import TokenPair, create_session
from wasla.database import db
from wasla.i18n import get_language
from wasla.team.models import Member, MemberStatus

SELECT_ACTIVE_MEMBER = (
    select(Member)
    .options(joinedload(Member.merchant, innerjoin=True))
    .where(Member.user_id == bindparam("user_id"), Member.status == MemberStatus.ACTIVE)
)


def sign_in(email: str, code: str) -> TokenPair:
    """Verify `code`, create the user on first sign-in, and accept a pending invitation."""
    consume_code(email, code, CodePurpose.SIGN_IN)
    user = db.session.scalar(select(User).filter_by(email=email)) or User(email=email)
    db.session.add(user)
    db.session.flush()
    activate_member(user)
    return create_session(user.id)


def activate_member(user: User) -> None:
    """Accept the user's invitation, if any, and store the language of their emails."""
    db.session.execute(
        update(Member)
        .where(Member.email == user.email, Member.status != MemberStatus.REMOVED)
        .values(user_id=user.id, status=MemberStatus.ACTIVE, language=get_language())
    )


def find_or_activate_member(user: User) -> Member | None:
    """A person who is invited while signed in without a business joins it at once."""
    if member := find_active_member(user.id):
        return member
    activate_member(user)
    db.session.commit()
    return find_active_member(user.id)


def find_active_member(user_id: UUID) -> Member | None:
    return db.session.scalar(SELECT_ACTIVE_MEMBER, {"user_id": user_id})
