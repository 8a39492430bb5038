from sqlalchemy import Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from linnet.database import Base


class Town(Base):
    __tablename__ = "towns"
    __table_args__ = (
        Index(
            None,
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
        Index(None, "alternative_names", postgresql_using="gin", postgresql_where=text("is_city")),
        Index(None, "country_code", postgresql_where=text("is_city")),
    )

    # The GeoNames id.
    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    search_name: Mapped[str]
    # Search names in other languages. Only cities have them.
    alternative_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    region: Mapped[str | None]
    country_code: Mapped[str]
    population: Mapped[int]
    # Whether the town is large enough to locate smaller ones by.
    is_city: Mapped[bool]
    latitude: Mapped[float]
    longitude: Mapped[float]
