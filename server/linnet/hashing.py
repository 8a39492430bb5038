import hmac

from linnet.settings import get_settings


def compute_hmac(message: str) -> str:
    """Return the hexadecimal HMAC-SHA-256 of message under SECRET_KEY."""
    key = get_settings().secret_key.get_secret_value()
    return hmac.new(key.encode(), message.encode(), "sha256").hexdigest()
