"""Probes for a load balancer."""

from functools import cache

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from flask import Blueprint
from sqlalchemy.exc import DBAPIError

from wasla.database import MIGRATIONS_DIRECTORY, db

blueprint = Blueprint("health", __name__)


@cache
def get_head_revision() -> str | None:
    return ScriptDirectory(str(MIGRATIONS_DIRECTORY)).get_current_head()


@blueprint.get("/healthz")
def report_liveness() -> dict[str, str]:
    return {"status": "ok"}


@blueprint.get("/readyz")
def report_readiness() -> tuple[dict[str, str], int]:
    """Payments need the database only, so Redis, SMTP and the processor are not checked."""
    try:
        revision = MigrationContext.configure(db.session.connection()).get_current_revision()
    except DBAPIError:
        return {"status": "database_unreachable"}, 503
    if revision != get_head_revision():
        return {"status": "schema_differs"}, 503
    return {"status": "ok"}, 200
