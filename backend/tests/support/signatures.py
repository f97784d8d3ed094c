import zlib

from tests.support.actions import parse_success
from tests.support.builders import create_id


def build_png_chunk(chunk_type, data):
    return len(data).to_bytes(4) + chunk_type + data + zlib.crc32(chunk_type + data).to_bytes(4)


def build_png(byte_count=100):
    """Return a one-pixel grayscale PNG that a private chunk pads to `byte_count`."""
    header = b"\x89PNG\r\n\x1a\n" + build_png_chunk(b"IHDR", bytes([0, 0, 0, 1, 0, 0, 0, 1, 8, 0, 0, 0, 0]))
    body = build_png_chunk(b"IDAT", zlib.compress(bytes(2))) + build_png_chunk(b"IEND", b"")
    padding = bytes(byte_count - len(header + build_png_chunk(b"paDd", b"") + body))
    return header + build_png_chunk(b"paDd", padding) + body


PNG_IMAGE = build_png()


async def post_signature(driver, trip, image=PNG_IMAGE, file_name="signature.png", **fields):
    """Return the response whatever its status."""
    return await driver.client.post(
        f"/trips/{trip['id']}/signature",
        data={"id": create_id(), "offerId": trip["offerId"]} | fields,
        files={"file": (file_name, image, "image/png")},
    )


async def upload_signature(driver, trip, image=PNG_IMAGE, **fields):
    parse_success(await post_signature(driver, trip, image, **fields))


async def get_signature(dispatch_client, trip, **query):
    """Return the response whatever its status."""
    return await dispatch_client.get(f"/dispatch/trips/{trip['id']}/signature", params=query)
