import signal
import socket
import subprocess
from collections.abc import Callable, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Any

import psutil

from dev.processes.polling import wait_until

LOOPBACK_HOST = "127.0.0.1"
STOP_TIMEOUT_SECONDS = 15


def find_free_ports(port_count: int) -> list[int]:
    listening_sockets = [socket.create_server((LOOPBACK_HOST, 0)) for _ in range(port_count)]
    ports = [listening_socket.getsockname()[1] for listening_socket in listening_sockets]
    for listening_socket in listening_sockets:
        listening_socket.close()
    return ports


def is_port_open(port: int) -> bool:
    with socket.socket() as client_socket:
        return client_socket.connect_ex((LOOPBACK_HOST, port)) == 0


class ServerProcess:
    """A child process that can be killed and started again."""

    def __init__(
        self,
        name: str,
        command: Sequence[str | Path],
        is_ready: Callable[[], bool] = lambda: True,
        **popen_options: Any,
    ) -> None:
        self.name = name
        self._command = command
        self._is_ready = is_ready
        self._popen_options = popen_options
        self._process: subprocess.Popen[bytes] | None = None

    async def start(self) -> None:
        self._process = subprocess.Popen(self._command, stdin=subprocess.DEVNULL, **self._popen_options)  # noqa: ASYNC220 - stop() must work without an event loop.
        await wait_until(lambda: not self.is_running() or self._is_ready(), f"{self.name} is ready")
        if not self.is_running():
            raise RuntimeError(f"{self.name} exited with code {self._process.returncode}")

    def is_running(self) -> bool:
        return self._process is not None and self._process.poll() is None

    def list_processes(self) -> list[psutil.Process]:
        """Return the process, followed by its descendants."""
        parent = psutil.Process(self._get_process().pid)
        return [parent, *parent.children(recursive=True)]

    def kill(self) -> None:
        """Send SIGKILL to the process and all of its descendants."""
        # A suspended parent can neither fork another child nor react to a child's exit.
        self._get_process().send_signal(signal.SIGSTOP)
        for process in reversed(self.list_processes()):
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self._get_process().wait()

    def stop(self) -> None:
        if not self.is_running():
            return
        # On SIGTERM PostgreSQL would wait for its clients to disconnect.
        self._get_process().send_signal(signal.SIGINT)
        try:
            self._get_process().wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            self.kill()

    def _get_process(self) -> subprocess.Popen[bytes]:
        if self._process is None:
            raise RuntimeError(f"{self.name} has not been started")
        return self._process
