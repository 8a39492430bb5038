from random import Random

from sqlalchemy.orm import Session

from dev.seed.accounts import SeedAccounts
from dev.seed.dates import get_date
from dev.seed.severity import SEVERITY_BY_DAY_OFFSET
from linnet.records.wearable_samples import WearableMetric, WearableSampleContent, WearableSource
from linnet.sync.rows import derive_id
from linnet.sync.server_writes import save_records

_SOURCE = WearableSource.HEALTH_STORE

# metric, mean at severity 0, mean at severity 1, standard deviation
_METRICS = [
    (WearableMetric.STEPS, 6_800, 700, 450),
    (WearableMetric.SLEEP_MINUTES, 470, 320, 22),
    (WearableMetric.RESTING_HEART_RATE, 62, 77, 1.2),
]


def seed_wearable_samples(session: Session, accounts: SeedAccounts) -> None:
    random = Random(0)
    samples = {}
    for day_offset, severity in SEVERITY_BY_DAY_OFFSET.items():
        date = get_date(day_offset)
        for metric, best, worst, deviation in _METRICS:
            value = round(random.gauss(best + (worst - best) * severity, deviation))
            sample_id = derive_id(accounts.patient_id, "wearable", _SOURCE, metric, str(date))
            samples[sample_id] = WearableSampleContent(
                source=_SOURCE, metric=metric, date=date, value=value
            )
    save_records(session, accounts.patient_id, samples)
