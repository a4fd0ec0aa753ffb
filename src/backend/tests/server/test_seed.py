"""The seed of `npm run dev`."""

import json

from dev.seed import LOGINS_FILE, seed_accounts
from tests.server.support.api import build_bearer_header


def test_repeated_seed_leaves_each_login_with_its_plan_and_one_songbook(anonymous_client):
    seed_accounts()
    seed_accounts()

    item_count_by_plan = {}
    for login in json.loads(LOGINS_FILE.read_bytes()).values():
        headers = build_bearer_header(anonymous_client.post("/auth/signin", json=login).json["accessToken"])
        plan = anonymous_client.get("/account", headers=headers).json["plan"]
        item_count_by_plan[plan] = len(anonymous_client.get("/transcriptions", headers=headers).json["items"])
    assert item_count_by_plan == {"free": 0, "pro": 4}
