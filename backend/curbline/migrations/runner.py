from alembic import command
from alembic.config import Config


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "curbline:migrations")
    return config


def migrate_database(database_url: str) -> None:
    """Runs an event loop of its own, so a coroutine must call it in a thread."""
    command.upgrade(build_alembic_config(database_url), "head")
