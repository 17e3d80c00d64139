import io

from pypdf import PdfReader


def read_pdf_text(response):
    return "\n".join(page.extract_text() for page in PdfReader(io.BytesIO(response.data)).pages)


def list_documents(client, transaction):
    return client.get(f"/tax-documents?transactionId={transaction.id}").json["items"]
