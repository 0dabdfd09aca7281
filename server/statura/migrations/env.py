from alembic import context
from sqlalchemy import NullPool, create_engine

from statura.extensions import Model

# The application imports every model, which fills Model.metadata for autogeneration.
engine = create_engine(context.config.attributes["database_url"], poolclass=NullPool)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    context.run_migrations()
