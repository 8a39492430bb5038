from alembic import context

# Importing the application registers every model on Base.metadata.
import linnet.main  # noqa: F401
from linnet.database import Base, get_engine

with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
