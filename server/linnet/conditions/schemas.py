from pydantic import Field

from linnet.schemas import ApiModel, ShortText


class ConditionQuery(ApiModel):
    query: ShortText
    prefers_tumour_types: bool = Field(False, description="List matching tumour types first.")


class ConditionMatch(ApiModel):
    code: str = Field(description="ICD-10-CM code, with its dot.")
    label: str = Field(description="The everyday name, or title if the code has none.")
    title: str = Field(description="The official title of code.")
    tumour_type: str | None = Field(description="The value for a profile's tumourType.")


class ConditionResults(ApiModel):
    items: list[ConditionMatch]
