from io import BytesIO
from pathlib import Path

import pytest
from sqlalchemy import func, select

from tests.support.concurrency import run_concurrently
from tests.support.factories import create_client, create_customer, create_owner
from wasla.customers.importing import BATCH_SIZE
from wasla.customers.models import Customer
from wasla.database import db
from wasla.limits import MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT

FILES_DIRECTORY = Path(__file__).parent / "files"
HEADER = "name,email,phone,notes\n"


def post_file(client, content):
    content = content.encode() if isinstance(content, str) else content
    return client.post("/customers/import", data={"file": (BytesIO(content), "customers.csv")})


def import_sample(client, file_name):
    return post_file(client, (FILES_DIRECTORY / file_name).read_bytes()).json


def get_counts(report):
    return report["addedCount"], report["mergedCount"], len(report["skippedRows"])


def list_customers(client, *field_names):
    items = client.get("/customers").json["items"]
    return [tuple(item[name] for name in field_names) for item in items]


def count_customers():
    return db.session.scalar(select(func.count()).select_from(Customer))


def build_phone_rows(row_count):
    return "".join(f"Customer {index},,050{1_000_000 + index},\n" for index in range(row_count))


def test_row_without_a_name_is_skipped_and_reported(client):
    report = import_sample(client, "missing-name.csv")

    assert report == {
        "addedCount": 3,
        "mergedCount": 0,
        "skippedRows": [{"rowNumber": 3, "name": "", "reason": "The name is missing."}],
    }
    assert ("Yusuf Karim", "+971503456789") in list_customers(client, "name", "phone")


def test_arabic_excel_file_with_a_title_row(client):
    report = import_sample(client, "excel-semicolon-arabic.csv")

    assert get_counts(report) == (2, 0, 0)
    assert list_customers(client, "name", "email", "phone") == [
        ("سارة ناصر", "sara@example.com", "+971501234567"),
        ("عمر صالح", "omar@example.com", "+966512345678"),
    ]


def test_google_contacts_file_with_a_duplicate(client):
    report = import_sample(client, "google-contacts.csv")

    assert get_counts(report) == (1, 1, 1)
    assert list_customers(client, "name", "email", "notes") == [
        ("Layla Haddad", "layla@example.com", "Villa 12\nGate code at desk")
    ]


@pytest.mark.parametrize("source", ["google-contacts-old", "outlook", "shopify", "square", "excel"])
def test_export_of_another_product_imports_unedited(client, source):
    import_sample(client, f"{source}.csv")

    assert list_customers(client, "name", "email", "phone", "notes", "address") == [
        (
            "Layla Haddad",
            "layla@example.com",
            "+971501234567",
            "Prefers peonies",
            "12 Beach Road, Dubai",
        )
    ]


@pytest.mark.parametrize(
    "content",
    [
        "name\tphone\nLayla Haddad\t0501234567",
        "name|phone\rLayla Haddad|0501234567\r",
        ' NAME , Phone Number \r\n\r\n Layla  Haddad , "050 123 4567"\r\n',
        "Customers, January\n\n,name,phone,\n,Layla Haddad,501234567,\n",
        "Name,Surname,Mobile\nLayla,Haddad,\u202a+971 50 123 4567\u202c\n",
        "First name,Last name,Company,Phone\n,,Layla Haddad,n/a / 0501234567\n",
    ],
)
def test_file_as_people_save_it(client, content):
    post_file(client, content)

    assert list_customers(client, "name", "phone") == [("Layla Haddad", "+971501234567")]


def test_merge_fills_blanks_only(client, owner):
    create_customer(owner, notes="Prefers peonies")

    report = post_file(client, HEADER + "L. H.,LAYLA@example.com,0501234567,Other note").json

    assert get_counts(report) == (0, 1, 0)
    assert list_customers(client, "name", "phone", "notes") == [
        ("Layla Haddad", "+971501234567", "Prefers peonies")
    ]


def test_merged_phone_is_searchable(client, owner):
    create_customer(owner)

    post_file(client, HEADER + "Layla,layla@example.com,0501234567,")

    assert len(client.get("/customers?q=050123").json["items"]) == 1


def test_row_without_an_email_merges_by_phone(client, owner):
    create_customer(owner, phone="+971501234567")

    assert get_counts(post_file(client, HEADER + "Layla,,050-123-4567,").json) == (0, 1, 0)


