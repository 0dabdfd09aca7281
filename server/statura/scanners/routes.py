from flask import Response

from statura.accounts.authentication import ACCESS_TOKEN, get_current_user
from statura.scanners import heartbeats, operations, schemas
from statura.scanners.authentication import DEVICE_SECRET, get_current_scanner
from statura.scans import captures
from statura.scans.schemas import ScanPath
from statura.web.blueprints import Blueprint

scanner_blueprint = Blueprint("scanner", security=ACCESS_TOKEN)
device_blueprint = Blueprint("device", security=DEVICE_SECRET)


@scanner_blueprint.get("/scanner", responses={200: schemas.Scanner})
def get_scanner() -> Response:
    """Return the paired scanner, or 404 scanner_not_paired."""
    scanner = operations.get_paired_scanner(get_current_user().id)
    return schemas.Scanner.model_validate(scanner).to_response()


@scanner_blueprint.put("/scanner", responses={200: schemas.Scanner})
def pair_scanner(body: schemas.PairingRequest) -> Response:
    """Redeem a claim token. This replaces the user's and the scanner's previous pairings."""
    scanner = operations.pair_scanner(get_current_user().id, body.claim_token, body.ble_id)
    return schemas.Scanner.model_validate(scanner).to_response()


@scanner_blueprint.delete("/scanner", responses={204: None})
def forget_scanner() -> Response:
    """Unpair the user's scanner, if any, and fail its active capture."""
    operations.forget_scanner(get_current_user().id)
    return Response(status=204)


@device_blueprint.post("/device/claim-tokens", responses={201: schemas.ClaimToken})
def create_claim_token() -> Response:
    """Issue a single-use, five-minute claim token, which replaces the previous one."""
    return operations.create_claim_token(get_current_scanner()).to_response(201)


@device_blueprint.post("/device/heartbeat", responses={200: schemas.HeartbeatResult})
def record_heartbeat(body: schemas.Heartbeat) -> Response:
    """Report the scanner's status and receive its active capture, if any."""
    capture = heartbeats.record_heartbeat(get_current_scanner(), body)
    return schemas.HeartbeatResult(capture=capture).to_response()


@device_blueprint.put("/device/scans/<uuid:id>/capture", responses={204: None})
def upload_capture(path: ScanPath, form: schemas.CaptureUpload) -> Response:
    """Store the mesh and the weight of record. A repeated upload changes nothing."""
    captures.store_capture(
        get_current_scanner().id, path.id, form.attempt_number, form.weight_kg, form.file
    )
    return Response(status=204)


@device_blueprint.put("/device/scans/<uuid:id>/failure", responses={204: None})
def report_capture_failure(path: ScanPath, body: schemas.CaptureFailure) -> Response:
    """Fail the active capture. A repeated or late report changes nothing."""
    captures.fail_capture(get_current_scanner().id, path.id, body.attempt_number, body.reason)
    return Response(status=204)
