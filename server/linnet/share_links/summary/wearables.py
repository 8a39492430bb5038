from collections import defaultdict

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from linnet.records.wearable_samples import WearableMetric, WearableSample, WearableSource
from linnet.share_links.summary.scope import SummaryScope
from linnet.share_links.summary.trackers import DayValues


def summarise_wearables(
    session: Session, scope: SummaryScope
) -> dict[WearableMetric, list[DayValues]]:
    """Return one value a metric and day, preferring the health store as the app's charts do."""
    rows = session.execute(
        select(WearableSample.metric, WearableSample.date, WearableSample.value)
        .ext(distinct_on(WearableSample.metric, WearableSample.date))
        .where(scope.match_rows(WearableSample))
        .order_by(
            WearableSample.metric.desc(),
            WearableSample.date,
            WearableSample.source != WearableSource.HEALTH_STORE,
        )
    )
    days_by_metric = defaultdict(list)
    for metric, day, value in rows:
        day_index = (day - scope.first_date).days
        days_by_metric[metric].append(DayValues.from_single_value(day_index, value))
    return days_by_metric
