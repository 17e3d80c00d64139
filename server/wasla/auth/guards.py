"""Route decorators that identify the caller. Put them above `@blueprint.arguments`."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar
from uuid import UUID

from flask import g, request

from wasla.auth.models import User
from wasla.auth.service import find_active_member
from wasla.auth.tokens import decode_access_token
from wasla.database import db
from wasla.errors import ForbiddenError, UnauthorizedError
from wasla.i18n import _
from wasla.team.models import Member

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


def read_user_id() -> UUID:
    return decode_access_token(request.headers.get("Authorization", "").removeprefix("Bearer "))


def require_user(view: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
    """Admit any signed-in person, with or without a business."""

    @wraps(view)
    def authenticate_user(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
        g.user = db.session.get(User, read_user_id())
        if g.user is None:
            raise UnauthorizedError
        return view(*args, **kwargs)

    return authenticate_user


def require_member(view: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
    """Admit an active member. Role and stores come from the database on every request."""

    @wraps(view)
    def authenticate_member(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
        g.member = find_active_member(read_user_id())
        if g.member is None:
            raise ForbiddenError("not_a_member", _("You aren't part of a business."))
        return view(*args, **kwargs)

    return authenticate_member


def get_current_user() -> User:
    user: User = g.user
    return user


def get_current_member() -> Member:
    member: Member = g.member
    return member
