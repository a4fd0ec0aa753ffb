"""Verification of StoreKit 2 signed transactions."""

from base64 import b64decode
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification
from pydantic import AwareDatetime, BaseModel

from scorelark.server.billing.receipts import Subscription
from scorelark.server.errors import ApiError, ErrorCode
from scorelark.server.schemas import ApiModel

# Apple's root also signs developers' certificates. These extensions identify the receipt signer and its issuer.
RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    verification.VerificationError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    ValueError,
)


class TransactionHeader(BaseModel):
    x5c: tuple[str, str, str]
    """The signer's, the intermediate and the root certificate."""


class Transaction(ApiModel):
    """Fields of Apple's `JWSTransactionDecodedPayload`."""

    original_transaction_id: str
    bundle_id: str
    product_id: str
    environment: str
    signed_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None


@dataclass(frozen=True)
class AppStoreVerifier:
    bundle_id: str
    root_certificate_file: Path | None

    def verify_receipt(self, receipt: str) -> Subscription:
        if self.root_certificate_file is None:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "APPLE_ROOT_CERTIFICATE_FILE is not set")
        root = x509.load_der_x509_certificate(self.root_certificate_file.read_bytes())
        try:
            transaction = decode_transaction(receipt, root)
        except VERIFICATION_ERRORS as error:
            raise ApiError(ErrorCode.INVALID_RECEIPT, "receipt is not a subscription signed by Apple") from error
        if transaction.bundle_id != self.bundle_id:
            raise ApiError(ErrorCode.INVALID_RECEIPT, f"bundleId={transaction.bundle_id} is not {self.bundle_id}")
        return Subscription(
            id=transaction.original_transaction_id,
            product_id=transaction.product_id,
            expires_at=transaction.revocation_date or transaction.expires_date,
            checked_at=transaction.signed_date,
            is_sandbox=transaction.environment != "Production",
        )


def decode_transaction(receipt: str, root: x509.Certificate) -> Transaction:
    header = TransactionHeader.model_validate(jwt.get_unverified_header(receipt))
    transaction = Transaction.model_validate(jwt.decode(receipt, options={"verify_signature": False}))
    # A yearly subscription can outlast its signer's certificate, so the chain is checked at the time of signing.
    public_key = verify_certificate_chain(header, root, transaction.signed_date)
    return Transaction.model_validate(jwt.decode(receipt, public_key, algorithms=["ES256"]))


def verify_certificate_chain(header: TransactionHeader, root: x509.Certificate, signed_at: datetime) -> jwt.Key:
    """Return the signer's public key. The root in `header` is ignored."""
    signer, intermediate = (x509.load_der_x509_certificate(b64decode(text)) for text in header.x5c[:2])
    policy = verification.PolicyBuilder().store(verification.Store([root])).time(signed_at)
    policy = policy.extension_policies(
        ca_policy=verification.ExtensionPolicy.webpki_defaults_ca(),
        ee_policy=verification.ExtensionPolicy.permit_all(),
    )
    _, issuer, _ = policy.build_client_verifier().verify(signer, [intermediate]).chain
    signer.extensions.get_extension_for_oid(RECEIPT_SIGNER_OID)
    issuer.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    public_key = signer.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise ValueError(f"signer key type={type(public_key).__name__} does not support ES256")
    return jwt.Key.load(public_key, "ES256")
