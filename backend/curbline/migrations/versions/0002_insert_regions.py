"""Insert the operator's regions."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

US_EMERGENCY_NUMBERS = [{"label": "Emergency services", "phone": "911"}]
JAMAICA_EMERGENCY_NUMBERS = [
    {"label": "Police", "phone": "119"},
    {"label": "Ambulance or fire", "phone": "110"},
]

COLUMN_NAMES = ("code", "name", "time_zone", "distance_unit", "emergency_numbers")
REGIONS = [
    ("US-WI", "Wisconsin", "America/Chicago", "mi", US_EMERGENCY_NUMBERS),
    ("US-VA", "Virginia", "America/New_York", "mi", US_EMERGENCY_NUMBERS),
    ("JM", "Jamaica", "America/Jamaica", "km", JAMAICA_EMERGENCY_NUMBERS),
]


def upgrade() -> None:
    regions = sa.Table("regions", sa.MetaData(), autoload_with=op.get_bind())
    op.bulk_insert(regions, [dict(zip(COLUMN_NAMES, region, strict=True)) for region in REGIONS])
