from tests.support.factories import create_client, create_member, create_store
from wasla.team.models import Role


def list_names(client):
    return [store["name"] for store in client.get("/stores").json["items"]]


def test_added_store_is_listed_last(client):
    client.post("/stores", json={"name": "Deira"})

    assert list_names(client) == ["Jumeirah", "Deira"]


def test_new_store_is_granted_only_to_members_with_all_stores(client, owner):
    limited = create_member(owner.merchant, stores=[create_store(owner.merchant, "Marina")])
    unlimited = create_member(owner.merchant)

    client.post("/stores", json={"name": "Deira"})

    assert list_names(create_client(limited)) == ["Marina"]
    assert "Deira" in list_names(create_client(unlimited))


def test_rename_can_change_only_the_letter_case(client, owner):
    store = create_store(owner.merchant, "marina")

    assert client.patch(f"/stores/{store.id}", json={"name": "Marina"}).json["name"] == "Marina"


def test_duplicate_name_is_refused(client):
    assert client.post("/stores", json={"name": "JUMEIRAH"}).json["code"] == "duplicate_name"


def test_limited_manager_cannot_add_a_store(owner):
    manager = create_member(owner.merchant, Role.MANAGER, [create_store(owner.merchant)])

    assert create_client(manager).post("/stores", json={"name": "Deira"}).status_code == 403
