"""The structure that every email shares; it renders as both HTML and text."""

from dataclasses import dataclass, field

from wasla.formatting import SummaryRow
from wasla.merchants.models import Merchant


@dataclass(frozen=True)
class EmailButton:
    label: str
    url: str


@dataclass(frozen=True)
class EmailAttachment:
    file_name: str
    mime: str
    content: bytes


@dataclass(frozen=True, kw_only=True)
class EmailContent:
    """All strings are plain text. With `merchant`, the email carries its name, logo and colour."""

    subject: str
    heading: str
    merchant: Merchant | None = None
    # An amount or a code, in large type.
    highlight: str = ""
    paragraphs: list[str] = field(default_factory=list)
    rows: list[SummaryRow] = field(default_factory=list)
    button: EmailButton | None = None
    footnote: str = ""
    attachments: list[EmailAttachment] = field(default_factory=list)
