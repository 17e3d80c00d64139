"""Migrates the development database and creates the broker's tables."""

import flask_migrate

from dev.app import app, celery

with app.app_context():
    flask_migrate.upgrade()

# The worker and beat start together, and would otherwise both create the tables.
with celery.connection() as connection:
    celery.amqp.queues["celery"].bind(connection).declare()
