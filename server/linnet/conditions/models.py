"""The searchable catalogue. linnet.conditions.loading rebuilds these tables from bundled data."""

from sqlalchemy import Computed, Index, Text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from linnet.database import Base

# Byte order, so that a B-tree index serves prefix searches.
AsciiText = Text(collation="C")


class CatalogueVersion(Base):
    """One row, once the catalogue is loaded."""

    __tablename__ = "condition_catalogue_version"

    source_checksum: Mapped[str] = mapped_column(primary_key=True)


class ConditionCode(Base):
    """An ICD-10-CM category or subcategory."""

    __tablename__ = "condition_codes"

    code: Mapped[str] = mapped_column(AsciiText, primary_key=True)
    title: Mapped[str]
    label: Mapped[str | None]


class ConditionTerm(Base):
    """A name that finds a code: its title, an inclusion term, a synonym or a tumour type."""

    __tablename__ = "condition_terms"
    __table_args__ = (
        Index(None, "search_vector", postgresql_using="gin"),
        Index(
            "ix_condition_terms_short",
            "search_vector",
            postgresql_using="gin",
            postgresql_where="is_short",
        ),
        Index(None, "joined_words", postgresql_where="joined_words IS NOT NULL"),
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    code: Mapped[str] = mapped_column(AsciiText)
    # None if the code's title is shown instead.
    label: Mapped[str | None]
    tumour_type: Mapped[str | None]
    # Normalised words, separated by spaces.
    words: Mapped[str]
    # words without the spaces, so that "hayfever" and "C.O.P.D." match. None if label is None.
    joined_words: Mapped[str | None] = mapped_column(AsciiText)
    # Whether it has few enough words to be looked for inside a longer query.
    is_short: Mapped[bool]
    # The total weight of the words outside brackets.
    weight: Mapped[float]
    priority: Mapped[float]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed("to_tsvector('simple', words)", persisted=True)
    )


class ConditionWord(Base):
    """A normalised word that occurs in a term, or is equivalent to one that does."""

    __tablename__ = "condition_words"
    __table_args__ = (
        Index(None, "word", postgresql_using="gin", postgresql_ops={"word": "gin_trgm_ops"}),
        Index("ix_condition_words_everyday", "word", postgresql_where="is_everyday"),
    )

    word: Mapped[str] = mapped_column(AsciiText, primary_key=True)
    # The first word on its line of equivalent_words.txt, or word itself.
    canonical_word: Mapped[str]
    # Inverse document frequency: a rare word weighs more.
    weight: Mapped[float]
    # The highest priority of the terms that contain it.
    priority: Mapped[float]
    # Whether it occurs outside the classification's own terms.
    is_everyday: Mapped[bool]
    stem: Mapped[str] = mapped_column(
        Computed(
            "coalesce((ts_lexize('english_stem', canonical_word))[1], canonical_word)",
            persisted=True,
        ),
        index=True,
    )
    phonetic_key: Mapped[str] = mapped_column(
        Computed("dmetaphone(word)", persisted=True), index=True
    )
