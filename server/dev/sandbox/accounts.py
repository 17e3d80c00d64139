"""Merchant accounts."""

from dataclasses import replace

from flask import current_app

from dev.sandbox.events import queue_event
from dev.sandbox.records import AccountRecord
from dev.sandbox.store import Store, open_store
from wasla.gateway.interface import (
    Account,
    AccountStatus,
    BankAccount,
    BankDetails,
    ConnectRequest,
    ConnectSession,
    GatewayRejectedError,
)


def get_account_record(store: Store, account_id: str) -> AccountRecord:
    record = store.find_record(AccountRecord, account_id)
    if record is None:
        raise GatewayRejectedError("unknown_account")
    return record


def connect_account(request: ConnectRequest) -> ConnectSession:
    account_id = f"acct_{request.reference.hex}"
    with open_store() as store:
        record = store.find_record(AccountRecord, account_id)
        account = record.account if record else Account(id=account_id, status=AccountStatus.PENDING)
        store.save_record(AccountRecord(key=account_id, request=request, account=account))
    url = f"{current_app.config['BASE_URL']}/connect/{account_id}"
    return ConnectSession(account=account, url=url)


def update_account(account_id: str, **changes: object) -> Account:
    with open_store() as store:
        record = get_account_record(store, account_id)
        record.account = replace(record.account, **changes)
        store.save_record(record)
        queue_event(store, "account.updated", record.account)
    return record.account


def set_bank_account(account_id: str, details: BankDetails) -> Account:
    number = details.iban or details.account_number
    if not number:
        raise GatewayRejectedError("invalid_bank_account")
    bank = BankAccount(bank_name=details.bank_name, country=details.country, last4=number[-4:])
    return update_account(account_id, bank_account=bank)
