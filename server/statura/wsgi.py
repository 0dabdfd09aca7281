"""The production entry: `gunicorn statura.wsgi` and `flask --app statura.wsgi`."""

from werkzeug.middleware.proxy_fix import ProxyFix

from statura.app import create_app
from statura.settings import ProductionSettings
from statura.storage.s3 import S3Storage
from statura.uptime import init_uptime_recording
from statura.web.request_logging import configure_logging

configure_logging()
settings = ProductionSettings()
app = create_app(settings, S3Storage(settings.s3_bucket, settings.s3_endpoint_url))
init_uptime_recording(app)
application = ProxyFix(app, x_for=settings.trusted_proxy_count, x_proto=0)
