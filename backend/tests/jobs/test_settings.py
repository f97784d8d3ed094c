import pytest

from curbline.core.settings import load_settings
from curbline.jobs.settings import WorkerSettings
from tests.support.receivers import WEBHOOK_SECRET

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://localhost/curbline",
    "CELERY_BROKER_URL": "redis://localhost:6379/0",
    "WEBHOOK_URL": "https://console.example.com/webhooks",
    "WEBHOOK_SECRET": WEBHOOK_SECRET,
    "MAIL_SERVER": "smtp.example.com",
    "MAIL_FROM": "dispatch@example.com",
}


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_optional_settings_have_defaults():
    settings = load_settings(WorkerSettings)

    assert (settings.schedule_lead_minutes, settings.location_retention_days) == (45, 90)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_setting_stops_start_up_with_its_name(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings(WorkerSettings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("CELERY_BROKER_URL", "localhost"),
        ("WEBHOOK_URL", "http://console.example.com/webhooks"),
        ("WEBHOOK_SECRET", "whsec_c2hvcnQ="),
        ("WEBHOOK_SECRET", "whsec_this value is long enough but is not base64"),
        ("MAIL_FROM", "dispatch"),
        ("MAIL_USERNAME", "has-no-password"),
        ("LOCATION_RETENTION_DAYS", "0"),
    ],
)
def test_invalid_setting_stops_start_up_with_its_name(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_settings(WorkerSettings)
