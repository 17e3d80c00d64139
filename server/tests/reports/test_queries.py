import pytest

from tests.reports.factories import create_payment, record_queries
from tests.support.factories import create_member, create_store


def count_queries(client, path):
    with record_queries() as queries:
        assert client.get(path, buffered=True).status_code == 200
    return len(queries)


@pytest.mark.parametrize("suffix", ["", "?q=peony", "/totals", "/summary", "/export"])
def test_query_count_does_not_grow_with_the_rows(client, sandbox, owner, suffix):
    create_payment(sandbox, owner)
    expected_count = count_queries(client, f"/transactions{suffix}")

    for _ in range(3):
        store = create_store(owner.merchant)
        create_payment(sandbox, create_member(owner.merchant, stores=[store]))

    assert count_queries(client, f"/transactions{suffix}") == expected_count
