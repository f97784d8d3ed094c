"""A temporary PostgreSQL cluster, for code that kills its database or pins it to cores."""

import os
import shutil
import subprocess
from glob import glob
from pathlib import Path
from typing import Any

import psycopg

from dev.processes.server_process import LOOPBACK_HOST, ServerProcess

# Debian and Homebrew keep initdb off PATH.
PROGRAM_DIRECTORY_PATTERNS = (
    "/usr/lib/postgresql/*/bin",
    "/opt/homebrew/opt/postgresql*/bin",
    "/usr/local/opt/postgresql*/bin",
)


def find_program_directory() -> Path:
    directories = [path for pattern in PROGRAM_DIRECTORY_PATTERNS for path in glob(pattern)]
    search_path = os.pathsep.join([*os.get_exec_path(), *sorted(directories, reverse=True)])
    initdb_path = shutil.which("initdb", path=search_path)
    if initdb_path is None:
        raise FileNotFoundError("initdb was not found: install PostgreSQL, or add its bin directory to PATH")
    return Path(initdb_path).resolve().parent


def build_database_url(port: int, database_name: str = "postgres") -> str:
    return f"postgresql://curbline@{LOOPBACK_HOST}:{port}/{database_name}"


def is_accepting_connections(port: int) -> bool:
    try:
        psycopg.connect(build_database_url(port), connect_timeout=5).close()
    except psycopg.OperationalError:
        return False
    return True


def create_postgresql_process(data_directory: str, port: int, **popen_options: Any) -> ServerProcess:
    """Initialize a cluster in `data_directory`, and return its server."""
    program_directory = find_program_directory()
    options = {"cwd": data_directory, "env": {"PGDATA": data_directory, "LC_ALL": "C"}, **popen_options}
    # PostgreSQL refuses to run as root.
    if os.geteuid() == 0:
        options["user"] = "nobody"
        shutil.chown(data_directory, "nobody")

    initdb_arguments = ["--username=curbline", "--auth=trust", "--encoding=UTF8", "--no-sync"]
    subprocess.run([program_directory / "initdb", *initdb_arguments], check=True, **options)
    return ServerProcess(
        "PostgreSQL",
        [program_directory / "postgres", "-h", LOOPBACK_HOST, "-p", str(port), "--unix_socket_directories="],
        lambda: is_accepting_connections(port),
        **options,
    )
