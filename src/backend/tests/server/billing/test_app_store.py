"""The App Store adapter, with a certificate chain that the tests create."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
import pytest
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from dev.fake_receipts import build_fake_receipt
from scorelark.server.billing.app_store import INTERMEDIATE_OID, RECEIPT_SIGNER_OID, AppStoreVerifier
from scorelark.server.billing.receipts import Subscription
from scorelark.server.errors import ApiError

BUNDLE_ID = "com.scorelark.app"
SIGNED_AT = datetime(2025, 3, 1, tzinfo=UTC)
EXPIRES_AT = SIGNED_AT + timedelta(days=365)
CERTIFICATE_MARGIN = timedelta(days=10)
OTHER_OID = x509.ObjectIdentifier("1.2.3.4")
CERTIFICATE_SIGNING = x509.KeyUsage(
    *[False] * 5, key_cert_sign=True, crl_sign=True, encipher_only=False, decipher_only=False
)


@dataclass
class Identity:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def issue_certificate(common_name, issuer=None, marker_oid=OTHER_OID, is_authority=True):
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string(f"CN={common_name}")
    issuer_key, issuer_name = (issuer.key, issuer.certificate.subject) if issuer else (key, name)
    builder = (
        x509.CertificateBuilder(issuer_name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(SIGNED_AT - CERTIFICATE_MARGIN)
        .not_valid_after(SIGNED_AT + CERTIFICATE_MARGIN)
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(x509.UnrecognizedExtension(marker_oid, b"\x05\x00"), critical=False)
    )
    if is_authority:
        builder = builder.add_extension(CERTIFICATE_SIGNING, critical=True)
    return Identity(key, builder.sign(issuer_key, SHA256()))


def issue_chain(root, signer_oid=RECEIPT_SIGNER_OID, intermediate_oid=INTERMEDIATE_OID):
    intermediate = issue_certificate("Intermediate", root, intermediate_oid)
    return [issue_certificate("Signer", intermediate, signer_oid, is_authority=False), intermediate, root]


def convert_to_milliseconds(time):
    return int(1000 * time.timestamp())


def sign_transaction(chain, key=None, **changes):
    payload = {
        "originalTransactionId": "2000000001",
        "bundleId": BUNDLE_ID,
        "productId": "scorelark_pro_yearly",
        "environment": "Production",
        "signedDate": convert_to_milliseconds(SIGNED_AT),
        "expiresDate": convert_to_milliseconds(EXPIRES_AT),
    }
    x5c = [b64encode(identity.certificate.public_bytes(Encoding.DER)).decode() for identity in chain]
    return jwt.encode(payload | changes, jwt.Key.load(key or chain[0].key, "ES256"), "ES256", headers={"x5c": x5c})


ROOT = issue_certificate("Root")
CHAIN = issue_chain(ROOT)
INVALID_RECEIPTS = {
    "another root": sign_transaction(issue_chain(issue_certificate("Root"))),
    "another key": sign_transaction(CHAIN, key=ROOT.key),
    "signer without Apple's extension": sign_transaction(issue_chain(ROOT, signer_oid=OTHER_OID)),
    "intermediate without Apple's extension": sign_transaction(issue_chain(ROOT, intermediate_oid=OTHER_OID)),
    "expired certificate": sign_transaction(CHAIN, signedDate=convert_to_milliseconds(EXPIRES_AT)),
    "incomplete chain": sign_transaction(CHAIN[:1]),
    "another app": sign_transaction(CHAIN, bundleId="com.example.other"),
    "no expiry": sign_transaction(CHAIN, expiresDate=None),
    "FakeBilling": build_fake_receipt("1"),
}


@pytest.fixture
def verifier(tmp_path):
    root_file = tmp_path / "root.cer"
    root_file.write_bytes(ROOT.certificate.public_bytes(Encoding.DER))
    return AppStoreVerifier(BUNDLE_ID, root_file)


def test_signed_transaction_yields_its_subscription(verifier):
    expected = Subscription("2000000001", "scorelark_pro_yearly", EXPIRES_AT, SIGNED_AT)

    assert verifier.verify_receipt(sign_transaction(CHAIN)) == expected


def test_refunded_subscription_expires_at_its_revocation(verifier):
    receipt = sign_transaction(CHAIN, revocationDate=convert_to_milliseconds(SIGNED_AT))

    assert verifier.verify_receipt(receipt).expires_at == SIGNED_AT


def test_sandbox_transaction_is_marked(verifier):
    assert verifier.verify_receipt(sign_transaction(CHAIN, environment="Sandbox")).is_sandbox


@pytest.mark.parametrize("name", INVALID_RECEIPTS)
def test_invalid_receipt_is_rejected(verifier, name):
    with pytest.raises(ApiError, check=lambda error: error.code == "INVALID_RECEIPT"):
        verifier.verify_receipt(INVALID_RECEIPTS[name])


def test_nothing_is_accepted_without_a_root_certificate():
    with pytest.raises(ApiError, match="APPLE_ROOT_CERTIFICATE_FILE"):
        AppStoreVerifier(BUNDLE_ID, None).verify_receipt(sign_transaction(CHAIN))
