from functools import cache

from limits import parse
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from linnet.errors import RateLimitedError
from linnet.hashing import compute_hmac
from linnet.redis_client import get_redis
from linnet.settings import get_settings


@cache
def _get_limiter() -> FixedWindowRateLimiter:
    settings = get_settings()
    storage = RedisStorage(
        settings.redis_url,
        connection_pool=get_redis().connection_pool,
        key_prefix=f"{settings.redis_key_prefix}:limits",
    )
    return FixedWindowRateLimiter(storage)


def enforce_rate_limit(limit: str, scope: str, subject: str) -> None:
    """Count one request by subject. Raise RateLimitedError past limit, e.g. "5 per hour"."""
    if not _get_limiter().hit(parse(limit), scope, compute_hmac(subject)):
        raise RateLimitedError(f"Rate limit exceeded: scope={scope}, limit={limit}")


def reset_rate_limit(limit: str, scope: str, subject: str) -> None:
    _get_limiter().clear(parse(limit), scope, compute_hmac(subject))
