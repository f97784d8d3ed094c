from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from curbline.core.clock import Clock
from curbline.core.database import SessionFactory
from curbline.core.settings import ApiSettings


@dataclass(frozen=True)
class AppContext:
    """What the HTTP routes and the socket handlers of one API process share."""

    settings: ApiSettings
    clock: Clock
    engine: AsyncEngine
    session_factory: SessionFactory
