"""A document as an A4 PDF. The current language sets the direction; labels are in both."""

import io
from collections.abc import Callable, Sequence
from typing import TypeVar

from fpdf import FPDF, Align, XPos, YPos

from wasla.features import PACKAGE_DIRECTORY
from wasla.formatting import SummaryRow, format_amount
from wasla.i18n import _, get_language, use_language
from wasla.merchants.branding import choose_text_color
from wasla.payables.models import PayableState
from wasla.storage import get_file_path
from wasla.tax_documents import presentation
from wasla.tax_documents.models import DocumentKind, TaxDocument
from wasla.tax_documents.zatca import build_zatca_qr

FONT_DIRECTORY = PACKAGE_DIRECTORY / "fonts"
TEXT_COLOR = "#1A1A2E"
SECONDARY_COLOR = "#6B6558"
RULE_COLOR = "#E6E3DA"
PANEL_COLOR = "#F7F6F2"
VOID_COLOR = "#B42318"

# Lengths are in millimetres.
MARGIN = 16
LINE_HEIGHT = 5.4
COLUMN_GAP = 8
LOGO_SIZE = 18
QR_SIZE = 38
DESCRIPTION_WIDTH = 84
# Quantity, unit price and line total.
FIGURE_WIDTHS = (22, 36, 36)
ROW_PADDING = 1.3
# A name of 200 wide letters takes 8 lines.
MAX_ROW_HEIGHT = 10 * LINE_HEIGHT
BUTTON_WIDTH = 70
BUTTON_HEIGHT = 11

ValueT = TypeVar("ValueT")


def translate_twice(build_value: Callable[[], ValueT]) -> tuple[ValueT, ValueT]:
    """Return `build_value()` in the current language, then in the other."""
    with use_language(presentation.get_other_language()):
        other_value = build_value()
    return build_value(), other_value


