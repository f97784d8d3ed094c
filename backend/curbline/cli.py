import asyncio
from argparse import ArgumentParser

from sqlalchemy import NullPool

from curbline.auth.api_keys import create_api_key
from curbline.core.clock import get_utc_now
from curbline.core.database import create_database_engine, create_session_factory, open_transaction
from curbline.core.settings import DatabaseSettings, load_settings
from curbline.migrations.runner import migrate_database


async def store_api_key(database_url: str, name: str) -> str:
    engine = create_database_engine(database_url, poolclass=NullPool)
    async with open_transaction(create_session_factory(engine)) as session:
        return create_api_key(session, name, get_utc_now())


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="curbline", description="Administer the database that DATABASE_URL names.")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate-database", help="create or upgrade the schema")
    commands.add_parser("create-api-key", help="create a dispatch API key and print it").add_argument("name")
    return parser


def main() -> None:
    arguments = build_parser().parse_args()
    database_url = load_settings(DatabaseSettings).database_url
    if arguments.command == "migrate-database":
        migrate_database(database_url)
        print("The database schema is current.")
    else:
        print(asyncio.run(store_api_key(database_url, arguments.name)))
