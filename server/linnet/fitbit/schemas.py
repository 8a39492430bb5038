from datetime import datetime

from linnet.fitbit.models import FitbitImportState
from linnet.records.wearable_samples import WearableMetric
from linnet.schemas import ApiModel, MediumText, ShortText


class FitbitConnectionDetails(ApiModel):
    metrics: list[WearableMetric]
    import_state: FitbitImportState
    last_imported_at: datetime | None


class FitbitStatus(ApiModel):
    is_available: bool
    connection: FitbitConnectionDetails | None


class FitbitAuthorisation(ApiModel):
    url: str


class FitbitConsent(ApiModel):
    code: MediumText
    state: ShortText
