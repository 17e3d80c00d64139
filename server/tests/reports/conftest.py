from datetime import UTC, datetime, timedelta

import pytest

from tests.reports.factories import create_payment, refund_payment, settle_payments
from tests.support.factories import create_member, create_store
from tests.support.sandbox import DECLINED_CARD
from wasla.payments.models import PaymentMethod


@pytest.fixture
def mixed_payments(client, sandbox, owner, clock):
    """10 and 11 March 2031: five currencies, refunds, a decline and pending network costs."""
    staff, marina = create_member(owner.merchant), create_store(owner.merchant)
    clock.move_to(datetime(2031, 3, 10, 8, tzinfo=UTC))
    in_usd = create_payment(sandbox, owner, amount_minor=40033, currency="USD", tax_pct="5")
    in_kwd = create_payment(sandbox, staff, amount_minor=18601, currency="KWD", store_id=marina.id)
    create_payment(sandbox, owner, card_number=DECLINED_CARD)
    settle_payments(sandbox)
    clock.shift(timedelta(days=1))
    create_payment(sandbox, staff, amount_minor=999, currency="JPY", method=PaymentMethod.QR)
    create_payment(sandbox, owner, currency="SAR", tax_pct="15", payer={"tip_minor": 333})
    create_payment(sandbox, owner, amount_minor=11340)
    refund_payment(client, sandbox, in_usd, 3333)
    refund_payment(client, sandbox, in_usd, 1111)
    refund_payment(client, sandbox, in_kwd, 18601)
