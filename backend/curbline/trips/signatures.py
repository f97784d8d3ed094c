from collections.abc import Sequence
from datetime import datetime
from hashlib import sha256
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from curbline.core.database import get_row, has_column_values, insert_if_absent
from curbline.core.errors import ConflictError, IdConflictError, NotFoundError
from curbline.trips.billing import find_billable_offer
from curbline.trips.models import Offer, Signature
from curbline.trips.offers import load_offers_by_trip_id
from curbline.trips.signature_files import get_image_path, validate_image, write_image


async def store_signature(
    session: AsyncSession,
    offer: Offer,
    signature_id: UUID,
    image: bytes,
    upload_directory: Path,
    now: datetime,
) -> None:
    """Keep every image of an offer: the passenger signs again when the phone fails to save the trip."""
    validate_image(image)
    if offer.accepted_at is None:
        raise ConflictError("invalid-transition", f"Offer '{offer.id}' was not accepted")
    image_digest = sha256(image).hexdigest()
    values = {"id": signature_id, "offer_id": offer.id, "image_digest": image_digest}
    if await insert_if_absent(session, Signature, values | {"received_at": now}):
        await write_image(get_image_path(upload_directory, image_digest), image)
    elif not has_column_values(await get_row(session, Signature, signature_id), values):
        raise IdConflictError("Signature", signature_id)


async def get_latest_signature(session: AsyncSession, trip_id: str, offer_id: str | None) -> Signature:
    """Return the latest signature of `offer_id`, or of the trip's billable offer when it is None."""
    if offer_id is None:
        offers_by_trip_id = await load_offers_by_trip_id(session, [trip_id])
        billable_offer = find_billable_offer(offers_by_trip_id[trip_id])
        offer_id = billable_offer.id if billable_offer else None
    signature = await session.scalar(
        select(Signature)
        .join(Offer)
        .where(Offer.trip_id == trip_id, Offer.id == offer_id)
        .order_by(Signature.sequence_number.desc())
        .limit(1)
    )
    if signature is None:
        raise NotFoundError("Signature of trip", trip_id)
    return signature


async def list_signed_offer_ids(session: AsyncSession, trip_ids: Sequence[str]) -> set[str]:
    return set(await session.scalars(select(Offer.id).join(Signature).where(Offer.trip_id.in_(trip_ids))))
