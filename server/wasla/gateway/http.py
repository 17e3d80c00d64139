"""PaymentGateway over the HTTP protocol of `docs/processor.md`."""

from datetime import date
from typing import TypeVar
from uuid import UUID

import httpx
import msgspec
from typing_extensions import TypeForm

from wasla.gateway.interface import (
    GATEWAY_TIMEOUT_SECONDS,
    Account,
    BalanceData,
    BankDetails,
    ConnectRequest,
    ConnectSession,
    CurrencyRate,
    GatewayRejectedError,
    GatewayUnavailableError,
    Payment,
    PaymentRequest,
    ProcessorPayout,
    ProcessorRefund,
    RefundRequest,
)

ResultT = TypeVar("ResultT")


class Rejection(msgspec.Struct):
    code: str


class HttpPaymentGateway:
    def __init__(
        self, base_url: str, secret_key: str, timeout_seconds: float = GATEWAY_TIMEOUT_SECONDS
    ) -> None:
        self.client = httpx.Client(
            base_url=f"{base_url}/v1",
            headers={"Authorization": f"Bearer {secret_key}", "Content-Type": "application/json"},
            timeout=timeout_seconds,
        )

    def connect_account(self, request: ConnectRequest) -> ConnectSession:
        return self.send_request("POST", "/accounts", ConnectSession, request)

    def get_account(self, account_id: str) -> Account:
        return self.send_request("GET", f"/accounts/{account_id}", Account)

    def set_bank_account(self, account_id: str, details: BankDetails) -> Account:
        return self.send_request("PUT", f"/accounts/{account_id}/bank-account", Account, details)

    def list_currencies(self) -> list[CurrencyRate]:
        return self.send_request("GET", "/currencies", list[CurrencyRate])

    def create_payment(self, request: PaymentRequest) -> Payment:
        return self.send_request("POST", "/payments", Payment, request)

    def get_payment(self, reference: UUID) -> Payment | None:
        return self.send_request("GET", f"/payments/{reference}", Payment | None)

    def confirm_payment(self, reference: UUID) -> Payment:
        return self.send_request("POST", f"/payments/{reference}/confirm", Payment)

    def cancel_payment(self, reference: UUID) -> Payment | None:
        return self.send_request("POST", f"/payments/{reference}/cancel", Payment | None)

    def refund_payment(self, request: RefundRequest) -> ProcessorRefund:
        return self.send_request("POST", "/refunds", ProcessorRefund, request)

    def get_balance_data(self, reference: UUID) -> BalanceData | None:
        return self.send_request("GET", f"/payments/{reference}/balance", BalanceData | None)

    def list_payouts(self, account_id: str, since: date) -> list[ProcessorPayout]:
        path = f"/accounts/{account_id}/payouts?since={since}"
        return self.send_request("GET", path, list[ProcessorPayout])

    def send_request(
        self, method: str, path: str, result_type: TypeForm[ResultT], body: object = None
    ) -> ResultT:
        """Only a 422 response is a rejection; after any other error the outcome is unknown."""
        content = None if body is None else msgspec.json.encode(body)
        try:
            response = self.client.request(method, path, content=content)
            if response.status_code == httpx.codes.UNPROCESSABLE_ENTITY:
                raise GatewayRejectedError(
                    msgspec.json.decode(response.content, type=Rejection).code
                )
            return msgspec.json.decode(response.raise_for_status().content, type=result_type)
        except (httpx.HTTPError, msgspec.DecodeError) as error:
            raise GatewayUnavailableError(f"{method} {path} failed: {error!r}") from error