def test_rows_with_different_emails_can_share_a_phone(client):
    content = HEADER + "Layla,layla@example.com,042345678,\nOmar,omar@example.com,042345678,"

    assert get_counts(post_file(client, content).json) == (2, 0, 0)


def test_another_merchants_customer_is_not_merged(client, sandbox):
    create_customer(create_owner(sandbox))

    assert get_counts(post_file(client, HEADER + "Layla,layla@example.com,,").json) == (1, 0, 0)


def test_importing_twice_adds_nothing(client):
    import_sample(client, "missing-name.csv")

    assert get_counts(import_sample(client, "missing-name.csv")) == (0, 3, 1)


def test_duplicate_in_a_later_batch_is_merged(client):
    content = HEADER + build_phone_rows(BATCH_SIZE) + build_phone_rows(1)

    assert get_counts(post_file(client, content).json) == (BATCH_SIZE, 1, 0)


def test_concurrent_imports_add_each_customer_once(owner):
    content = HEADER + build_phone_rows(200)
    clients = [create_client(owner) for _ in range(3)]

    responses = run_concurrently(
        *(lambda client=client: post_file(client, content) for client in clients)
    )

    assert sum(response.json["addedCount"] for response in responses) == count_customers() == 200


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("Layla,,,", "no email or phone"),
        ("Layla,layla@,,", "The email isn't valid"),
        ("Layla,,12345,", "The phone number isn't valid"),
        ("Layla,layla@,12345,", "Neither"),
        ("Layla,,9.71501E+11,", "Excel shortened"),
        ("Layla,,0501234567,Roses, not lilies", "more values than the headings"),
        ("L" * 201 + ",,0501234567,", "200 characters"),
        ("Layla,,0501234567," + "n" * 2001, "2,000 characters"),
    ],
    ids=lambda value: value[:30],
)
def test_skipped_row_has_its_reason(client, row, expected_reason):
    [skipped_row] = post_file(client, HEADER + row).json["skippedRows"]

    assert expected_reason in skipped_row["reason"]


def test_row_number_counts_title_and_empty_rows_as_a_spreadsheet_does(client):
    content = f'Customers\n{HEADER}Layla,,0501234567,"two\nlines"\n\nOmar,,,\n'

    assert post_file(client, content).json["skippedRows"][0]["rowNumber"] == 5


def test_card_number_in_a_note_is_masked(client):
    post_file(client, HEADER + "Layla,,0501234567,Card 4242 4242 4242 4242")

    assert list_customers(client, "notes") == [("Card •••• 4242",)]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (f"{HEADER}{build_phone_rows(600)}سارة,,0501234567,".encode("cp1256"), "CSV UTF-8"),
        (f"{HEADER}Layla,,0501234567,".encode("utf-16"), "CSV UTF-8"),
        ("", "headings"),
        ("Layla,layla@example.com", "headings"),
        (HEADER, "no customers"),
        (f'{HEADER}Layla,,0501234567,\nOmar,,0502345678,"Call\nSara,,0503456789,', "Row 3"),
        (HEADER + "," * 200_000, "100,000 characters"),
        (HEADER + build_phone_rows(MAX_IMPORT_ROW_COUNT + 1), "50,000 rows"),
        (HEADER.ljust(MAX_IMPORT_BYTES + 1, "\n"), "10 MB"),
        (HEADER.ljust(MAX_IMPORT_BYTES * 2, "\n"), "10 MB"),
    ],
    ids=lambda value: value if isinstance(value, str) and len(value) < 20 else "file",
)
def test_refused_file_names_the_cause_and_adds_nobody(client, content, expected_message):
    response = post_file(client, content)

    assert expected_message in response.json["message"]
    assert count_customers() == 0


def test_device_contacts_follow_the_same_rules(client, owner):
    create_customer(owner)
    contacts = [
        {"name": "Layla", "emails": ["Layla@example.com"]},
        {"name": "Voicemail", "phones": ["*123#"]},
        {"name": "Omar Saleh", "phones": ["999", "+966 51 234 5678"]},
    ]

    report = client.post("/customers/import-contacts", json={"contacts": contacts}).json

    assert get_counts(report) == (1, 1, 1)
    assert (report["skippedRows"][0]["rowNumber"], report["skippedRows"][0]["name"]) == (
        2,
        "Voicemail",
    )
