"""Celery entry point: `celery --app linnet.worker worker` and `celery --app linnet.worker beat`."""

from celery.schedules import crontab

from linnet.accounts.tasks import purge_closed_accounts
from linnet.attachments.tasks import purge_deleted_files
from linnet.auth.tasks import delete_expired_credentials
from linnet.fitbit.tasks import import_fitbit_accounts
from linnet.jobs import celery_app
from linnet.share_links.tasks import delete_unavailable_links
from linnet.trials.tasks import import_trial_feed

celery_app.add_periodic_task(crontab(minute="*/10"), purge_deleted_files.s())
celery_app.add_periodic_task(crontab(minute="0"), delete_expired_credentials.s())
celery_app.add_periodic_task(crontab(minute="0"), delete_unavailable_links.s())
celery_app.add_periodic_task(crontab(hour="2", minute="30"), purge_closed_accounts.s())
celery_app.add_periodic_task(crontab(hour="3", minute="30"), import_trial_feed.s())
celery_app.add_periodic_task(crontab(hour="9", minute="15"), import_fitbit_accounts.s())
