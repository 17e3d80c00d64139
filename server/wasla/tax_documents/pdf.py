import io

from flask import Response, send_file

from wasla.tax_documents.models import TaxDocument


def render_pdf(document: TaxDocument) -> bytes:
    # fpdf2 takes 20 MB of memory, so it loads with the first PDF.
    from wasla.tax_documents.pdf_layout import draw_document

    return draw_document(document)


def send_pdf(document: TaxDocument) -> Response:
    pdf = io.BytesIO(render_pdf(document))
    return send_file(pdf, "application/pdf", as_attachment=True, download_name=document.file_name)
