"""The entry point of `celery -A curbline.worker worker` and `celery -A curbline.worker beat`."""

from curbline.core.settings import load_settings
from curbline.jobs.celery_app import create_celery_app
from curbline.jobs.settings import WorkerSettings

app = create_celery_app(load_settings(WorkerSettings))
