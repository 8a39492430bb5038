import logging

from linnet.database import open_session
from linnet.jobs import celery_app
from linnet.settings import get_settings
from linnet.trials.importing.feed import read_study_feed
from linnet.trials.importing.importer import import_studies

logger = logging.getLogger(__name__)


@celery_app.task
def import_trial_feed() -> None:
    """Make the trial list match TRIAL_FEED_URL, if that is set."""
    feed_url = get_settings().trial_feed_url
    if feed_url is None:
        return
    with open_session() as session:
        report = import_studies(session, read_study_feed(feed_url), unlist_missing=True)
    for record, reason in report.skip_reasons.items():
        logger.warning("Skipped trial %s: %s", record, reason)
    logger.info("Imported %d trials from the feed", len(report.imported_ids))
