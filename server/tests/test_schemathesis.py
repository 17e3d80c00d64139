"""Generated requests for every operation: none gets a 5xx or a response outside its schema."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.factories import create_customer, create_link, create_member, create_transaction
from wasla.auth.tokens import encode_access_token

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(Path(__file__).parent.parent / "openapi.json")
OPERATIONS = {result.ok().label: result.ok() for result in schema.get_all_operations()}


@pytest.fixture
def record_ids(client, owner, sandbox):
    """Ids of real records by path parameter, so that requests get past the 404."""
    owner.merchant.tax_number = "100123456700003"
    customer, link = create_customer(owner), create_link(owner)
    transaction = create_transaction(sandbox, owner)
    charge_body = {"amountMinor": 500, "currency": "AED", "method": "qr"}
    invoice_body = {"customerId": str(customer.id), "items": [{"name": "A", "unitMinor": 500}]}
    documents = client.get(f"/tax-documents?transactionId={transaction.id}").json["items"]
    return {
        "charge_id": client.post_with_key("/charges", charge_body).json["id"],
        "customer_id": customer.id,
        "document_id": documents[0]["id"],
        "invoice_id": client.post("/invoices", json=invoice_body).json["id"],
        "link_id": link.id,
        "member_id": create_member(owner.merchant).id,
        "payable_id": link.id,
        "store_id": link.store_id,
        "transaction_id": transaction.id,
    }


# `schema.parametrize` gives every operation one test id, of which pytest-xdist runs one.
@pytest.mark.parametrize("label", OPERATIONS)
@settings(max_examples=20, suppress_health_check=list(HealthCheck))
@given(data=strategies.data())
def test_operation_conforms_to_its_schema(environment, owner, record_ids, label, data):
    mode = data.draw(strategies.sampled_from(GenerationMode))
    case = data.draw(OPERATIONS[label].as_strategy(mode))
    for name in (case.path_parameters or {}).keys() & record_ids.keys():
        case.path_parameters[name] = str(record_ids[name])
    headers = {"Authorization": f"Bearer {encode_access_token(owner.user_id)}"}

    case.call_and_validate(base_url=environment["PUBLIC_URL"], headers=headers, checks=CHECKS)
