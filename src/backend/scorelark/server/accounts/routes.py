"""Routes of the caller's own account."""

from apiflask import APIBlueprint, EmptySchema
from flask import Response
from flask_jwt_extended import unset_refresh_cookies

from scorelark.server.accounts import deletion, service
from scorelark.server.accounts.authentication import get_user_id, token_auth
from scorelark.server.accounts.schemas import AccountResponse, ChangePasswordRequest, TokenResponse
from scorelark.server.accounts.sessions import build_token_response
from scorelark.server.rate_limits import limit_password_changes

blueprint = APIBlueprint("account", __name__, url_prefix="/account")


@blueprint.get("")
@blueprint.auth_required(token_auth)
@blueprint.output(AccountResponse)
def get_account() -> AccountResponse:
    """Get the account with its plan and this month's usage."""
    return service.describe_account(get_user_id())


@blueprint.put("/password")
@blueprint.auth_required(token_auth)
@blueprint.input(ChangePasswordRequest, arg_name="body")
@blueprint.output(TokenResponse)
@limit_password_changes
def change_password(body: ChangePasswordRequest) -> Response:
    """Change the password, revoke all sessions and sign in again."""
    tokens = service.change_password(get_user_id(), body.current_password, body.new_password)
    return build_token_response(tokens, body.uses_cookie)


@blueprint.delete("")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_account() -> Response:
    """Delete the account with all its records and files."""
    deletion.delete_account(get_user_id())
    response = Response(status=204)
    unset_refresh_cookies(response)
    return response
