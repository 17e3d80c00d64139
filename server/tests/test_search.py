import pytest
from sqlalchemy import select, text

from tests.support.factories import create_customer, create_link, create_transaction, save_row
from wasla import search
from wasla.customers.models import Customer
from wasla.database import db
from wasla.notes.service import add_note
from wasla.payables.models import Payable
from wasla.search import build_search_text, match_search


def find_ids(model, query):
    return db.session.scalars(select(model.id).where(match_search(model, query))).all()


def test_every_searchable_table_finds_a_new_row(owner, sandbox):
    link = create_link(owner, title="Marina")
    rows = [
        link,
        create_customer(owner, "Marina"),
        save_row(add_note(owner, "Marina", link.id)),
        create_transaction(sandbox, owner, title="Marina"),
    ]

    assert [row for row in rows if row.id not in find_ids(type(row), "ARIN")] == []


@pytest.mark.parametrize("query", ["احمد", "فاطمه", "اح", "ف", "١٢٣", 'o"neil', "100%", "12 neil"])
def test_query_matches_however_it_is_typed(owner, query):
    customer = create_customer(owner, 'أحمد فاطمة O"Neil 123 100%')

    assert find_ids(Customer, query) == [customer.id]


@pytest.mark.parametrize("query", ["%", "l_yla", "layla OR omar", "haddadx", "ay"])
def test_query_has_no_wildcards_or_operators(owner, query):
    create_customer(owner, "Layla Haddad")

    assert find_ids(Customer, query) == []


@pytest.mark.parametrize("letter", ["p", "b", "ع"])
def test_one_letter_finds_the_first_last_or_middle_word(owner, letter):
    link = create_link(owner, title="plan عادي b")
    create_link(owner, title="tulips arab")

    assert find_ids(Payable, letter) == [link.id]


def test_edited_row_is_found_by_its_new_text_only(owner):
    customer = create_customer(owner, "Layla", None)
    customer.search_text = build_search_text("Omar")
    save_row(customer)

    assert (find_ids(Customer, "layla"), find_ids(Customer, "omar")) == ([], [customer.id])


def test_common_word_finds_every_match(monkeypatch, owner):
    monkeypatch.setattr(search, "MAX_CANDIDATE_COUNT", 2)
    for _ in range(3):
        create_customer(owner, "Layla", None)

    assert len(find_ids(Customer, "layla")) == 3


def test_index_survives_a_vacuum(owner):
    first, second = create_customer(owner, "Layla", None), create_customer(owner, "Omar", None)
    db.session.delete(first)
    db.session.commit()

    with db.engine.connect() as connection:
        connection.execution_options(isolation_level="AUTOCOMMIT").execute(text("VACUUM"))
    db.engine.dispose()

    assert find_ids(Customer, "omar") == [second.id]
