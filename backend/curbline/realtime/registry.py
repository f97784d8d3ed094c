from dataclasses import dataclass
from uuid import UUID


@dataclass(slots=True)
class DriverSocket:
    """Lasts as long as its auth session, whatever the expiry of its handshake's token."""

    id: str
    driver_id: str
    auth_session_id: UUID
    # False while the handshake checks the auth session. Until then the socket receives nothing.
    is_authenticated: bool = False


class SocketRegistry:
    """The sockets of this process. A Socket.IO room would also emit to one that is in its handshake."""

    def __init__(self) -> None:
        self._sockets_by_id: dict[str, DriverSocket] = {}
        self._sockets_by_driver_id: dict[str, list[DriverSocket]] = {}

    def add_socket(self, socket: DriverSocket) -> None:
        self.remove_socket(socket.id)
        self._sockets_by_id[socket.id] = socket
        self._sockets_by_driver_id.setdefault(socket.driver_id, []).append(socket)

    def remove_socket(self, socket_id: str) -> None:
        socket = self._sockets_by_id.pop(socket_id, None)
        if socket is None:
            return
        driver_sockets = self._sockets_by_driver_id[socket.driver_id]
        driver_sockets.remove(socket)
        if not driver_sockets:
            del self._sockets_by_driver_id[socket.driver_id]

    def find_socket(self, socket_id: str) -> DriverSocket | None:
        return self._sockets_by_id.get(socket_id)

    def list_driver_sockets(self, driver_id: str) -> list[DriverSocket]:
        return list(self._sockets_by_driver_id.get(driver_id, ()))

    def list_sockets(self) -> list[DriverSocket]:
        return list(self._sockets_by_id.values())
