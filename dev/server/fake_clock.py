from dataclasses import dataclass
from datetime import datetime, timedelta


@dataclass
class FakeClock:
    """A clock that moves only when it is set or advanced."""

    now: datetime

    def __call__(self) -> datetime:
        return self.now

    def advance_time(self, **timedelta_arguments: float) -> None:
        self.now += timedelta(**timedelta_arguments)
