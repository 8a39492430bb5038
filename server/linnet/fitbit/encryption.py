from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet, InvalidToken
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from linnet.fitbit.errors import FitbitAuthorisationError
from linnet.settings import get_settings


def encrypt_token(token: str) -> str:
    return _create_cipher().encrypt(token.encode()).decode()


def decrypt_token(encrypted_token: str) -> str:
    try:
        return _create_cipher().decrypt(encrypted_token).decode()
    except InvalidToken as error:
        raise FitbitAuthorisationError("Token was encrypted under another SECRET_KEY") from error


def _create_cipher() -> Fernet:
    derivation = HKDF(SHA256(), length=32, salt=None, info=b"fitbit-tokens")
    key = derivation.derive(get_settings().secret_key.get_secret_value().encode())
    return Fernet(urlsafe_b64encode(key))
