from flask import Response, jsonify

from statura.accounts.authentication import ACCESS_TOKEN, get_current_session, get_current_user
from statura.accounts.schemas import User
from statura.scans import captures, csv_export, imports, operations, queries, schemas
from statura.scans.files import FILE_RESPONSE, send_scan_file
from statura.web.blueprints import Blueprint, describe_file_response

blueprint = Blueprint("scans", security=ACCESS_TOKEN)


@blueprint.get("/scans", responses={200: schemas.ScanPage})
def list_scans(query: schemas.PageQuery) -> Response:
    """Return a page of scans, newest first."""
    page = queries.list_scans(get_current_user().id, query)
    return schemas.ScanPage.model_validate(page).to_response()


@blueprint.get("/scans/revision", responses={200: schemas.ScanRevision})
def get_scan_revision() -> Response:
    """Return values that change whenever one of the user's scans is added, changed or deleted."""
    return queries.compute_scan_revision(get_current_user().id).to_response()


@blueprint.post("/scans", responses={201: schemas.Scan})
def start_capture(body: schemas.CaptureRequest) -> Response:
    """Start a capture on the paired scanner. A repeated id returns the existing scan."""
    scan = captures.start_capture(get_current_user().id, body.id, body.time_zone)
    return schemas.Scan.model_validate(scan).to_response(201)


@blueprint.post("/scans/import", responses={201: schemas.Scan})
def import_scan(form: schemas.ScanImport) -> Response:
    """Create a scan from a mesh file. A repeated id returns the existing scan."""
    scan = imports.import_scan(get_current_user(), form)
    return schemas.Scan.model_validate(scan).to_response(201)


@blueprint.get("/scans/<uuid:id>", responses={200: schemas.Scan})
def get_scan(path: schemas.ScanPath) -> Response:
    """Return a scan."""
    scan = queries.get_scan(get_current_user().id, path.id)
    return schemas.Scan.model_validate(scan).to_response()


@blueprint.patch("/scans/<uuid:id>", responses={200: schemas.Scan})
def update_scan(path: schemas.ScanPath, body: schemas.ScanPatch) -> Response:
    """Edit a scan."""
    scan = operations.update_scan(get_current_session(), path.id, body)
    return schemas.Scan.model_validate(scan).to_response()


@blueprint.delete("/scans/<uuid:id>", responses={204: None})
def delete_scan(path: schemas.ScanPath) -> Response:
    """Delete a scan in any state. This also cancels its capture."""
    operations.delete_scan(get_current_user().id, path.id)
    return Response(status=204)


@blueprint.post("/scans/<uuid:id>/baseline", responses={200: User})
def set_baseline(path: schemas.ScanPath) -> Response:
    """Make a ready scan the baseline."""
    user = operations.set_baseline(get_current_user().id, path.id)
    return User.model_validate(user).to_response()


@blueprint.post("/scans/<uuid:id>/retry", responses={200: schemas.Scan})
def retry_scan(path: schemas.ScanPath) -> Response:
    """Reprocess a failed scan's stored mesh after a server fault; otherwise capture again."""
    scan = operations.retry_scan(get_current_user().id, path.id)
    return schemas.Scan.model_validate(scan).to_response()


@blueprint.get("/scans/<uuid:id>/files/<name>", responses={200: FILE_RESPONSE})
def get_scan_file(path: schemas.ScanFilePath) -> Response:
    """Return an output file of a ready scan."""
    return send_scan_file(queries.get_scan(get_current_user().id, path.id), path.name)


@blueprint.get("/tags", responses={200: schemas.TagList})
def list_tags() -> Response:
    """Return the user's tags, most used first."""
    tags = queries.list_tags(get_current_user().id)
    return jsonify(schemas.TagList.model_validate(tags).model_dump(mode="json"))


@blueprint.get("/export.csv", responses={200: describe_file_response("text/csv")})
def export_scans() -> Response:
    """Return one row per ready scan, oldest first, in the user's units."""
    return Response(
        csv_export.export_scans(get_current_user()),
        mimetype="text/csv",
        headers={"Content-Disposition": "attachment; filename=statura-scans.csv"},
    )
