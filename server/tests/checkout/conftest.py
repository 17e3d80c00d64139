import pytest

from tests.checkout.browser import PayerBrowser
from tests.support.factories import create_link


@pytest.fixture
def link(owner):
    return create_link(owner)


@pytest.fixture
def browser(sandbox, link):
    return PayerBrowser(sandbox, link)
