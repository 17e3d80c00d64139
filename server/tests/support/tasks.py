from flask import current_app

from wasla.database import db


def run_task(task):
    """Run a periodic task's function with its own database session, as the worker does."""
    db.session.commit()
    with current_app.app_context():
        task()
