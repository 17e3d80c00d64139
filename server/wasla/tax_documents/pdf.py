from wasla.tax_documents.models import TaxDocument


def render_pdf(document: TaxDocument) -> bytes:
    # fpdf2 takes 20 MB of memory, so it loads with the first PDF.
    from wasla.tax_documents.pdf_layout import draw_document

    return draw_document(document)
