"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "api_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_api_keys")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_api_keys_key_hash")),
    )
    op.create_table(
        "outbox_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("webhook", "mail", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column("driver_id", sa.Text(), nullable=True),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "delivered", "failed", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_items")),
    )
    op.create_index(op.f("ix_outbox_items_driver_id"), "outbox_items", ["driver_id"], unique=False)
    op.create_index(
        op.f("ix_outbox_items_kind_next_attempt_at"),
        "outbox_items",
        ["kind", "next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_outbox_items_status_created_at_id"),
        "outbox_items",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "regions",
        sa.Column(
            "code",
            sa.Enum("US-WI", "US-VA", "JM", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "distance_unit",
            sa.Enum("mi", "km", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column("dispatch_phone", sa.Text(), nullable=True),
        sa.Column("emergency_numbers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_regions")),
    )
    op.create_table(
        "sign_in_failures",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("username_hash", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_failures")),
    )
    op.create_index(
        op.f("ix_sign_in_failures_source_failed_at"),
        "sign_in_failures",
        ["source", "failed_at"],
        unique=False,
    )
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("wheelchair", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
    )
    op.create_table(
        "drivers",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("username", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column(
            "region_code",
            sa.Enum("US-WI", "US-VA", "JM", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column("vehicle_id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "deactivated", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column("state_version", sa.BigInteger(), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["region_code"], ["regions.code"], name=op.f("fk_drivers_region_code")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_drivers_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drivers")),
        sa.UniqueConstraint("email", name=op.f("uq_drivers_email")),
        sa.UniqueConstraint("username", name=op.f("uq_drivers_username")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Text(), nullable=False),
        sa.Column("refresh_generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["driver_id"], ["drivers.id"], name=op.f("fk_auth_sessions_driver_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("driver_id", name=op.f("uq_auth_sessions_driver_id")),
    )
    op.create_table(
        "password_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("driver_id", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["driver_id"], ["drivers.id"], name=op.f("fk_password_codes_driver_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_codes")),
    )
    op.create_index(op.f("ix_password_codes_driver_id"), "password_codes", ["driver_id"], unique=False)
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "ended_by",
            sa.Enum("driver", "dispatch", native_enum=False, create_constraint=True, length=32),
            nullable=True,
        ),
        sa.CheckConstraint("ended_at >= started_at", name="ck_shifts_end_follows_start"),
        sa.ForeignKeyConstraint(["driver_id"], ["drivers.id"], name=op.f("fk_shifts_driver_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
    )
    op.create_index(
        op.f("ix_shifts_driver_id_started_at_id"), "shifts", ["driver_id", "started_at", "id"], unique=False
    )
    op.create_index(op.f("ix_shifts_started_at_id"), "shifts", ["started_at", "id"], unique=False)
    op.create_index(
        "uq_shifts_open_per_driver",
        "shifts",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "trips",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("creation_digest", sa.Text(), nullable=False),
        sa.Column("external_reference", sa.Text(), nullable=True),
        sa.Column(
            "region_code",
            sa.Enum("US-WI", "US-VA", "JM", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column(
            "service_type",
            sa.Enum("nemt", "private_hire", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column("pickup_address", sa.Text(), nullable=False),
        sa.Column("pickup_lat", sa.Double(), nullable=False),
        sa.Column("pickup_lng", sa.Double(), nullable=False),
        sa.Column("dropoff_address", sa.Text(), nullable=False),
        sa.Column("dropoff_lat", sa.Double(), nullable=False),
        sa.Column("dropoff_lng", sa.Double(), nullable=False),
        sa.Column("scheduled_pickup_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("appointment_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("passenger_first_name", sa.Text(), nullable=False),
        sa.Column("passenger_count", sa.Integer(), nullable=False),
        sa.Column(
            "mobility_type",
            sa.Enum("ambulatory", "wheelchair", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("requires_wait", sa.Boolean(), nullable=False),
        sa.Column("requires_signature", sa.Boolean(), nullable=False),
        sa.Column("no_show_wait_minutes", sa.Integer(), nullable=False),
        sa.Column("scheduled_driver_id", sa.Text(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("is_finished", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["region_code"], ["regions.code"], name=op.f("fk_trips_region_code")),
        sa.ForeignKeyConstraint(
            ["scheduled_driver_id"], ["drivers.id"], name=op.f("fk_trips_scheduled_driver_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trips")),
    )
    op.create_index(
        op.f("ix_trips_region_code_scheduled_pickup_at_id"),
        "trips",
        ["region_code", "scheduled_pickup_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trips_scheduled_driver_id_scheduled_pickup_at"),
        "trips",
        ["scheduled_driver_id", "scheduled_pickup_at"],
        unique=False,
        postgresql_where=sa.text("scheduled_driver_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_trips_scheduled_pickup_at_id"), "trips", ["scheduled_pickup_at", "id"], unique=False
    )
    op.create_index(
        "ix_trips_unfinished",
        "trips",
        ["scheduled_pickup_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_finished"),
    )
    op.create_table(
        "location_fixes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("speed_mps", sa.Double(), nullable=True),
        sa.Column("heading_deg", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_location_fixes_shift_id")),
        sa.ForeignKeyConstraint(["trip_id"], ["trips.id"], name=op.f("fk_location_fixes_trip_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_location_fixes")),
        sa.UniqueConstraint("shift_id", "at", name=op.f("uq_location_fixes_shift_id_at")),
    )
    op.create_index(
        "ix_location_fixes_outside_trips",
        "location_fixes",
        ["at"],
        unique=False,
        postgresql_where=sa.text("trip_id IS NULL"),
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("trip_id", sa.Text(), nullable=False),
        sa.Column("driver_id", sa.Text(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "offered",
                "declined",
                "expired",
                "en_route_pickup",
                "arrived",
                "on_board",
                "completed",
                "cancelled",
                "no_show",
                "unassigned",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_scheduled", sa.Boolean(), nullable=False),
        sa.Column("offered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "ended_by",
            sa.Enum("driver", "dispatch", native_enum=False, create_constraint=True, length=32),
            nullable=True,
        ),
        sa.Column("end_reason", sa.Text(), nullable=True),
        sa.Column("allows_wait", sa.Boolean(), nullable=False),
        sa.Column("min_no_show_wait_minutes", sa.Integer(), nullable=False),
        sa.Column("needs_review", sa.Boolean(), nullable=False),
        sa.Column("vehicle_id", sa.Text(), nullable=True),
        sa.Column("vehicle_plate", sa.Text(), nullable=True),
        sa.Column("distance_m", sa.BigInteger(), nullable=True),
        sa.Column(
            "signature_status",
            sa.Enum("signed", "unable", "declined", native_enum=False, create_constraint=True, length=32),
            nullable=True,
        ),
        sa.Column("trip_snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(["driver_id"], ["drivers.id"], name=op.f("fk_offers_driver_id")),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_offers_shift_id")),
        sa.ForeignKeyConstraint(["trip_id"], ["trips.id"], name=op.f("fk_offers_trip_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_offers_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    op.create_index(
        op.f("ix_offers_driver_id_sequence_number"), "offers", ["driver_id", "sequence_number"], unique=False
    )
    op.create_index(
        "ix_offers_needs_review",
        "offers",
        ["trip_id"],
        unique=False,
        postgresql_where=sa.text("needs_review"),
    )
    op.create_index(
        op.f("ix_offers_shift_id_sequence_number"), "offers", ["shift_id", "sequence_number"], unique=False
    )
    op.create_index(op.f("ix_offers_trip_id"), "offers", ["trip_id"], unique=False)
    op.create_index(
        "uq_offers_current_per_trip",
        "offers",
        ["trip_id"],
        unique=True,
        postgresql_where=sa.text(
            "status IN ('offered', 'en_route_pickup', 'arrived', 'on_board', 'completed', 'cancelled', 'no_show')"
        ),
    )
    op.create_index(
        "uq_offers_open_per_driver",
        "offers",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('offered', 'en_route_pickup', 'arrived', 'on_board')"),
    )
    op.create_table(
        "tracking_states",
        sa.Column("driver_id", sa.Text(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_contact_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "reported_status",
            sa.Enum("ok", "degraded", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column(
            "announced_status",
            sa.Enum("ok", "degraded", "stale", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column(
            "app_state",
            sa.Enum("active", "background", native_enum=False, create_constraint=True, length=32),
            nullable=True,
        ),
        sa.Column("last_fix_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_fix_lat", sa.Double(), nullable=True),
        sa.Column("last_fix_lng", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(["driver_id"], ["drivers.id"], name=op.f("fk_tracking_states_driver_id")),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_tracking_states_shift_id")),
        sa.PrimaryKeyConstraint("driver_id", name=op.f("pk_tracking_states")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("trip_id", sa.Text(), nullable=False),
        sa.Column("offer_id", sa.Text(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("dispatch", "passenger", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column(
            "sender",
            sa.Enum("driver", "dispatch", "passenger", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_relayed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_messages_offer_id")),
        sa.ForeignKeyConstraint(["trip_id"], ["trips.id"], name=op.f("fk_messages_trip_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(op.f("ix_messages_offer_id"), "messages", ["offer_id"], unique=False)
    op.create_index(op.f("ix_messages_trip_id"), "messages", ["trip_id"], unique=False)
    op.create_table(
        "signatures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("offer_id", sa.Text(), nullable=False),
        sa.Column("image_digest", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_signatures_offer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_signatures")),
    )
    op.create_index(op.f("ix_signatures_offer_id"), "signatures", ["offer_id"], unique=False)
    op.create_table(
        "trip_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("offer_id", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "accepted",
                "arrived",
                "on_board",
                "wait_start",
                "wait_stop",
                "completed",
                "no_show",
                "cancelled",
                "unassigned",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_trip_events_offer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trip_events")),
    )
    op.create_index(op.f("ix_trip_events_offer_id"), "trip_events", ["offer_id"], unique=False)
