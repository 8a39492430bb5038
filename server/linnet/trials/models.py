from datetime import date
from typing import Annotated

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index, Integer, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from linnet.database import Base
from linnet.trials.schemas import TrialStatus

TEXT_SEARCH_CONFIGURATION = "english"

TextList = Annotated[list[str], mapped_column(ARRAY(Text))]
TrialKey = Annotated[
    str, mapped_column(ForeignKey("trials.id", ondelete="CASCADE"), primary_key=True)
]


class Trial(Base):
    """What a search filters and ranks by. The long text is in TrialDocument."""

    __tablename__ = "trials"

    id: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    status: Mapped[TrialStatus] = mapped_column(index=True)
    phases: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    updated_on: Mapped[date | None]
    minimum_age_years: Mapped[float | None]
    maximum_age_years: Mapped[float | None]
    # Of the open sites, or of all sites if the trial is not open.
    site_count: Mapped[int]
    countries: Mapped[TextList]
    families: Mapped[TextList]
    families_with_broader: Mapped[TextList]
    title_families: Mapped[TextList]
    # One column for each RequirementKind, holding the required value.
    disease_setting: Mapped[str | None]
    idh_status: Mapped[str | None]
    mgmt_status: Mapped[str | None]
    minimum_kps: Mapped[str | None]
    maximum_ecog: Mapped[str | None]
    prior_bevacizumab: Mapped[str | None]


class TrialDocument(Base):
    __tablename__ = "trial_documents"

    trial_id: Mapped[TrialKey]
    # A serialised TrialContent.
    content: Mapped[dict[str, JsonValue]] = mapped_column(JSONB)


class TrialWords(Base):
    """Separate from Trial, whose rows every search scans."""

    __tablename__ = "trial_words"
    # A pending list would leave the index slow from each import until the next vacuum.
    __table_args__ = (
        Index(None, "text_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    trial_id: Mapped[TrialKey]
    # The words of the titles, conditions and treatments.
    topic_vector: Mapped[str] = mapped_column(TSVECTOR)
    # The words of topic_vector and of the summary.
    text_vector: Mapped[str] = mapped_column(TSVECTOR)


class TrialLocation(Base):
    """A town with an open site of a trial, or with any site if the trial is not open."""

    __tablename__ = "trial_locations"
    __table_args__ = (
        Index(None, "is_open", "latitude", postgresql_include=["longitude", "trial_id"]),
    )

    trial_id: Mapped[TrialKey]
    latitude: Mapped[float] = mapped_column(primary_key=True)
    longitude: Mapped[float] = mapped_column(primary_key=True)
    city: Mapped[str | None]
    is_open: Mapped[bool]


class TrialSource(Base):
    """One row that describes the last import. There is none before the first."""

    __tablename__ = "trial_sources"

    name: Mapped[str] = mapped_column(primary_key=True)
    updated_on: Mapped[date]
