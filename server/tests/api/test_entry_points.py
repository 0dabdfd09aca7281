import os
import subprocess
import sys

import pytest
from pydantic import ValidationError

from dev.prepare import prepare_services
from statura.settings import ProductionSettings

# Creating the application connects to none of these.
PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://statura:database-password@localhost/statura",
    "REDIS_URL": "redis://localhost",
    "SECRET_KEY": "k" * 32,
    "SUPPORT_EMAIL": "support@example.com",
    "MAIL_SENDER": "statura@example.com",
    "MAIL_SERVER": "localhost",
    "S3_BUCKET": "scans",
    "S3_ENDPOINT_URL": "http://localhost",
    "AWS_ACCESS_KEY_ID": "test",
    "AWS_SECRET_ACCESS_KEY": "test",
    "AWS_EC2_METADATA_DISABLED": "true",
    "OMP_NUM_THREADS": "1",
}


@pytest.fixture
def production_environment(monkeypatch):
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("secret_key", ["", "too short"])
def test_production_needs_a_secret_key(production_environment, monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key"):
        ProductionSettings()


@pytest.mark.parametrize("secret_key", ["", "too short"])
def test_settings_error_prints_no_value(production_environment, monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError) as error:
        ProductionSettings()

    # pydantic abbreviates a printed value, so a search for the secret alone would miss a leak.
    assert "input_value" not in str(error.value)
    assert "database-password" not in str(error.value)


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux applies RLIMIT_DATA to mmap")
def test_worker_process_cannot_allocate_past_its_memory_limit():
    script = """
import statura.worker
statura.worker.worker_process_init.send(sender=None)
bytes(100 * 2**20)
print("allocated 100 MB")
bytes(1024 * 2**20)
"""
    environment = os.environ | PRODUCTION_ENVIRONMENT | {"WORKER_MEMORY_LIMIT_MB": "1024"}

    result = subprocess.run(
        [sys.executable, "-c", script], env=environment, capture_output=True, text=True
    )

    assert (result.stdout, result.stderr.splitlines()[-1]) == ("allocated 100 MB\n", "MemoryError")


@pytest.mark.parametrize(
    ("setting", "scheme", "service"),
    [("database_url", "postgresql", "PostgreSQL"), ("redis_url", "redis", "Redis")],
)
def test_prepare_names_the_unreachable_address_in_one_line(
    settings, closed_port, setting, scheme, service
):
    url = f"{scheme}://user:secret@127.0.0.1:{closed_port}/0"

    with pytest.raises(SystemExit) as exit_info:
        prepare_services(settings.model_copy(update={setting: url}), reset=False)

    [line] = exit_info.value.code.splitlines()
    assert line.startswith(f"Cannot use {service} at 127.0.0.1:{closed_port}")
    assert "secret" not in line
