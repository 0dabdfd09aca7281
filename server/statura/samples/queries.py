from uuid import UUID

from sqlalchemy import func, select

from statura.accounts.models import User
from statura.errors import ErrorCode, NotFoundError
from statura.extensions import db
from statura.samples import schemas
from statura.samples.models import SampleProfile
from statura.scans.models import Scan


def list_samples() -> list[schemas.SampleProfile]:
    scan_ids = select(Scan.id).where(Scan.user_id == User.id).order_by(Scan.captured_at)
    rows = db.session.execute(
        select(
            SampleProfile.id,
            SampleProfile.goal,
            User.name.label("display_name"),
            User.sex,
            User.height_cm,
            User.baseline_scan_id,
            func.array(scan_ids.scalar_subquery()).label("scan_ids"),
        )
        .join(User)
        .order_by(SampleProfile.sort_index)
    )
    return [schemas.SampleProfile.model_validate(row) for row in rows]


def get_sample_user_id(sample_id: str) -> UUID:
    profile = db.session.get(SampleProfile, sample_id)
    if profile is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"sample {sample_id} does not exist")
    return profile.user_id
