from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum
from zoneinfo import ZoneInfo

from flask import current_app
from sqlalchemy import JSON, Index
from sqlalchemy.orm import Mapped, mapped_column

from wasla.clock import get_utc_now
from wasla.database import Entity, MerchantEntity
from wasla.gateway.interface import AccountStatus

DEFAULT_BRAND_COLOR = "#1A1A2E"
# Days relative to the due date.
DEFAULT_REMINDER_OFFSETS = (-3, 0, 7)


class Country(StrEnum):
    AE = "AE"
    SA = "SA"


TIME_ZONES = {Country.AE: ZoneInfo("Asia/Dubai"), Country.SA: ZoneInfo("Asia/Riyadh")}
LOCAL_CURRENCIES = {Country.AE: "AED", Country.SA: "SAR"}


class Merchant(Entity):
    __tablename__ = "merchants"

    name: Mapped[str]
    country: Mapped[Country]
    settlement_currency: Mapped[str]
    logo_storage_key: Mapped[str | None]
    brand_color: Mapped[str] = mapped_column(default=DEFAULT_BRAND_COLOR)
    default_tax_pct: Mapped[Decimal] = mapped_column(default=Decimal(0))
    address: Mapped[str] = mapped_column(default="")
    tax_number: Mapped[str | None]
    reminder_offsets: Mapped[list[int]] = mapped_column(
        JSON, default=lambda: list(DEFAULT_REMINDER_OFFSETS)
    )
    processor_account_id: Mapped[str | None] = mapped_column(unique=True)
    processor_status: Mapped[AccountStatus] = mapped_column(default=AccountStatus.NONE)
    bank_name: Mapped[str | None]
    bank_country: Mapped[str | None]
    bank_last4: Mapped[str | None]
    # When the periodic task next reads the account and its payouts from the processor.
    reconcile_at: Mapped[datetime | None] = mapped_column(default=get_utc_now, index=True)
    # When that task last stored the payouts.
    payouts_synced_at: Mapped[datetime | None]

    @property
    def time_zone(self) -> ZoneInfo:
        return TIME_ZONES[self.country]

    @property
    def utc_offset_minutes(self) -> int:
        """Constant, because neither zone has daylight saving time."""
        return (self.time_zone.utcoffset(self.created_at) or timedelta()) // timedelta(minutes=1)

    @property
    def logo_url(self) -> str | None:
        if self.logo_storage_key is None:
            return None
        return f"{current_app.config['PUBLIC_URL']}/logos/{self.logo_storage_key}"

    @property
    def can_take_payments(self) -> bool:
        return self.processor_status is AccountStatus.ENABLED


class Store(MerchantEntity):
    __tablename__ = "stores"
    __table_args__ = (Index(None, "merchant_id"),)

    name: Mapped[str]


class DirectoryDeletion(Entity):
    """The files of a deleted merchant, whose id this row has, still have to be removed."""

    __tablename__ = "directory_deletions"
