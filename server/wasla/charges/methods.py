from enum import StrEnum


class ChargeMethod(StrEnum):
    QR = "qr"
    LINK = "link"
    TAP = "tap"
    KEYED = "keyed"
    SCANNED = "scanned"

    @property
    def is_paid_on_page(self) -> bool:
        return self in (ChargeMethod.QR, ChargeMethod.LINK)
