from io import StringIO

from alembic import command

from curbline.migrations.runner import build_alembic_config


def test_models_match_migrations(database_url):
    config = build_alembic_config(database_url)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()
