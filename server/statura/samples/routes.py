from flask import Response, jsonify

from statura.samples import queries, schemas
from statura.scans.files import FILE_RESPONSE, send_scan_file
from statura.scans.queries import get_scan, list_scans
from statura.scans.schemas import PageQuery, ScanPage
from statura.web.blueprints import Blueprint

blueprint = Blueprint("samples", security=None)


@blueprint.get("/samples", responses={200: schemas.SampleProfileList})
def list_samples() -> Response:
    """Return the sample profiles."""
    return jsonify(schemas.SampleProfileList(queries.list_samples()).model_dump(mode="json"))


@blueprint.get("/samples/<id>/scans", responses={200: ScanPage})
def list_sample_scans(path: schemas.SamplePath, query: PageQuery) -> Response:
    """Return a page of a sample's scans, newest first."""
    page = list_scans(queries.get_sample_user_id(path.id), query)
    return ScanPage.model_validate(page).to_response()


@blueprint.get("/samples/<id>/scans/<uuid:scanId>/files/<name>", responses={200: FILE_RESPONSE})
def get_sample_file(path: schemas.SampleFilePath) -> Response:
    """Return an output file of a sample's scan."""
    return send_scan_file(get_scan(queries.get_sample_user_id(path.id), path.scan_id), path.name)
