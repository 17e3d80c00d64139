from tests.links.support import list_link_ids


class TestCharges:
    def create_charge(self, client, method):
        body = {"amountMinor": 24000, "currency": "AED", "method": method}
        return client.post_with_key("/charges", body).json

    def test_shared_charge_is_listed(self, client):
        charge = self.create_charge(client, "link")

        assert list_link_ids(client) == [charge["id"]]

    def test_shared_charge_has_a_detail_that_is_not_editable(self, client):
        charge = self.create_charge(client, "link")

        detail = client.get(f"/links/{charge['id']}").json

        assert (detail["url"], detail["items"], detail["isEditable"]) == (charge["url"], [], False)

    def test_shared_charge_can_be_voided(self, client):
        charge = self.create_charge(client, "link")

        assert client.post(f"/links/{charge['id']}/void").json["state"] == "void"

    def test_qr_charge_is_not_a_link(self, client):
        charge = self.create_charge(client, "qr")

        assert list_link_ids(client) == []
        assert client.get(f"/links/{charge['id']}").status_code == 404
