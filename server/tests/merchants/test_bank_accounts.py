import pytest

from tests.merchants.factories import (
    CLOSED_IBAN,
    UAE_IBAN,
    change_bank_account,
    dump_database,
    request_confirmation_code,
)
from tests.support.factories import create_client, create_member
from wasla.team.models import Role

US_ACCOUNT = {"accountNumber": "0001-2345-6789", "swiftCode": "chasus33", "bankName": "Chase"}


def get_bank_account(client):
    return client.get("/merchant/bank-account").json["bankAccount"]


def validate_details(client, **details):
    return client.post("/merchant/bank-account/validate", json={"holderName": "Hind", **details})


def test_iban_gives_the_bank_and_the_country(client, inbox):
    change_bank_account(client, inbox, iban="ae07 0331 2345 6789 0123 ٤٥٦")

    assert get_bank_account(client) == {
        "bankName": "Mashreqbank",
        "country": "AE",
        "countryName": "United Arab Emirates",
        "last4": "3456",
    }


def test_swift_code_gives_the_country(client, inbox):
    account = change_bank_account(client, inbox, **US_ACCOUNT).json["bankAccount"]

    assert (account["country"], account["last4"]) == ("US", "6789")


def test_full_number_is_not_stored(client, inbox):
    assert change_bank_account(client, inbox).status_code == 200

    assert UAE_IBAN[4:] not in str(dump_database())


@pytest.mark.parametrize(
    ("details", "expected_field"),
    [
        ({}, "iban"),
        ({"iban": "AE070331234567890123457"}, "iban"),
        ({"iban": "آيبان"}, "iban"),
        ({"iban": UAE_IBAN, **US_ACCOUNT}, "iban"),
        ({**US_ACCOUNT, "accountNumber": "1234"}, "accountNumber"),
        ({**US_ACCOUNT, "swiftCode": ""}, "swiftCode"),
        ({**US_ACCOUNT, "swiftCode": "CHASZZ33"}, "swiftCode"),
        ({**US_ACCOUNT, "bankName": ""}, "bankName"),
    ],
)
def test_invalid_details_are_refused_beside_their_field(client, details, expected_field):
    assert list(validate_details(client, **details).json["fields"]) == [expected_field]


def test_validation_stores_nothing(client):
    assert validate_details(client, iban=UAE_IBAN).json["last4"] == "3456"

    assert get_bank_account(client) is None


def test_wrong_code_changes_nothing(client, inbox):
    response = change_bank_account(client, inbox, iban=UAE_IBAN, code="wrong")

    assert (response.json["code"], get_bank_account(client)) == ("code_incorrect", None)


def test_code_works_once(client, inbox):
    body = {"holderName": "Hind", "code": request_confirmation_code(client, inbox)}
    client.put("/merchant/bank-account", json={**body, "iban": UAE_IBAN})

    response = client.put("/merchant/bank-account", json={**body, "iban": CLOSED_IBAN})

    assert (response.json["code"], get_bank_account(client)["last4"]) == ("code_expired", "3456")


def test_manager_cannot_change_the_account(owner, inbox):
    client = create_client(create_member(owner.merchant, Role.MANAGER))

    assert change_bank_account(client, inbox).status_code == 403


def test_change_whose_response_was_lost_arrives_by_event(client, sandbox, inbox):
    sandbox.set_faults(dropped_response_rate=1)
    assert change_bank_account(client, inbox).status_code == 503

    sandbox.set_faults()
    sandbox.deliver_webhooks()

    assert get_bank_account(client)["last4"] == "3456"
