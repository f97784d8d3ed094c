"""The API of `npm run dev`."""

import os
from pathlib import Path

from fastapi import FastAPI

from curbline.core.settings import ApiSettings
from curbline.main import create_app
from dev.server.database import get_database_url
from dev.server.settings import build_api_settings

UPLOAD_DIRECTORY = Path(__file__).parents[1] / ".data" / "uploads"


def load_development_settings() -> ApiSettings:
    UPLOAD_DIRECTORY.mkdir(parents=True, exist_ok=True)
    return build_api_settings(get_database_url(), UPLOAD_DIRECTORY, os.environ["PUBLIC_URL"])


def create_development_app() -> FastAPI:
    return create_app(
        load_development_settings(), additional_origins=os.environ["ADDITIONAL_ORIGINS"].split()
    )
