import pytest

from tests.links.support import MINIMAL_LINK, list_link_ids
from tests.support.factories import create_client, create_link, create_member, create_store
from wasla.team.models import Role


class TestScope:
    @pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("PUT", ""), ("POST", "/void")])
    def test_staff_cannot_reach_the_link_of_another_member(self, owner, method, suffix):
        path = f"/links/{create_link(owner).id}{suffix}"
        staff_client = create_client(create_member(owner.merchant, Role.STAFF))

        assert staff_client.open(path, method=method, json=MINIMAL_LINK).status_code == 404

    def test_manager_lists_only_the_links_of_their_stores(self, owner):
        store = create_store(owner.merchant)
        create_link(owner)
        expected_link = create_link(owner, store_id=store.id)
        manager = create_member(owner.merchant, Role.MANAGER, [store])

        assert list_link_ids(create_client(manager)) == [str(expected_link.id)]

    def test_staff_cannot_create_a_link_for_another_store(self, owner):
        own_store, other_store = create_store(owner.merchant), create_store(owner.merchant)
        staff_client = create_client(create_member(owner.merchant, Role.STAFF, [own_store]))

        response = staff_client.post("/links", json={**MINIMAL_LINK, "storeId": other_store.id})

        assert list(response.json["fields"]) == ["storeId"]
