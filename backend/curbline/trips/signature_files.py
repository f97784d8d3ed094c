"""Signature images in UPLOAD_DIRECTORY. A file's name is the SHA-256 of its content."""

import asyncio
import os
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

from curbline.core.errors import ApiError, InvalidFieldError

MAX_IMAGE_BYTES = 512 * 1024
# The PNG file signature with the start of the IHDR chunk, and the whole IEND chunk.
PNG_PREFIX = b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR"
PNG_SUFFIX = b"\x00\x00\x00\x00IEND\xaeB`\x82"


class ImageTooLargeError(ApiError):
    status_code = 413

    def __init__(self, byte_count: int) -> None:
        super().__init__("request-too-large", f"file has {byte_count} bytes; the limit is {MAX_IMAGE_BYTES}")


def validate_image(image: bytes) -> None:
    if len(image) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError(len(image))
    if not (image.startswith(PNG_PREFIX) and image.endswith(PNG_SUFFIX)):
        raise InvalidFieldError("file", "Content is not a complete PNG image")


def get_image_path(upload_directory: Path, image_digest: str) -> Path:
    return upload_directory / f"{image_digest}.png"


def sync_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def write_image(path: Path, image: bytes) -> None:
    """Write atomically and durably: the phone deletes its copy once the upload is acknowledged."""
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(image)
        await asyncio.to_thread(sync_to_disk, temporary_path)
        await aiofiles.os.replace(temporary_path, path)
    finally:
        await asyncio.to_thread(temporary_path.unlink, missing_ok=True)
    await asyncio.to_thread(sync_to_disk, path.parent)
