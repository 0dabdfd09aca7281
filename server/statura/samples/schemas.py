from uuid import UUID

from pydantic import BaseModel, Field, RootModel

from statura.accounts.enums import Sex
from statura.processing.outputs.files import OutputFile
from statura.samples.enums import SampleGoal
from statura.web.schemas import ResponseSchema


class SamplePath(BaseModel):
    id: str = Field(pattern="^[a-z]+$")


class SampleFilePath(SamplePath):
    scan_id: UUID = Field(alias="scanId")
    name: OutputFile


class SampleProfile(ResponseSchema):
    id: str
    display_name: str
    sex: Sex
    height_cm: float
    goal: SampleGoal
    baseline_scan_id: UUID
    scan_ids: list[UUID] = Field(description="Oldest first.")


class SampleProfileList(RootModel[list[SampleProfile]]):
    pass
