"""Prints the server's OpenAPI document. It opens no database connection."""

import json
from pathlib import Path
from tempfile import gettempdir

from curbline.main import create_app
from dev.server.database import DEFAULT_DATABASE_URL
from dev.server.settings import build_api_settings

if __name__ == "__main__":
    settings = build_api_settings(DEFAULT_DATABASE_URL, Path(gettempdir()), "http://localhost")
    print(json.dumps(create_app(settings).openapi(), indent=2))
