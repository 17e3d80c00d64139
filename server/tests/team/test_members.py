import re

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import create_client, create_member, create_owner, create_store
from tests.support.servers import get_text_body
from tests.support.tasks import run_task
from wasla.mail.outbox import deliver_due_emails
from wasla.team.models import Role

EMAIL = "omar@example.com"


@pytest.fixture
def marina(owner):
    return create_store(owner.merchant, "Marina")


@pytest.fixture
def deira(owner):
    return create_store(owner.merchant, "Deira")


@pytest.fixture
def marina_manager_client(owner, marina):
    return create_client(create_member(owner.merchant, Role.MANAGER, [marina]))


def invite_member(client, *stores, **fields):
    access = {"storeIds": [store.id for store in stores], "allStores": not stores}
    return client.post("/members", json={"email": EMAIL, "role": "staff", **access, **fields})


def sign_in_and_get_me(client, inbox):
    client.post("/auth/request-code", json={"email": EMAIL})
    code = re.search(r"\d{6}", inbox.messages[-1]["Subject"])[0]
    token = client.post("/auth/verify", json={"email": EMAIL, "code": code}).json["accessToken"]
    return client.get("/me", headers={"Authorization": f"Bearer {token}"}).json


def list_emails(client):
    return [member["email"] for member in client.get("/members").json["items"]]


def test_invitation_email_names_the_business_role_and_store(client, inbox, marina):
    invite_member(client, marina)

    run_task(deliver_due_emails)

    [message] = inbox.list_messages(EMAIL)
    assert message["Subject"] == "Join Bloom & Bay on Wasla"
    assert "Staff" in get_text_body(message)
    assert "Marina" in get_text_body(message)


def test_invited_person_joins_by_signing_in(client, anonymous_client, inbox, marina):
    invite_member(client, marina)

    me = sign_in_and_get_me(anonymous_client, inbox)

    assert (me["member"]["status"], me["member"]["role"]) == ("active", "staff")
    assert [store["name"] for store in me["stores"]] == ["Marina"]


def test_revoked_person_cannot_join(client, anonymous_client, inbox):
    client.delete(f"/members/{invite_member(client).json['id']}")

    assert sign_in_and_get_me(anonymous_client, inbox)["member"] is None


def test_revoking_cancels_an_unsent_invitation(client, inbox):
    client.delete(f"/members/{invite_member(client).json['id']}")

    run_task(deliver_due_emails)

    assert inbox.messages == []


def test_resend_emails_the_invitation_again(client, inbox):
    client.post(f"/members/{invite_member(client).json['id']}/resend")

    run_task(deliver_due_emails)

    assert len(inbox.list_messages(EMAIL)) == 2


def test_resend_is_rate_limited(client):
    path = f"/members/{invite_member(client).json['id']}/resend"

    assert [client.post(path).status_code for _ in range(6)] == [204] * 5 + [429]


def test_resend_to_an_active_member_is_409(client, owner):
    assert client.post(f"/members/{create_member(owner.merchant).id}/resend").status_code == 409


def test_colleague_cannot_be_invited_twice(client):
    invite_member(client)

    assert "already on your team" in invite_member(client).json["fields"]["email"]


def test_member_of_another_business_cannot_be_invited(client, sandbox):
    create_owner(sandbox, email=EMAIL)

    assert "another business" in invite_member(client).json["fields"]["email"]


def test_one_of_two_businesses_that_invite_at_once_succeeds(client, sandbox):
    other_client = create_client(create_owner(sandbox))

    responses = run_concurrently(lambda: invite_member(client), lambda: invite_member(other_client))

    assert sorted(response.status_code for response in responses) == [201, 422]


def test_returning_member_keeps_their_id_and_has_no_access_until_sign_in(client, owner):
    staff = create_member(owner.merchant, email=EMAIL)
    client.delete(f"/members/{staff.id}")

    assert invite_member(client).json["id"] == str(staff.id)
    assert create_client(staff).get("/customers").status_code == 403


def test_invitation_needs_a_store(client):
    assert "storeIds" in invite_member(client, allStores=False).json["fields"]


def test_owner_role_cannot_be_granted(client):
    assert invite_member(client, role="owner").status_code == 403


def test_store_of_another_business_cannot_be_granted(client, sandbox):
    assert invite_member(client, create_store(create_owner(sandbox).merchant)).status_code == 403


def test_limited_manager_can_grant_their_own_role_and_store(marina_manager_client, marina):
    assert invite_member(marina_manager_client, marina, role="manager").status_code == 201


def test_limited_manager_cannot_grant_all_stores(marina_manager_client):
    assert invite_member(marina_manager_client).status_code == 403


def test_limited_manager_cannot_grant_another_store(marina_manager_client, owner, marina, deira):
    path = f"/members/{create_member(owner.merchant, stores=[marina]).id}"

    response = marina_manager_client.patch(path, json={"storeIds": [marina.id, deira.id]})

    assert response.status_code == 403


def test_limited_manager_cannot_remove_a_member_who_also_works_elsewhere(
    marina_manager_client, owner, marina, deira
):
    staff = create_member(owner.merchant, stores=[marina, deira])

    assert marina_manager_client.delete(f"/members/{staff.id}").status_code == 403


def test_limited_manager_lists_only_members_of_their_stores(
    marina_manager_client, owner, marina, deira
):
    marina_staff = create_member(owner.merchant, stores=[marina, deira])
    deira_staff = create_member(owner.merchant, stores=[deira])

    emails = list_emails(marina_manager_client)

    assert marina_staff.email in emails
    assert deira_staff.email not in emails


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_manager_cannot_change_the_owner(owner, method):
    manager_client = create_client(create_member(owner.merchant, Role.MANAGER))

    response = manager_client.open(f"/members/{owner.id}", method=method, json={"role": "staff"})

    assert response.status_code == 403


def test_manager_cannot_change_their_own_access(owner):
    manager = create_member(owner.merchant, Role.MANAGER)

    response = create_client(manager).patch(f"/members/{manager.id}", json={"role": "staff"})

    assert response.status_code == 403


def test_role_change_applies_to_the_next_request(client, owner):
    manager = create_member(owner.merchant, Role.MANAGER)

    client.patch(f"/members/{manager.id}", json={"role": "staff"})

    assert create_client(manager).get("/members").status_code == 403


def test_store_list_replaces_all_stores(client, owner, marina):
    path = f"/members/{create_member(owner.merchant).id}"

    member = client.patch(path, json={"storeIds": [marina.id, marina.id]}).json

    assert (member["allStores"], member["storeIds"]) == (False, [str(marina.id)])


def test_removed_member_is_out_at_once(client, owner):
    staff = create_member(owner.merchant)

    client.delete(f"/members/{staff.id}")

    assert create_client(staff).get("/customers").json["code"] == "not_a_member"
    assert list_emails(client) == [owner.email]


def test_member_who_left_can_start_their_own_business(owner):
    staff_client = create_client(create_member(owner.merchant))

    staff_client.post("/members/me/leave")

    assert staff_client.post("/merchant", json={"name": "Own", "country": "AE"}).status_code == 201


def test_owner_cannot_leave(client):
    assert client.post("/members/me/leave").status_code == 403
