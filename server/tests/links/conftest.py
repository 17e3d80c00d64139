import pytest

from tests.support.factories import pay_payable
from wasla.database import db
from wasla.errors import ConflictError
from wasla.payables.models import Payable


@pytest.fixture
def try_payment(app, sandbox):
    """Return a function for any thread that pays a link and returns whether it was admitted."""

    def pay_in_own_session(link_id, card_number, **details):
        with app.app_context():
            try:
                pay_payable(sandbox, db.session.get(Payable, link_id), card_number, **details)
            except ConflictError:
                return False
            return True

    return pay_in_own_session
