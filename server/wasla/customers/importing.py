"""Merges contacts into a merchant's customers, in batches that each commit.

An import that stops midway is completed by repeating it, since a repeat adds nothing twice.
"""

from collections.abc import Iterable
from dataclasses import dataclass, field
from itertools import islice

from sqlalchemy import select

from wasla.customers.contacts import (
    Contact,
    CustomerValues,
    InvalidContactError,
    clean_name,
    validate_contact,
)
from wasla.customers.models import Customer, CustomerSource, build_customer_search_text
from wasla.database import build_insert, db, lock_row
from wasla.limits import MAX_NAME_LENGTH
from wasla.team.models import Member

# Payments wait for SQLite's write lock, which one batch holds for tens of milliseconds.
BATCH_SIZE = 250
FILLABLE_COLUMNS = ("phone", "notes", "address", "tax_number")


@dataclass(frozen=True, slots=True)
class SkippedRow:
    row_number: int
    name: str
    reason: str


@dataclass
class ImportReport:
    added_count: int = 0
    merged_count: int = 0
    skipped_rows: list[SkippedRow] = field(default_factory=list)


def import_contacts(member: Member, contacts: Iterable[Contact]) -> ImportReport:
    report = ImportReport()
    remaining_contacts = iter(contacts)
    while batch := list(islice(remaining_contacts, BATCH_SIZE)):
        # Validation takes most of the time and holds no lock, so other writers run meanwhile.
        rows = []
        for contact in batch:
            try:
                rows.append(validate_contact(contact, member.merchant.country))
            except InvalidContactError as error:
                name = clean_name(contact.name)[:MAX_NAME_LENGTH]
                report.skipped_rows.append(SkippedRow(contact.row_number, name, str(error)))
        if rows:
            added_count = write_batch(member, rows)
            report.added_count += added_count
            report.merged_count += len(rows) - added_count
    return report


def write_batch(member: Member, rows: list[CustomerValues]) -> int:
    """Merge `rows`, commit, and return the number of customers added."""
    # Phones have no unique index, so concurrent imports take turns.
    lock_row(member.merchant)
    customers = lock_matching_customers(member, rows)
    new_rows = merge_rows(customers, rows)
    for customer in customers:
        customer.refresh_search_columns()
    added_count = insert_customers(member, new_rows) if new_rows else 0
    db.session.commit()
    return added_count


def lock_matching_customers(member: Member, rows: list[CustomerValues]) -> list[Customer]:
    emails = {row.email for row in rows if row.email}
    phones = {row.phone for row in rows if not row.email}
    statement = select(Customer).filter_by(merchant_id=member.merchant_id).with_for_update()
    # Two queries, because SQLite uses neither index when they are joined by OR.
    customers = {
        *db.session.scalars(statement.where(Customer.email.in_(emails))),
        *db.session.scalars(statement.where(Customer.phone.in_(phones))),
    }
    return sorted(customers, key=lambda customer: (customer.created_at, customer.id))


def merge_rows(customers: list[Customer], rows: list[CustomerValues]) -> list[CustomerValues]:
    """Fill the blanks of the customer or earlier row that each row matches; return the rest."""
    # An email has an "@" and a phone has none, so one dictionary serves both.
    targets: dict[str | None, Customer | CustomerValues] = {}

    def register_target(target: Customer | CustomerValues) -> None:
        targets.setdefault(target.email, target)
        targets.setdefault(target.phone, target)

    for customer in customers:
        register_target(customer)
    new_rows = []
    for row in rows:
        target = targets.get(row.email or row.phone, row)
        if target is row:
            new_rows.append(row)
        for column_name in FILLABLE_COLUMNS:
            if not getattr(target, column_name):
                setattr(target, column_name, getattr(row, column_name))
        register_target(target)
    return new_rows


def insert_customers(member: Member, rows: list[CustomerValues]) -> int:
    """Return the number inserted; a payer may have become a customer since the batch was read."""
    inserted_ids = db.session.scalars(
        build_insert(Customer).on_conflict_do_nothing().returning(Customer.id),
        [
            {
                **vars(row),
                "merchant_id": member.merchant_id,
                "created_by": member.id,
                "source": CustomerSource.IMPORT,
                "search_text": build_customer_search_text(row.name, row.email, row.phone),
            }
            for row in rows
        ],
        execution_options={"render_nulls": True},
    )
    return len(inserted_ids.all())
