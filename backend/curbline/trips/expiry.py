"""An offer expires at expires_at, whether or not its row has been updated."""

from datetime import datetime

from sqlalchemy import ColumnElement, or_

from curbline.trips.models import Offer
from curbline.trips.rules import TripStatus


def is_offer_overdue(offer: Offer, now: datetime) -> bool:
    return offer.status == "offered" and offer.expires_at <= now


def build_unexpired_filter(now: datetime) -> ColumnElement[bool]:
    return or_(Offer.status != "offered", Offer.expires_at > now)


def get_offer_status(offer: Offer, now: datetime) -> TripStatus:
    return "expired" if is_offer_overdue(offer, now) else offer.status
