from typing import Any
from uuid import UUID

from wasla.auth.guards import get_current_member, require_member
from wasla.blueprints import Blueprint
from wasla.fetching import Page, PageQuerySchema, build_page_schema, fetch_one, fetch_page
from wasla.merchants.models import Store
from wasla.merchants.queries import select_stores
from wasla.merchants.schemas import StoreSchema
from wasla.team import stores
from wasla.team.permissions import Permission, require_permission
from wasla.team.schemas import StoreInputSchema

blueprint = Blueprint("stores", __name__, url_prefix="/stores")


@blueprint.get("")
@require_member
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(StoreSchema))
def list_stores(query: dict[str, Any]) -> Page[Store]:
    """List the caller's stores, oldest first."""
    statement = select_stores(get_current_member()).order_by(None)
    return fetch_page(statement, Store.created_at, query, descending=False)


@blueprint.post("")
@require_member
@blueprint.arguments(StoreInputSchema)
@blueprint.response(201, StoreSchema)
def create_store(body: dict[str, Any]) -> Store:
    """Add a store."""
    actor = get_current_member()
    require_permission(actor, Permission.TEAM)
    return stores.create_store(actor, body["name"])


@blueprint.patch("/<uuid:store_id>")
@require_member
@blueprint.arguments(StoreInputSchema)
@blueprint.response(200, StoreSchema)
def rename_store(body: dict[str, Any], store_id: UUID) -> Store:
    """Rename a store."""
    actor = get_current_member()
    store = fetch_one(select_stores(actor), store_id)
    require_permission(actor, Permission.TEAM)
    return stores.save_store(actor, store, body["name"])
