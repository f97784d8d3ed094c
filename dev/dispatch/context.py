from collections import deque
from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Request

from dev.client.api_client import ApiClient, JsonObject

MAX_WEBHOOK_COUNT = 12


@dataclass(frozen=True)
class ConsoleContext:
    dispatch: ApiClient
    webhook_secret: str
    recent_webhooks: deque[JsonObject] = field(default_factory=lambda: deque(maxlen=MAX_WEBHOOK_COUNT))


def get_context(request: Request) -> ConsoleContext:
    context: ConsoleContext = request.app.state.context
    return context


Context = Annotated[ConsoleContext, Depends(get_context)]


def get_dispatch_client(context: Context) -> ApiClient:
    return context.dispatch


Dispatch = Annotated[ApiClient, Depends(get_dispatch_client)]
