import io

from pypdf import PdfReader


def read_pdf_pages(response):
    return [page.extract_text() for page in PdfReader(io.BytesIO(response.data)).pages]


def read_pdf_text(response):
    return "\n".join(read_pdf_pages(response))


def list_documents(client, transaction):
    return client.get(f"/tax-documents?transactionId={transaction.id}").json["items"]
