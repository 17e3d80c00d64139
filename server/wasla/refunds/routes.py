from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from wasla.auth.guards import get_current_member, require_member
from wasla.blueprints import Blueprint
from wasla.fetching import Page, PageQuerySchema, build_page_schema, fetch_one, fetch_page
from wasla.idempotency import IDEMPOTENCY_KEY_PARAMETER, read_idempotent_request
from wasla.payments.queries import select_transactions
from wasla.refunds import service
from wasla.refunds.models import Refund
from wasla.refunds.schemas import RefundCreateSchema, RefundSchema
from wasla.team.permissions import Permission, require_permission

blueprint = Blueprint("refunds", __name__, url_prefix="/transactions/<uuid:transaction_id>/refunds")


@blueprint.get("")
@require_member
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(RefundSchema))
def list_refunds(query: dict[str, Any], transaction_id: UUID) -> Page[Refund]:
    """List a transaction's refunds, newest first."""
    transaction = fetch_one(select_transactions(get_current_member()), transaction_id)
    statement = (
        select(Refund)
        .filter_by(transaction_id=transaction.id)
        .options(joinedload(Refund.creator), joinedload(Refund.transaction))
    )
    return fetch_page(statement, Refund.created_at, query)


@blueprint.post("")
@require_member
@blueprint.doc(parameters=[IDEMPOTENCY_KEY_PARAMETER])
@blueprint.arguments(RefundCreateSchema)
@blueprint.response(201, RefundSchema)
def create_refund(body: dict[str, Any], transaction_id: UUID) -> Refund:
    """Refund all or part of a payment. The server completes a `pending` refund by itself."""
    member = get_current_member()
    transaction = fetch_one(select_transactions(member), transaction_id)
    require_permission(member, Permission.REFUNDS)
    return service.request_refund(member, transaction, read_idempotent_request(body), **body)
