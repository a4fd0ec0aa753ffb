"""Routes that issue and revoke tokens."""

from apiflask import APIBlueprint, EmptySchema
from flask import Response
from flask_jwt_extended import get_jwt_request_location, unset_refresh_cookies

from scorelark.server.accounts import service, sessions, tasks
from scorelark.server.accounts.authentication import authenticate_refresh_token, token_auth
from scorelark.server.accounts.schemas import (
    EmailRequest,
    ResetPasswordRequest,
    SignInRequest,
    SignUpRequest,
    TokenResponse,
)
from scorelark.server.rate_limits import limit_anonymous_requests, limit_failed_sign_ins, limit_reset_mails

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/signup")
@blueprint.input(SignUpRequest, arg_name="body")
@blueprint.output(TokenResponse, status_code=201)
@limit_anonymous_requests
def sign_up(body: SignUpRequest) -> Response:
    """Create an account and sign in."""
    response = sessions.build_token_response(service.create_account(body.email, body.password), body.uses_cookie)
    response.status_code = 201
    return response


@blueprint.post("/signin")
@blueprint.input(SignInRequest, arg_name="body")
@blueprint.output(TokenResponse)
@limit_anonymous_requests
@limit_failed_sign_ins
def sign_in(body: SignInRequest) -> Response:
    """Start a session."""
    return sessions.build_token_response(service.authenticate_credentials(body.email, body.password), body.uses_cookie)


@blueprint.post("/refresh")
@blueprint.output(TokenResponse)
@blueprint.doc(security=token_auth.name)
def refresh_tokens() -> Response:
    """Exchange the refresh token, sent as the bearer token or as the cookie, for new tokens."""
    tokens = sessions.refresh_session(authenticate_refresh_token())
    return sessions.build_token_response(tokens, uses_cookie=get_jwt_request_location() == "cookies")


@blueprint.post("/signout")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(security=token_auth.name)
def sign_out() -> Response:
    """Revoke both tokens of the session, given either one."""
    sessions.end_session(authenticate_refresh_token(accepts_access_token=True))
    response = Response(status=204)
    unset_refresh_cookies(response)
    return response


@blueprint.post("/forgot-password")
@blueprint.input(EmailRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
@limit_anonymous_requests
@limit_reset_mails
def request_reset_link(body: EmailRequest) -> None:
    """Mail a password reset link if the address has an account."""
    tasks.send_reset_link.delay(body.email)


@blueprint.post("/reset-password")
@blueprint.input(ResetPasswordRequest, arg_name="body")
@blueprint.output(TokenResponse)
@limit_anonymous_requests
def reset_password(body: ResetPasswordRequest) -> Response:
    """Set a new password with a reset link's token, revoke all sessions and sign in."""
    return sessions.build_token_response(service.reset_password(body.token, body.new_password), body.uses_cookie)
