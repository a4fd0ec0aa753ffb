"""Bodies of the authentication and account routes."""

import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from scorelark.server.accounts.models import Plan
from scorelark.server.billing.schemas import EntitlementResponse, UsageResponse
from scorelark.server.schemas import ApiModel, ResponseModel

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH = 8, 128


def normalize_email(text: str) -> str:
    # `test_environment` allows the .test domain and skips the DNS look-up.
    return validate_email(text.strip(), test_environment=True, allow_smtputf8=False).normalized.lower()


def normalize_password(text: str) -> str:
    """Keyboards differ in how they encode the same accented letter."""
    return unicodedata.normalize("NFKC", text)


Email = Annotated[
    str, Field(max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"}), AfterValidator(normalize_email)
]
Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH), AfterValidator(normalize_password)]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH), AfterValidator(normalize_password)
]


class EmailRequest(ApiModel):
    email: Email


class SessionRequest(ApiModel):
    uses_cookie: bool = Field(default=False, description="Set the refresh token as an HttpOnly cookie.")


class SignUpRequest(SessionRequest, EmailRequest):
    password: NewPassword


class SignInRequest(SessionRequest, EmailRequest):
    password: Password


class ChangePasswordRequest(SessionRequest):
    current_password: Password
    new_password: NewPassword


class ResetPasswordRequest(SessionRequest):
    token: str = Field(max_length=200)
    new_password: NewPassword


class TokenResponse(ResponseModel):
    access_token: str
    refresh_token: str | None = Field(description="Null when it is set as a cookie.")


class AccountResponse(ResponseModel):
    id: UUID
    email: str
    created_at: datetime
    plan: Plan
    pro_until: datetime | None
    entitlement: EntitlementResponse
    usage: UsageResponse
    browser_url: str
