import pytest

from curbline.core.settings import ApiSettings, load_settings
from curbline.main import create_app


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/curbline")
    monkeypatch.setenv("JWT_SECRET", "0123456789abcdef" * 2)
    monkeypatch.setenv("PUBLIC_URL", "https://api.example.com/")
    monkeypatch.setenv("UPLOAD_DIRECTORY", str(tmp_path))


def test_public_origin_has_no_path():
    assert load_settings(ApiSettings).public_origin == "https://api.example.com"


@pytest.mark.parametrize("name", ["DATABASE_URL", "JWT_SECRET", "PUBLIC_URL", "UPLOAD_DIRECTORY"])
def test_missing_setting_stops_startup(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"^Invalid setting {name}: Field required$"):
        create_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://localhost/curbline"),
        ("DATABASE_URL", "postgresql://localhost:port/curbline"),
        ("JWT_SECRET", "a" * 31),
        ("PUBLIC_URL", "http://api.example.com"),
        ("UPLOAD_DIRECTORY", ""),
        ("LOG_LEVEL", "verbose"),
    ],
)
def test_invalid_setting_stops_startup(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"^Invalid setting {name}: .+$"):
        create_app()


@pytest.mark.parametrize("name", ["DATABASE_URL", "JWT_SECRET"])
def test_startup_error_omits_value(monkeypatch, name):
    monkeypatch.setenv(name, "postgresql://user:hunter2/x")

    with pytest.raises(SystemExit) as exit_info:
        create_app()

    assert "hunter2" not in str(exit_info.value)
