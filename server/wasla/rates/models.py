from decimal import Decimal

from sqlalchemy.orm import Mapped, mapped_column

from wasla.database import Base


class SupportedCurrency(Base):
    """The processor's latest rate and amount limit for one currency."""

    __tablename__ = "supported_currencies"

    code: Mapped[str] = mapped_column(primary_key=True)
    rate_per_usd: Mapped[Decimal]
    # 0 once the processor has withdrawn the currency.
    max_amount_minor: Mapped[int]
