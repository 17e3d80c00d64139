import pytest

from tests.support.factories import save_row


@pytest.fixture
def registered_owner(owner):
    owner.merchant.tax_number = "100123456700003"
    return save_row(owner)
