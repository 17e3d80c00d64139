from typing import Any
from uuid import UUID

from wasla.auth.guards import get_current_member, require_member
from wasla.blueprints import Blueprint
from wasla.customers import service
from wasla.customers.models import Customer
from wasla.customers.queries import calculate_lifetime_paid, search_customers, select_customers
from wasla.customers.schemas import (
    CustomerCreateSchema,
    CustomerDetailSchema,
    CustomerQuerySchema,
    CustomerSchema,
    CustomerUpdateSchema,
)
from wasla.fetching import Page, build_page_schema, fetch_one, fetch_page
from wasla.team.permissions import Permission, require_permission

blueprint = Blueprint("customers", __name__, url_prefix="/customers")


def fetch_customer(customer_id: UUID) -> Customer:
    return fetch_one(select_customers(get_current_member()), customer_id)


@blueprint.get("")
@require_member
@blueprint.arguments(CustomerQuerySchema, location="query")
@blueprint.response(200, build_page_schema(CustomerSchema))
def list_customers(query: dict[str, Any]) -> Page[Customer]:
    """List customers by name. `q` searches names, emails and phone numbers."""
    statement = search_customers(get_current_member(), query["q"])
    return fetch_page(statement, Customer.sort_name, query, descending=False)


@blueprint.post("")
@require_member
@blueprint.arguments(CustomerCreateSchema)
@blueprint.response(201, CustomerSchema)
def create_customer(body: dict[str, Any]) -> Customer:
    """Add a customer."""
    return service.create_customer(get_current_member(), body)


@blueprint.get("/<uuid:customer_id>")
@require_member
@blueprint.response(200, CustomerDetailSchema)
def get_customer(customer_id: UUID) -> dict[str, Any]:
    """Return a customer with what they have paid, counting only payments the caller may see."""
    customer = fetch_customer(customer_id)
    lifetime_paid = calculate_lifetime_paid(get_current_member(), customer)
    return {**vars(customer), "lifetime_paid": lifetime_paid}


@blueprint.patch("/<uuid:customer_id>")
@require_member
@blueprint.arguments(CustomerUpdateSchema)
@blueprint.response(200, CustomerSchema)
def update_customer(body: dict[str, Any], customer_id: UUID) -> Customer:
    """Change the given fields."""
    return service.save_customer(get_current_member(), fetch_customer(customer_id), body)


@blueprint.delete("/<uuid:customer_id>")
@require_member
@blueprint.response(204)
def delete_customer(customer_id: UUID) -> None:
    """Delete a customer. Their payments stay."""
    customer = fetch_customer(customer_id)
    require_permission(get_current_member(), Permission.MANAGE_CUSTOMERS)
    service.delete_customer(customer)
