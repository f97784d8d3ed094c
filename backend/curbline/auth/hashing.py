import asyncio
from concurrent.futures import ThreadPoolExecutor
from hashlib import sha256

from passlib.context import CryptContext

# Plain bcrypt ignores everything after the 72nd byte of a password.
password_context = CryptContext(schemes=["bcrypt_sha256"])

# A hash occupies a core for about 0.3 s. One thread keeps a burst of sign-ins from starving tracking.
password_executor = ThreadPoolExecutor(max_workers=1)


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(password_executor.submit(password_context.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """When `password_hash` is None passlib checks a dummy hash, so timing does not reveal accounts."""
    return await asyncio.wrap_future(
        password_executor.submit(password_context.verify, password, password_hash)
    )


def compute_digest(value: str) -> str:
    return sha256(value.encode()).hexdigest()
