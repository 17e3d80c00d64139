"""Reads contacts from an uploaded CSV file, one row in memory at a time."""

import csv
import io
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from typing import IO

from wasla.customers.contacts import Contact
from wasla.customers.csv_columns import Columns, build_contact, map_columns
from wasla.errors import FieldError
from wasla.i18n import _
from wasla.limits import MAX_IMPORT_ROW_COUNT

DELIMITERS = ",;\t|"
# Title rows and empty rows can precede the header.
HEADER_SEARCH_ROW_COUNT = 20
# Bounds the list of cells that one line becomes.
MAX_LINE_LENGTH = 100_000


@dataclass(frozen=True)
class Header:
    delimiter: str
    row_number: int
    columns: Columns


def read_lines(text: IO[str]) -> Iterator[str]:
    text.seek(0)
    while line := text.readline(MAX_LINE_LENGTH + 1):
        if len(line) > MAX_LINE_LENGTH:
            limit = f"{MAX_LINE_LENGTH:,}"
            message = _("A line of this file is longer than %(limit)s characters.", limit=limit)
            raise FieldError("file", message, "line_too_long")
        yield line


def find_header(text: IO[str]) -> Header:
    """Return the first row that, split by one of DELIMITERS, names the required columns."""
    for delimiter in DELIMITERS:
        lines = islice(read_lines(text), HEADER_SEARCH_ROW_COUNT)
        rows = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
        for row_number, cells in enumerate(rows, start=1):
            columns = map_columns(cells)
            if columns.is_sufficient:
                return Header(delimiter, row_number, columns)
    message = _("We couldn't find the headings. Start the file with a row of Name, Email, Phone.")
    raise FieldError("file", message, "missing_header")


def read_rows(text: IO[str], header: Header) -> Iterator[tuple[int, list[str]]]:
    """Yield each non-empty row below `header`, with the number that a spreadsheet shows."""
    # Without `strict`, an unclosed quote would silently absorb the rows after it.
    rows = csv.reader(
        read_lines(text), delimiter=header.delimiter, skipinitialspace=True, strict=True
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(rows, start=1):
            if row_number > header.row_number and any(cell.strip() for cell in cells):
                yield row_number, cells
    except csv.Error as error:
        raise build_quote_error(row_number + 1) from error


def build_quote_error(row_number: int) -> FieldError:
    message = _(
        "Row %(number)s has a misplaced or unclosed quotation mark. Fix it and import again.",
        number=row_number,
    )
    return FieldError("file", message, "invalid_csv")


def check_row_count(rows: Iterator[tuple[int, list[str]]]) -> None:
    row_count = sum(1 for _row in islice(rows, MAX_IMPORT_ROW_COUNT + 1))
    if row_count == 0:
        raise FieldError("file", _("This file has headings but no customers."), "no_rows")
    if row_count > MAX_IMPORT_ROW_COUNT:
        limit = f"{MAX_IMPORT_ROW_COUNT:,}"
        message = _(
            "This file is over the limit of %(limit)s rows. Split it into smaller files.",
            limit=limit,
        )
        raise FieldError("file", message, "too_many_rows")


def read_contacts(file: IO[bytes]) -> Iterator[Contact]:
    """Read the seekable `file` twice, so that any refusal precedes the first contact."""
    text = io.TextIOWrapper(file, encoding="utf-8-sig")
    try:
        header = find_header(text)
        check_row_count(read_rows(text, header))
    except UnicodeDecodeError as error:
        message = _("This file isn't UTF-8. In Excel, choose Save As, then CSV UTF-8.")
        raise FieldError("file", message, "not_utf8") from error
    except csv.Error as error:
        raise build_quote_error(1) from error
    return (
        build_contact(number, cells, header.columns) for number, cells in read_rows(text, header)
    )
