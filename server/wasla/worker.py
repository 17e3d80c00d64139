"""Production entry for the Celery worker and beat."""

from wasla.wsgi import app

celery = app.extensions["celery"]
