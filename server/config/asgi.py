import os

from django.core.asgi import get_asgi_application

from config.startup import preload_and_freeze_heap

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_application = get_asgi_application()

# These modules need the app registry that the call above loads.
from deskbell.core.body_limits import BodyLimitMiddleware  # noqa: E402
from deskbell.core.charsets import ForceUtf8Middleware  # noqa: E402
from deskbell.realtime.server import create_asgi_application  # noqa: E402

application = create_asgi_application(ForceUtf8Middleware(BodyLimitMiddleware(django_application)))
preload_and_freeze_heap()
