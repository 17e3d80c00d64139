"""The callers and records that test_access.py uses."""

from functools import cached_property
from uuid import uuid4

from flask import current_app
from sqlalchemy import select

from tests.invoices.factories import create_draft, create_sent_invoice, upload_file
from tests.support import factories
from wasla.clock import get_utc_now
from wasla.database import db
from wasla.gateway.interface import PayoutStatus
from wasla.merchants.queries import select_stores
from wasla.payouts.models import Payout
from wasla.tax_documents.models import TaxDocument
from wasla.team.models import MemberStatus, Role

PAYMENT_MINOR = 12345
INVOICE_MINOR = 67890


class Business:
    """A business with two stores. Every record is in `store`, and most are by `author`."""

    def __init__(self, sandbox, owner):
        self.sandbox = sandbox
        self.owner = owner
        self.merchant = owner.merchant
        self.store = db.session.scalar(select_stores(owner))
        self.other_store = factories.create_store(self.merchant)
        self.author = self.create_staff()
        # The tax number makes payments issue tax documents.
        self.merchant.tax_number = "100123456700003"
        self.merchant.address = "12 Beach Road, Dubai"
        db.session.commit()

    def create_staff(self):
        return factories.create_member(self.merchant, Role.STAFF, [self.store])

    def create_manager(self, stores=None):
        return factories.create_member(self.merchant, Role.MANAGER, stores)

    def create_removed_manager(self):
        member = self.create_manager()
        member.status = MemberStatus.REMOVED
        return factories.save_row(member)

    def create_client(self, caller):
        """Return a client for `caller`; except for the owner and the author, a new person."""
        if caller == "no_token":
            return current_app.test_client()
        create_member = {
            "owner": lambda: self.owner,
            "manager": self.create_manager,
            "store_mgr": lambda: self.create_manager([self.store]),
            "other_mgr": lambda: self.create_manager([self.other_store]),
            "author": lambda: self.author,
            "colleague": self.create_staff,
            "outsider": lambda: factories.create_owner(self.sandbox),
            "removed": self.create_removed_manager,
        }[caller]
        return factories.create_client(create_member())


class Records:
    """Values for the `$name` placeholders of a request, each created on first use."""

    def __init__(self, business):
        self.business = business
        self.owner_client = factories.create_client(business.owner)

    def __getitem__(self, name):
        value = getattr(self, name)
        return value["id"] if isinstance(value, dict) else getattr(value, "id", value)

    @property
    def unique(self):
        return uuid4().hex

    @property
    def card_token(self):
        return self.business.sandbox.create_token()

    @property
    def store(self):
        return self.business.store

    @cached_property
    def member(self):
        return self.business.create_staff()

    @cached_property
    def invited_member(self):
        body = {"email": f"{self.unique}@example.com", "role": "staff", "storeIds": [self["store"]]}
        return self.owner_client.post("/members", json=body).json

    @cached_property
    def customer(self):
        return factories.create_customer(self.business.author, email=f"{self.unique}@example.com")

    @cached_property
    def charge(self):
        body = {"amountMinor": 1000, "currency": "AED", "method": "qr"}
        return factories.create_client(self.business.author).post_with_key("/charges", body).json

    @cached_property
    def link(self):
        return factories.create_link(self.business.author)

    @cached_property
    def transaction(self):
        return factories.create_transaction(
            self.business.sandbox,
            self.business.author,
            amount_minor=PAYMENT_MINOR,
            customer=self.customer,
        )

    @cached_property
    def tax_document(self):
        statement = select(TaxDocument).filter_by(transaction_id=self.transaction.id)
        return db.session.scalars(statement).one()

    @cached_property
    def draft(self):
        return create_draft(self.owner_client, self.customer)

    @cached_property
    def attachment(self):
        upload_file(self.owner_client, self.draft)
        return self.owner_client.get(f"/invoices/{self['draft']}").json["attachments"][0]

    @cached_property
    def invoice(self):
        items = [{"name": "Lobby flowers", "qty": 1, "unitMinor": INVOICE_MINOR}]
        return create_sent_invoice(self.owner_client, self.customer, items=items, taxPct="0")

    @cached_property
    def payout(self):
        return factories.save_row(
            Payout(
                merchant_id=self.business.merchant.id,
                processor_payout_id=self.unique,
                amount_minor=PAYMENT_MINOR,
                currency="AED",
                state=PayoutStatus.PENDING,
                expected_at=get_utc_now().date(),
                fetched_at=get_utc_now(),
            )
        )
