"""The timeouts of every Redis connection, and the availability check."""

from redis import Redis

REDIS_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 1}


def ping_redis(redis_url: str) -> None:
    """Raise RedisError unless the server at `redis_url` responds."""
    with Redis.from_url(redis_url, **REDIS_OPTIONS) as redis:
        redis.ping()
