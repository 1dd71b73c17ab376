from redis import Redis

from asfound.settings import RedisSettings


def delete_redis_keys(settings: RedisSettings) -> None:
    """Delete the keys under `redis_key_prefix`. The server may hold other projects' keys."""
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*"):
            redis.delete(key)
