"""Takes payments and refunds under injected faults, then audits our records against the processor.

It runs on SQLite, and at the same time on PostgreSQL when TEST_DATABASE_URL is set.
"""

import argparse
import os
import shutil
import sys
import tempfile
import time
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import jwt

from tests.faults.audit import audit_records
from tests.faults.injector import FaultInjector
from tests.faults.workload import plan_sales, run_sale
from tests.support.production_stack import ProductionStack, create_database

CLIENT_COUNT = 16
# Covers the slowest recovery: an unsent payment is cancelled, and a claimed email released, after
# 2 minutes.
RECOVERY_TIMEOUT_SECONDS = 360


def build_lasting_authorization(stack, client):
    """Return an Authorization header for the user of `client` that outlasts the run."""
    claims = {"sub": client.get("/me").json()["userId"], "exp": time.time() + 86400}
    return "Bearer " + jwt.encode(
        claims, jwt.Key.load(stack.environment["SECRET_KEY"], "HS256"), "HS256"
    )


def wait_for_recovery(stack, sales):
    """Return the violations that remain when there are none, or at the timeout."""
    deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
    while True:
        violations = audit_records(stack, sales)
        if not any(violations.values()) or time.monotonic() > deadline:
            return violations
        time.sleep(5)


def run_on_database(name, server_url, arguments):
    """Print a report, and return whether the run passed."""
    directory = Path(tempfile.mkdtemp(prefix=f"wasla-faults-{name}-"))
    sales = plan_sales(arguments.payment_count, arguments.seed)
    with (
        create_database(directory, server_url) as database_url,
        ProductionStack(directory, database_url, api_count=2, TRUSTED_PROXY_COUNT="1") as stack,
    ):
        stack.start()
        authorization = build_lasting_authorization(stack, stack.create_owner())
        with (
            FaultInjector(stack, arguments.seed) as injector,
            ThreadPoolExecutor(CLIENT_COUNT) as pool,
        ):
            list(pool.map(lambda sale: run_sale(stack, authorization, sale), sales))
        violations = wait_for_recovery(stack, sales)
        ledger = stack.sandbox.get_ledger()

    report = [
        f"{name}: {len(sales)} sales, {len(ledger['payments'])} processor payments, "
        f"{len(ledger['refunds'])} refunds, {len(stack.inbox.messages)} emails, "
        f"{sum(sale.retry_count for sale in sales)} client retries",
        f"  outages: {dict(injector.outage_counts)}",
        *(f"  {check}: {len(items)} {items[:3] or ''}" for check, items in violations.items()),
    ]
    has_passed = not any(violations.values())
    if has_passed:
        shutil.rmtree(directory)
    else:
        report.append(f"  logs: {directory}")
    print("\n".join(report), flush=True)
    return has_passed


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--payment-count", type=int, default=2000)
    parser.add_argument("--seed", type=int, default=1)
    arguments = parser.parse_args()
    server_urls = {"sqlite": None}
    if postgresql_url := os.environ.get("TEST_DATABASE_URL"):
        server_urls["postgresql"] = postgresql_url

    with ThreadPoolExecutor() as pool:
        results = list(
            pool.map(lambda item: run_on_database(*item, arguments), server_urls.items())
        )
    print(f"faults: {results.count(True)} passed, {results.count(False)} failed")
    sys.exit(0 if all(results) else 1)


main()
