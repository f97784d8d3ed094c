from dataclasses import dataclass

from curbline.core.clock import Clock
from curbline.core.database import SessionFactory
from curbline.jobs.settings import WorkerSettings


@dataclass(frozen=True)
class JobContext:
    """The only argument of a periodic job."""

    settings: WorkerSettings
    clock: Clock
    session_factory: SessionFactory
