"""The response of the file routes, for a user's scans and for the samples."""

from flask import Response

from statura.errors import ErrorCode, NotFoundError
from statura.extensions import db, get_storage
from statura.processing.outputs.files import MEDIA_TYPES, OutputFile
from statura.scans.models import Scan
from statura.web.blueprints import describe_file_response

FILE_RESPONSE = describe_file_response("*/*")


def send_scan_file(scan: Scan, name: OutputFile) -> Response:
    if scan.files_prefix is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"scan in state {scan.state} has no files")
    # Return the connection to the pool, so that slow storage cannot exhaust it.
    db.session.commit()
    try:
        content = get_storage().read_object(f"{scan.files_prefix}{name}")
    except FileNotFoundError as error:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"scan has no file {name}") from error
    return Response(content, mimetype=MEDIA_TYPES[name])
