"""The health check."""

import sqlalchemy as sa
from apiflask import APIBlueprint
from redis import Redis, RedisError

from scorelark.server.accounts.models import User
from scorelark.server.database import db
from scorelark.server.schemas import ResponseModel
from scorelark.server.settings import get_settings
from scorelark.server.task_queue import REDIS_TIMEOUTS

blueprint = APIBlueprint("health", __name__)


class HealthResponse(ResponseModel):
    is_queue_available: bool


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def check_health() -> HealthResponse:
    """Fail if the database does. Without the task queue the API still serves scores and accepts jobs."""
    db.session.execute(sa.select(User.id).limit(1))
    return HealthResponse(is_queue_available=ping_redis())


def ping_redis() -> bool:
    try:
        with Redis.from_url(get_settings().redis_url, **REDIS_TIMEOUTS) as client:
            return bool(client.ping())
    except RedisError:
        return False
