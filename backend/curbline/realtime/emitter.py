import asyncio
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

import socketio
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from curbline.core.context import AppContext
from curbline.core.database import get_row, open_read_session
from curbline.core.failures import report_failure
from curbline.core.schemas import ApiModel
from curbline.messages.models import Message
from curbline.messages.service import build_message_response
from curbline.outbox.notifications import SocketNotification
from curbline.realtime.authentication import find_auth_session_id
from curbline.realtime.registry import DriverSocket, SocketRegistry
from curbline.trips.models import Offer
from curbline.trips.responses import build_trip_response


@dataclass(frozen=True)
class SocketEmitter:
    """Turns database notifications into events for the sockets of this process."""

    server: socketio.AsyncServer
    context: AppContext
    registry: SocketRegistry

    async def deliver_notification(self, notification: SocketNotification) -> None:
        sockets = self.registry.list_driver_sockets(notification.driver_id)
        if not sockets:
            return
        try:
            if notification.event == "session:revoked":
                revoked_id = UUID(notification.resource_id)
                await self.disconnect_sockets(
                    socket for socket in sockets if socket.auth_session_id == revoked_id
                )
            elif notification.event == "account:inactive":
                await self._emit_event(sockets, notification.event, None)
            else:
                await self._emit_resource(sockets, notification)
        except Exception as error:
            report_failure(error)
            # The app refetches when it reconnects, which replaces the lost event.
            await self.disconnect_sockets(sockets)

    async def disconnect_sockets(self, sockets: Iterable[DriverSocket]) -> None:
        for socket in sockets:
            self.registry.remove_socket(socket.id)
            await self.server.disconnect(socket.id)
            # disconnect() never suspends, so thousands of calls would block the event loop.
            await asyncio.sleep(0)

    async def _emit_resource(self, sockets: list[DriverSocket], notification: SocketNotification) -> None:
        async with open_read_session(self.context.session_factory) as session:
            resource = await self._load_resource(session, notification)
            # The resource can be newer than a revocation whose notification is still queued.
            auth_session_id = await find_auth_session_id(session, notification.driver_id)
        recipients = [socket for socket in sockets if socket.auth_session_id == auth_session_id]
        await self._emit_event(
            recipients, notification.event, resource.model_dump(mode="json", by_alias=True)
        )

    async def _load_resource(self, session: AsyncSession, notification: SocketNotification) -> ApiModel:
        if notification.event == "message:new":
            return build_message_response(await get_row(session, Message, UUID(notification.resource_id)))
        offer = await session.get_one(Offer, notification.resource_id, options=[joinedload(Offer.events)])
        return build_trip_response(offer, self.context.clock())

    async def _emit_event(self, sockets: list[DriverSocket], event: str, payload: object) -> None:
        for socket in sockets:
            if socket.is_authenticated:
                await self.server.emit(event, payload, to=socket.id)
