import asyncio
import sys

import pytest
from sqlalchemy import make_url

from curbline.cli import main
from tests.support.actions import create_client, parse_error
from tests.support.builders import create_id
from tests.support.snapshots import read_all_rows


def add_url_parameters(database_url, **parameters):
    return make_url(database_url).update_query_dict(parameters).render_as_string(hide_password=False)


@pytest.fixture
def run_command(app, database_url, monkeypatch, capsys):
    """Runs `curbline` with the given arguments and returns its output."""
    monkeypatch.setenv("DATABASE_URL", database_url)

    async def run_main(*arguments):
        monkeypatch.setattr(sys, "argv", ["curbline", *arguments])
        await asyncio.to_thread(main)
        return capsys.readouterr().out.strip()

    return run_main


async def test_migrating_current_database_succeeds(run_command):
    assert await run_command("migrate-database") == "The database schema is current."


async def test_created_key_authenticates_dispatch(app, run_command):
    api_key = await run_command("create-api-key", "console")

    response = await create_client(app, {"X-API-Key": api_key}).get("/dispatch/regions")

    assert response.status_code == 200


async def test_created_key_is_not_stored(session_factory, run_command):
    api_key = await run_command("create-api-key", "console")

    assert api_key not in str(await read_all_rows(session_factory))


async def test_list_shows_status_and_name(run_command):
    await run_command("create-api-key", "console")

    assert (await run_command("list-api-keys")).split()[2:] == ["active", "console"]


async def test_revoked_key_is_refused(dispatch_client, run_command):
    api_key_id = (await run_command("list-api-keys")).split()[0]

    await run_command("revoke-api-key", api_key_id)

    assert parse_error(await dispatch_client.get("/dispatch/regions")) == (401, "invalid-api-key")


async def test_revoking_unknown_key_fails(run_command):
    with pytest.raises(SystemExit, match="does not exist"):
        await run_command("revoke-api-key", create_id())


async def test_database_url_accepts_sslmode(run_command, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", add_url_parameters(database_url, sslmode="prefer"))

    assert await run_command("list-api-keys") == "No API key exists."


async def test_missing_schema_names_migration_command(run_command, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", add_url_parameters(database_url, search_path="empty"))

    with pytest.raises(SystemExit, match="curbline migrate-database"):
        await run_command("list-api-keys")


@pytest.mark.parametrize("arguments", [["migrate-database"], ["create-api-key", "console"]], ids=" ".join)
async def test_unreachable_database_fails_with_one_line(
    run_command, unreachable_database_url, monkeypatch, arguments
):
    monkeypatch.setenv("DATABASE_URL", unreachable_database_url)

    with pytest.raises(SystemExit, match=r"^Cannot connect to the database that DATABASE_URL names: .+$"):
        await run_command(*arguments)
