import time

import pytest


@pytest.mark.parametrize(
    ("signature", "body"),
    [("unversioned", b"{}"), ("v1,a", b"{}"), ("v1,AAAA", b"{}"), ("v1,AAAA", b"\xff")],
)
def test_malformed_or_wrong_signature_is_400(anonymous_client, signature, body):
    headers = {
        "webhook-id": "evt_1",
        "webhook-timestamp": str(int(time.time())),
        "webhook-signature": signature,
    }

    response = anonymous_client.post("/webhooks/payments", data=body, headers=headers)

    assert response.status_code == 400