class DocumentPdf(FPDF):
    """Positions are offsets from the start edge, which is the right edge in Arabic."""

    def __init__(self, document: TaxDocument) -> None:
        super().__init__(format="A4")
        self.document = document
        self.is_rtl = get_language() == "ar"
        self.start_align, self.end_align = (Align.R, Align.L) if self.is_rtl else (Align.L, Align.R)
        self.set_margins(MARGIN, MARGIN)
        self.set_auto_page_break(True, margin=MARGIN + 4)
        self.add_font("Plex", "", FONT_DIRECTORY / "IBMPlexSansArabic-Regular.ttf")
        self.add_font("Plex", "B", FONT_DIRECTORY / "IBMPlexSansArabic-SemiBold.ttf")
        self.set_text_shaping(True)
        # fpdf2 would otherwise replace "{nb}" in users' text with the page count.
        self.alias_nb_pages(None)  # type: ignore[arg-type]
        self.set_title(document.number)
        self.set_lang(get_language())

    def get_left_edge(self, offset: float, width: float) -> float:
        return self.w - MARGIN - offset - width if self.is_rtl else MARGIN + offset

    def set_text_style(self, size: float, color: str = TEXT_COLOR, is_bold: bool = False) -> None:
        self.set_font("Plex", "B" if is_bold else "", size)
        self.set_text_color(color)

    def write_block(
        self,
        text: str,
        offset: float,
        width: float,
        *,
        is_end_aligned: bool = False,
        line_height: float = LINE_HEIGHT,
    ) -> None:
        """Write wrapped `text`. Each of its lines takes the direction of its own first letter."""
        for line in text.splitlines():
            self.set_x(self.get_left_edge(offset, width))
            align = self.end_align if is_end_aligned else self.start_align
            self.multi_cell(width, line_height, line, align=align, new_x=XPos.LEFT, new_y=YPos.NEXT)

    def footer(self) -> None:
        self.set_y(-MARGIN)
        self.set_text_style(8, SECONDARY_COLOR)
        self.cell(self.epw, LINE_HEIGHT, f"{self.document.number} · {self.page_no()}", align="C")

    def draw_banner(self) -> None:
        merchant, half_width = self.document.payable.merchant, self.epw / 2
        text_color = choose_text_color(merchant.brand_color)
        name_offset = LOGO_SIZE + 3 if merchant.logo_storage_key else 0
        name, name_width = self.document.content.seller.name, half_width - name_offset
        self.set_text_style(14, text_color, is_bold=True)
        name_height = 7 * self.count_lines(name, name_width)
        banner_height = max(name_height, LOGO_SIZE) + 24
        self.set_fill_color(merchant.brand_color)
        self.rect(0, 0, self.w, banner_height, style="F")

        if merchant.logo_storage_key:
            left, top = self.get_left_edge(0, LOGO_SIZE), (banner_height - LOGO_SIZE) / 2
            self.set_fill_color("#FFFFFF")
            self.rect(left, top, LOGO_SIZE, LOGO_SIZE, "F", round_corners=True, corner_radius=3)
            logo_path, size = get_file_path(merchant.logo_storage_key), LOGO_SIZE - 2
            self.image(logo_path, left + 1, top + 1, size, size, keep_aspect_ratio=True)
        self.set_y((banner_height - name_height) / 2)
        self.write_block(name, name_offset, name_width, line_height=7)

        self.set_y(banner_height / 2 - 8)
        for title, size in zip(presentation.list_titles(self.document), (18, 12), strict=True):
            self.set_text_style(size, text_color, is_bold=True)
            self.write_block(title, half_width, half_width, is_end_aligned=True, line_height=8)
        self.set_y(banner_height + 8)

    def draw_void_notice(self) -> None:
        is_void = self.document.payable.state is PayableState.VOID
        if self.document.kind is DocumentKind.INVOICE and is_void:
            self.set_text_style(12, VOID_COLOR, is_bold=True)
            notices = translate_twice(lambda: _("Void. This invoice was cancelled."))
            self.write_block("\n".join(notices), 0, self.epw, line_height=7)
            self.ln(4)

    def draw_columns(self, columns: Sequence[tuple[tuple[str, str], list[str]]]) -> None:
        """Draw (label in both languages, lines) side by side."""
        width = (self.epw - COLUMN_GAP * (len(columns) - 1)) / len(columns)
        top = bottom = self.y
        for index, (labels, lines) in enumerate(columns):
            offset = index * (width + COLUMN_GAP)
            self.set_y(top)
            self.set_text_style(8, SECONDARY_COLOR)
            self.write_block(" · ".join(labels), offset, width)
            for line_index, line in enumerate(lines):
                self.set_text_style(10, is_bold=line_index == 0)
                self.write_block(line, offset, width)
            bottom = max(bottom, self.y)
        self.set_y(bottom + 6)

    def draw_references(self) -> None:
        rows, other_rows = translate_twice(lambda: presentation.list_reference_rows(self.document))
        pairs = zip(rows, other_rows, strict=True)
        self.draw_columns([((row.label, other.label), [row.value]) for row, other in pairs])

    def draw_parties(self) -> None:
        content = self.document.content
        parties = [
            (translate_twice(lambda: _("Seller")), content.seller),
            (translate_twice(lambda: _("Buyer")), content.buyer),
        ]
        self.draw_columns(
            [
                (labels, [" ".join(line.split()) for line in presentation.list_party_lines(party)])
                for labels, party in parties
                if party
            ]
        )

    def write_figure_cells(self, texts: Sequence[str]) -> None:
        """Write one line of the columns that follow the description, and keep the position."""
        offset = DESCRIPTION_WIDTH
        for text, width in zip(texts, FIGURE_WIDTHS, strict=True):
            self.set_x(self.get_left_edge(offset, width))
            self.cell(width, LINE_HEIGHT, text, align=self.end_align)
            offset += width

    def draw_line_headings(self) -> None:
        self.set_fill_color(PANEL_COLOR)
        self.rect(MARGIN, self.y, self.epw, 2 * (LINE_HEIGHT + ROW_PADDING), style="F")
        self.set_text_style(8, SECONDARY_COLOR)
        self.ln(ROW_PADDING)
        for description, *figure_headings in translate_twice(
            lambda: [_("Description"), _("Quantity"), _("Unit price"), _("Line total")]
        ):
            self.write_figure_cells(figure_headings)
            self.write_block(description, 0, DESCRIPTION_WIDTH)
        self.ln(ROW_PADDING)
        self.set_text_style(10)

    def count_lines(self, text: str, width: float) -> int:
        lines = self.multi_cell(width, LINE_HEIGHT, text, dry_run=True, output="LINES")
        return len(lines)  # type: ignore[arg-type]

    def draw_line(self, name: str, figures: Sequence[str]) -> None:
        # Measuring costs as much as writing, so only rows near the bottom are measured.
        if self.will_page_break(MAX_ROW_HEIGHT) and self.will_page_break(
            self.count_lines(name, DESCRIPTION_WIDTH) * LINE_HEIGHT + 2 * ROW_PADDING
        ):
            self.add_page()
            self.draw_line_headings()
        self.ln(ROW_PADDING)
        self.write_figure_cells(figures)
        self.write_block(name, 0, DESCRIPTION_WIDTH)
        self.ln(ROW_PADDING)
        self.line(MARGIN, self.y, self.w - MARGIN, self.y)

    def draw_lines(self) -> None:
        """`FPDF.table` shapes and wraps every cell twice, which makes a long PDF much slower."""
        currency = self.document.content.amounts.currency
        is_refund = self.document.kind is DocumentKind.CREDIT_NOTE
        default_name = " · ".join(
            translate_twice(lambda: _("Amount refunded") if is_refund else _("Goods or services"))
        )
        self.set_draw_color(RULE_COLOR)
        if self.will_page_break(MAX_ROW_HEIGHT):
            self.add_page()
        self.draw_line_headings()
        for line in self.document.content.lines:
            unit_price = format_amount(line.unit_minor, currency)
            total = format_amount(line.qty * line.unit_minor, currency)
            self.draw_line(line.name or default_name, [f"{line.qty:,}", unit_price, total])
        self.ln(5)

    def draw_total_row(self, row: SummaryRow, other_label: str) -> None:
        offset = QR_SIZE + COLUMN_GAP
        width, top = self.epw - offset, self.y
        if row.is_total:
            self.set_fill_color(PANEL_COLOR)
            self.rect(self.get_left_edge(offset, width), top, width, 8, style="F")
        self.set_text_style(10, TEXT_COLOR if row.is_total else SECONDARY_COLOR, row.is_total)
        self.write_block(row.label, offset, width, line_height=8)
        self.set_y(top)
        self.write_block(other_label, offset + 42, width - 42, line_height=8)
        self.set_y(top)
        self.set_text_style(12 if row.is_total else 10, is_bold=row.is_total)
        self.write_block(row.value, offset, width, is_end_aligned=True, line_height=8)

    def draw_totals(self) -> None:
        rows, other_rows = translate_twice(
            lambda: (
                presentation.list_total_rows(self.document)
                + presentation.list_local_tax_rows(self.document)
            )
        )
        qr_code = build_zatca_qr(self.document.content)
        height = max(8 * len(rows), QR_SIZE if qr_code else 0)
        if self.will_page_break(height):
            self.add_page()
        top = self.y
        if qr_code:
            image = io.BytesIO()
            qr_code.save(image, kind="png", scale=8, border=2)
            self.image(image, self.get_left_edge(0, QR_SIZE), top, QR_SIZE, QR_SIZE)
        for row, other_row in zip(rows, other_rows, strict=True):
            self.draw_total_row(row, other_row.label)
        self.set_y(top + height + 6)

    def draw_payment_button(self) -> None:
        """An invoice is often forwarded as its PDF alone, so that links to the payment page."""
        payable = self.document.payable
        if self.document.kind is not DocumentKind.INVOICE or not payable.accepts_payment:
            return
        if self.will_page_break(BUTTON_HEIGHT + 2 * LINE_HEIGHT):
            self.add_page()
        left, top = self.get_left_edge(self.epw - BUTTON_WIDTH, BUTTON_WIDTH), self.y
        self.set_fill_color(payable.merchant.brand_color)
        self.rect(left, top, BUTTON_WIDTH, BUTTON_HEIGHT, "F", round_corners=True, corner_radius=3)
        self.link(left, top, BUTTON_WIDTH, BUTTON_HEIGHT, payable.url)
        self.set_text_style(10, choose_text_color(payable.merchant.brand_color), is_bold=True)
        self.set_x(left)
        label = " · ".join(translate_twice(lambda: _("Pay online")))
        self.cell(BUTTON_WIDTH, BUTTON_HEIGHT, label, align="C")
        self.set_y(top + BUTTON_HEIGHT + 1)
        self.set_text_style(8, SECONDARY_COLOR)
        self.write_block(payable.url, 0, self.epw, is_end_aligned=True)
        self.ln(4)


def draw_document(document: TaxDocument) -> bytes:
    pdf = DocumentPdf(document)
    pdf.add_page()
    pdf.draw_banner()
    pdf.draw_void_notice()
    pdf.draw_references()
    pdf.draw_parties()
    pdf.draw_lines()
    pdf.draw_totals()
    pdf.draw_payment_button()
    pdf.set_text_style(10, SECONDARY_COLOR)
    pdf.write_block(document.content.note, 0, pdf.epw)
    return bytes(pdf.output())
