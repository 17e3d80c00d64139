"""The CSV headers that the import understands, and how a row's cells become a Contact."""

import re
from dataclasses import dataclass

from wasla.customers.contacts import Contact
from wasla.search import build_search_text

# A pattern matches a whole header after `normalize_header`. Within a tuple, the earlier wins.
FIRST_NAME_HEADER = "(first|given)name|الاسمالاول"
LAST_NAME_HEADER = "(last|family)name|surname|اسمالعايله|الاسمالاخير|اللقب"
# Each inner tuple is one layout of the value; its columns are joined in order.
NAME_LAYOUTS = (
    ("(full|customer|client)?name|customer|client|(ال)?اسم(الكامل|العميل|الزبون)?|العميل",),
    (FIRST_NAME_HEADER, "(middle|additional)name|الاسمالاوسط", LAST_NAME_HEADER),
    ("(contact|display)name",),
    ("(defaultaddress)?company(name)?|businessname|organi[sz]ation1?(name)?|(اسم)?الشركه",),
)
ADDRESS_LAYOUTS = (
    ("address1formatted",),
    (
        "(default|billing|street)?address(address|line)?[12]?|street|(ال)?عنوان",
        "(defaultaddress)?city|المدينه",
        "state|province|emirate",
        "(defaultaddress)?zip(code)?|post(al)?code",
        "country|الدوله",
    ),
    *(
        tuple(prefix + part for part in ("street[23]?", "city", "state", "postalcode", "country.*"))
        for prefix in ("business", "home")
    ),
)
EMAIL_HEADERS = (
    r"(customer|client|contact|primary|work|home)?email\d*(address|value|id)?",
    "(عنوان)?(ال)?(بريد((ال)?الكتروني)?|ايميل)",
)
PHONE_HEADERS = (
    r"(mobile|cell|whatsapp)(phone)?(number|no)?\d*",
    "(رقم)?(الهاتف)?(ال)?(جوال|موبايل|محمول|متحرك|واتساب)",
    r"(customer|client|contact|primary)?(phone|tel|telephone)\d*(number|no|value)?",
    "contact(number|no)|(رقم)?(ال)?(هاتف|تلفون|تليفون)|رقمالتواصل",
    r"(business|work|home|other|companymain|defaultaddress)phone\d*",
)
NOTES_HEADERS = ("notes?|memo|comments?|remarks?|(ال)?ملاحظ(ات|ه)",)
TAX_NUMBER_HEADERS = ("trn|(tax|vat)(registration)?(number|no|id)|الرقمالضريبي",)

# Google Contacts separates values with ":::"; people type the others.
EMAIL_SEPARATOR = re.compile(r":::|[,;،\n]")
PHONE_SEPARATOR = re.compile(r":::|[,;،/\n]")


@dataclass(frozen=True)
class Columns:
    """Cell indexes for each value of a Contact."""

    width: int
    name_layouts: list[list[int]]
    address_layouts: list[list[int]]
    emails: list[int]
    phones: list[int]
    notes: list[int]
    tax_number: list[int]

    @property
    def is_sufficient(self) -> bool:
        return any(self.name_layouts) and bool(self.emails or self.phones)


def normalize_header(header: str) -> str:
    """Drop a bracketed remark such as "(required)", then everything but letters and digits."""
    return re.sub(r"\([^()]*\)|[\W_]", "", build_search_text(header))


def map_columns(header_cells: list[str]) -> Columns:
    headers = [normalize_header(cell) for cell in header_cells]

    def find_indexes(patterns: tuple[str, ...]) -> list[int]:
        return [
            index
            for pattern in patterns
            for index, header in enumerate(headers)
            if re.fullmatch(pattern, header)
        ]

    name_layouts = [find_indexes(layout) for layout in NAME_LAYOUTS]
    # Beside a last name and no first name, "Name" holds the first name.
    if not find_indexes((FIRST_NAME_HEADER,)):
        name_layouts[0] += find_indexes((LAST_NAME_HEADER,))
    return Columns(
        width=len(headers),
        name_layouts=name_layouts,
        address_layouts=[find_indexes(layout) for layout in ADDRESS_LAYOUTS],
        emails=find_indexes(EMAIL_HEADERS),
        phones=find_indexes(PHONE_HEADERS),
        notes=find_indexes(NOTES_HEADERS),
        tax_number=find_indexes(TAX_NUMBER_HEADERS),
    )


def build_contact(row_number: int, cells: list[str], columns: Columns) -> Contact:
    def list_values(indexes: list[int]) -> list[str]:
        return [
            value for index in indexes if index < len(cells) and (value := cells[index].strip())
        ]

    def join_first_layout(layouts: list[list[int]], separator: str) -> str:
        return separator.join(next(filter(None, map(list_values, layouts)), []))

    def split_values(indexes: list[int], separator: re.Pattern[str]) -> list[str]:
        return [part for value in list_values(indexes) for part in separator.split(value)]

    return Contact(
        row_number=row_number,
        name=join_first_layout(columns.name_layouts, " "),
        emails=split_values(columns.emails, EMAIL_SEPARATOR),
        phones=split_values(columns.phones, PHONE_SEPARATOR),
        notes="\n".join(list_values(columns.notes)),
        address=join_first_layout(columns.address_layouts, ", ").partition(":::")[0],
        tax_number="".join(list_values(columns.tax_number[:1])),
        has_extra_cells=any(cell.strip() for cell in cells[columns.width :]),
    )
