from flask import Response

from statura.support import operations, schemas
from statura.web.blueprints import Blueprint

# Public, because sample mode has the contact form and no account.
blueprint = Blueprint("support", security=None)


@blueprint.post("/support-messages", responses={204: None})
def send_support_message(body: schemas.SupportMessage) -> Response:
    """Mail a message to the support team, with `email` as the reply address."""
    operations.send_support_message(body)
    return Response(status=204)
