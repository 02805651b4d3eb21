import re
from uuid import UUID

import yaml
from django.conf import settings
from django.urls import URLResolver, get_resolver

UNKNOWN_ID = UUID(int=1)
PUBLIC_ENDPOINTS = {
    ("GET", "/health"),
    ("GET", "/ready"),
    ("GET", "/media/<str:token>/<str:file_name>"),
    ("POST", "/auth/code"),
    ("POST", "/auth/verify"),
}


def list_endpoints():
    """Return the (method, route) of every handler in config/urls.py."""
    return list(_iterate_endpoints(get_resolver("config.urls").url_patterns, prefix="/"))


def load_openapi_document():
    return yaml.load((settings.BASE_DIR / "openapi.yaml").read_text(), yaml.CSafeLoader)


def build_path(route):
    """Return `route` with UNKNOWN_ID for each of its parameters."""
    return re.sub(r"<[^>]+>", str(UNKNOWN_ID), route)


def _iterate_endpoints(patterns, prefix):
    for pattern in patterns:
        route = f"{prefix}{pattern.pattern}"
        if isinstance(pattern, URLResolver):
            yield from _iterate_endpoints(pattern.url_patterns, route)
        elif view_class := getattr(pattern.callback, "view_class", None):
            methods = set(view_class().allowed_methods) - {"HEAD", "OPTIONS"}
            yield from ((method, route) for method in sorted(methods))
        else:
            yield "GET", route
