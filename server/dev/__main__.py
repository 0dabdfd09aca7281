"""`python -m dev COMMAND` runs one process of the development stack.

Commands import the application when they run, so that `prepare` and the commands that only start
another program do not wait for it.
"""

import os
import sys

import click

from dev.settings import SIMULATOR_SERIALS, DevSettings

CELERY_ARGUMENTS = ("celery", "--app=dev.wsgi:celery", "--quiet")

# One thread per process is fastest for the small matrices of a scan.
os.environ.setdefault("OMP_NUM_THREADS", "1")
settings = DevSettings()
commands = click.Group(help="Run one process of the development stack.")


@commands.command("prepare")
@click.option("--reset", is_flag=True, help="First delete the database and the stored data.")
def run_prepare(reset: bool) -> None:
    """Check PostgreSQL and Redis, then create and migrate the database."""
    from dev.prepare import prepare_services

    prepare_services(settings, reset=reset)


@commands.command("api")
def run_api() -> None:
    """Serve HTTP and Socket.IO."""
    _replace_process(
        "gunicorn",
        f"--bind={settings.api_host}:{settings.api_port}",
        "--threads=64",
        "--graceful-timeout=1",
        "--no-control-socket",
        "dev.wsgi:app",
    )


@commands.command("worker")
def run_worker() -> None:
    """Process scans and run the periodic tasks."""
    _replace_process(
        *CELERY_ARGUMENTS, "worker", "--concurrency=2", "--without-mingle", "--without-gossip"
    )


@commands.command("beat")
def run_beat() -> None:
    """Schedule the periodic tasks."""
    _replace_process(*CELERY_ARGUMENTS, "beat")


@commands.command("simulator")
def run_scanner_simulator() -> None:
    """Simulate scanners, and serve their control API."""
    from dev.simulator.server import run_simulator
    from dev.wsgi import app
    from statura.scanners.operations import issue_scanner_secret

    def register_device(serial: str) -> str:
        with app.app_context():
            return issue_scanner_secret(serial)

    api_host = "127.0.0.1" if settings.api_host == "0.0.0.0" else settings.api_host
    run_simulator(
        api_url=f"http://{api_host}:{settings.api_port}",
        host=settings.api_host,
        port=settings.simulator_port,
        preview_origin=settings.preview_origin,
        register_device=register_device,
        serials=SIMULATOR_SERIALS,
    )


@commands.command("seed")
def run_seed() -> None:
    """Load the dev accounts and the samples."""
    from dev.seed import seed_database
    from dev.wsgi import app

    with app.app_context():
        seed_database(settings.data_directory)


def _replace_process(module: str, *arguments: str) -> None:
    os.execv(sys.executable, [sys.executable, "-m", module, *arguments])


if __name__ == "__main__":
    commands()
