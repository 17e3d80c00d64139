import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_client,
    create_customer,
    create_member,
    create_owner,
    create_transaction,
    reload_row,
)
from wasla.merchants.models import Country

LAYLA = {"name": "Layla Haddad", "email": "layla@example.com", "phone": "050 123 4567"}


def list_names(client, **query):
    return [item["name"] for item in client.get("/customers", query_string=query).json["items"]]


def test_contact_details_are_normalized(client):
    body = {**LAYLA, "email": " LAYLA@Example.com", "taxNumber": "١٠٠-1234-5670-0003"}

    customer = client.post("/customers", json=body).json

    assert customer["email"] == "layla@example.com"
    assert (customer["phone"], customer["displayPhone"]) == ("+971501234567", "+971 50 123 4567")
    assert customer["taxNumber"] == "100123456700003"


def test_national_phone_belongs_to_the_merchants_country(sandbox):
    client = create_client(create_owner(sandbox, country=Country.SA))

    assert client.post("/customers", json=LAYLA).json["phone"] == "+966501234567"


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("email", "layla@"), ("phone", "12345"), ("taxNumber", "1.00E+14")],
)
def test_invalid_field_is_named(client, field, value):
    response = client.post("/customers", json={**LAYLA, field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_duplicate_email_names_the_other_customer(client, owner):
    create_customer(owner)

    response = client.post("/customers", json={"name": "L. H.", "email": "LAYLA@example.com"})

    assert response.json["fields"] == {"email": "Layla Haddad already has this email."}


def test_duplicate_email_does_not_name_a_customer_that_staff_cannot_see(owner):
    create_customer(owner)

    response = create_client(create_member(owner.merchant)).post("/customers", json=LAYLA)

    assert response.json["code"] == "duplicate_email"
    assert "Layla" not in response.json["message"]


def test_concurrent_requests_with_one_email_add_one_customer(owner):
    clients = [create_client(owner) for _ in range(4)]

    responses = run_concurrently(
        *(lambda client=client: client.post("/customers", json=LAYLA) for client in clients)
    )

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


def test_update_changes_only_the_given_fields(client):
    path = f"/customers/{client.post('/customers', json=LAYLA).json['id']}"

    client.patch(path, json={"notes": "Prefers peonies", "phone": None})

    customer = client.get(path).json
    assert (customer["notes"], customer["phone"]) == ("Prefers peonies", None)
    assert customer["email"] == LAYLA["email"]


def test_update_to_a_taken_email_changes_nothing(client, owner):
    create_customer(owner)
    omar = create_customer(owner, "Omar Saleh", "omar@example.com")

    response = client.patch(f"/customers/{omar.id}", json=LAYLA)

    assert response.json["code"] == "duplicate_email"
    assert reload_row(omar).name == "Omar Saleh"


def test_renamed_customer_is_found_by_the_new_name(client, owner):
    client.patch(f"/customers/{create_customer(owner).id}", json={"name": "Noor Aziz"})

    assert list_names(client, q="aziz") == ["Noor Aziz"]


def test_pages_are_in_name_order_ignoring_case(client, owner):
    for name in ("Zayd", "amal", "Émile", "Basma"):
        create_customer(owner, name, None)

    cursor = client.get("/customers?limit=2").json["nextCursor"]

    assert list_names(client, limit=2) == ["amal", "Basma"]
    assert list_names(client, cursor=cursor) == ["Émile", "Zayd"]


@pytest.mark.parametrize("query", ["احمد", "أَحْمَد", "اسامه", "مصطفي", "اسامة احمد"])
def test_search_ignores_arabic_spelling_variants(client, owner, query):
    create_customer(owner)
    create_customer(owner, "أحمد أسامة مصطفى", None)

    assert list_names(client, q=query) == ["أحمد أسامة مصطفى"]


@pytest.mark.parametrize(
    "query",
    ["0501234567", "050 123", "+971 50-123-4567", "00971501", "+971 (0)50 123 4567", "٠٥٠١٢٣"],
)
def test_search_finds_a_phone_however_it_is_typed(client, query):
    client.post("/customers", json=LAYLA)
    client.post("/customers", json={"name": "Omar Saleh", "phone": "055 987 6543"})

    assert list_names(client, q=query) == ["Layla Haddad"]


def test_staff_see_customers_they_added_or_took_a_payment_from(sandbox, owner):
    staff = create_member(owner.merchant)
    create_customer(staff, "Added", None)
    create_transaction(sandbox, staff, customer=create_customer(owner, "Paid", None))
    create_transaction(sandbox, owner, customer=create_customer(owner, "Other", None))

    assert list_names(create_client(staff)) == ["Added", "Paid"]


def test_deleting_a_customer_keeps_their_payments(client, sandbox, owner):
    customer = create_customer(owner)
    transaction = create_transaction(sandbox, owner, customer=customer)

    client.delete(f"/customers/{customer.id}")

    assert list_names(client) == []
    assert (reload_row(transaction).customer_id, transaction.payer_name) == (None, "Layla Haddad")
