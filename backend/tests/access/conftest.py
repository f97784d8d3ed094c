from tests.support.raw_sockets import raw_socket
from tests.support.routes import valid_request

__all__ = ["raw_socket", "valid_request"]
