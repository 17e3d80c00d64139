from datetime import datetime

import pytest

from tests.support.factories import create_customer


@pytest.fixture(autouse=True)
def move_clock(clock):
    """Start at noon in Dubai on 10 January 2027, and return a function that takes an ISO time."""

    def move_to(timestamp):
        clock.move_to(datetime.fromisoformat(timestamp))

    move_to("2027-01-10T08:00Z")
    return move_to


@pytest.fixture
def customer(owner):
    return create_customer(owner, "Marina Hotel", "accounts@example.com")
