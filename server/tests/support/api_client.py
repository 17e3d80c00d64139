import contextvars
from uuid import uuid4

from flask.testing import FlaskClient

from wasla.auth.tokens import encode_access_token


class ApiClient(FlaskClient):
    """Signs each request as `user_id`, and runs it with its own database session."""

    user_id = None

    def open(self, *args, **kwargs):
        if self.user_id:
            with self.application.app_context():
                token = encode_access_token(self.user_id)
            self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        return contextvars.Context().run(super().open, *args, **kwargs)

    def post_with_key(self, path, body, key=None):
        return self.post(path, json=body, headers={"Idempotency-Key": key or str(uuid4())})
