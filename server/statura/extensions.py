"""The database session, and the objects that create_app attaches to the application."""

from collections.abc import Mapping
from datetime import datetime
from enum import StrEnum
from typing import ClassVar

from celery import Celery
from flask import current_app
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Double, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase

from statura.settings import Settings
from statura.storage.interface import Storage


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(column_0_label)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }

    def update_columns(self, values: Mapping[str, object]) -> set[str]:
        """Assign `values` by column name, and return the names whose value changed."""
        changed_names = {name for name, value in values.items() if value != getattr(self, name)}
        for name in changed_names:
            setattr(self, name, values[name])
        return changed_names


db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def get_storage() -> Storage:
    storage: Storage = current_app.extensions["storage"]
    return storage


def get_celery() -> Celery:
    celery: Celery = current_app.extensions["celery"]
    return celery
