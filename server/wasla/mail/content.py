"""The structure that every email shares; it renders as both HTML and text."""

from dataclasses import dataclass, field

from wasla.formatting import SummaryRow
from wasla.i18n import _
from wasla.merchants.models import Merchant


@dataclass(frozen=True)
class EmailButton:
    label: str
    url: str


@dataclass(frozen=True, kw_only=True)
class EmailSection:
    """A panel of rows or of text. `title` and `text` can have several lines."""

    title: str = ""
    rows: list[SummaryRow] = field(default_factory=list)
    text: str = ""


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
    button: EmailButton | None = None
    sections: list[EmailSection] = field(default_factory=list)
    footnote: str = ""
    attachments: list[EmailAttachment] = field(default_factory=list)


def list_note_sections(note: str) -> list[EmailSection]:
    return [EmailSection(title=_("Note from the business"), text=note)] if note else []
