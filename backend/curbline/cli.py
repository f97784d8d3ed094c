import asyncio
from argparse import ArgumentParser, Namespace
from contextlib import AbstractAsyncContextManager
from uuid import UUID

from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.auth.api_keys import create_api_key, list_api_keys, revoke_api_key
from curbline.auth.models import ApiKey
from curbline.core.clock import get_utc_now
from curbline.core.database import create_database_engine, create_session_factory, open_transaction
from curbline.core.errors import ApiError
from curbline.core.failures import get_sqlstate, is_outage_error, unwrap_database_error
from curbline.core.settings import DatabaseSettings, load_settings
from curbline.migrations.runner import migrate_database

UNDEFINED_TABLE_SQLSTATE = "42P01"


def open_database(database_url: str) -> AbstractAsyncContextManager[AsyncSession]:
    return open_transaction(create_session_factory(create_database_engine(database_url, poolclass=NullPool)))


def format_api_key(api_key: ApiKey) -> str:
    status = "active" if api_key.revoked_at is None else "revoked"
    return f"{api_key.id}  {api_key.created_at:%Y-%m-%dT%H:%M:%SZ}  {status:7}  {api_key.name}"


async def run_migrate_database(database_url: str, _arguments: Namespace) -> str:
    await asyncio.to_thread(migrate_database, database_url)
    return "The database schema is current."


async def run_create_api_key(database_url: str, arguments: Namespace) -> str:
    async with open_database(database_url) as session:
        return create_api_key(session, arguments.name, get_utc_now())


async def run_list_api_keys(database_url: str, _arguments: Namespace) -> str:
    async with open_database(database_url) as session:
        return "\n".join(map(format_api_key, await list_api_keys(session))) or "No API key exists."


async def run_revoke_api_key(database_url: str, arguments: Namespace) -> str:
    async with open_database(database_url) as session:
        return format_api_key(await revoke_api_key(session, arguments.id, get_utc_now()))


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="curbline", description="Administer the database that DATABASE_URL names.")
    commands = parser.add_subparsers(dest="command", required=True)

    migrate_parser = commands.add_parser("migrate-database", help="create or upgrade the schema")
    migrate_parser.set_defaults(run_command=run_migrate_database)

    create_parser = commands.add_parser("create-api-key", help="create a dispatch API key and print it")
    create_parser.add_argument("name", help="a label for the system that uses the key")
    create_parser.set_defaults(run_command=run_create_api_key)

    list_parser = commands.add_parser(
        "list-api-keys", help="print each key's id, creation time, status and name"
    )
    list_parser.set_defaults(run_command=run_list_api_keys)

    revoke_parser = commands.add_parser("revoke-api-key", help="revoke a dispatch API key")
    revoke_parser.add_argument("id", type=UUID, help="the id that list-api-keys prints")
    revoke_parser.set_defaults(run_command=run_revoke_api_key)
    return parser


def main() -> None:
    arguments = build_parser().parse_args()
    database_url = load_settings(DatabaseSettings).database_url
    try:
        output = asyncio.run(arguments.run_command(database_url, arguments))
    except ApiError as error:
        raise SystemExit(error.message) from None
    except Exception as error:
        if get_sqlstate(error) == UNDEFINED_TABLE_SQLSTATE:
            raise SystemExit("The database has no schema: run `curbline migrate-database`") from None
        if is_outage_error(error):
            reason = " ".join(str(unwrap_database_error(error)).split()) or type(error).__name__
            raise SystemExit(f"Cannot connect to the database that DATABASE_URL names: {reason}") from None
        raise
    print(output)
