from cryptography.fernet import Fernet
from django.conf import settings
from django.core import checks
from django.utils.module_loading import import_string

SERVICE_SETTINGS = ["TELEPHONY_PROVIDER", "BILLING_SERVICE", "PUSH_SENDER"]


def check_service_imports(**_kwargs: object) -> list[checks.CheckMessage]:
    """Report a wrong import path at deployment instead of at the first call or purchase."""
    messages: list[checks.CheckMessage] = []
    for name in SERVICE_SETTINGS:
        import_path = getattr(settings, name)
        try:
            import_string(import_path)
        except ImportError as error:
            text = f"{name}={import_path!r} cannot be imported: {error}"
            messages.append(checks.Error(text, id="deskbell.E001"))
    return messages


def check_port_pin_key(**_kwargs: object) -> list[checks.CheckMessage]:
    try:
        Fernet(settings.PORT_PIN_KEY)
    except ValueError as error:
        return [checks.Error(f"PORT_PIN_KEY is invalid: {error}", id="deskbell.E002")]
    return []
