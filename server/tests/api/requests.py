"""A request whose ids are placeholders: `{menu}` is a tenant's row, `{new_memo}` an unused id."""

import json
import re
from dataclasses import dataclass, field
from enum import Enum
from uuid import uuid4

from django.core.files.base import ContentFile

PLACEHOLDER = re.compile(r"\{(\w+)\}")


class Role(Enum):
    """The user for whom a request succeeds, and those of the same business who are refused."""

    OWNER = ("owner", ("employee",))
    AUTHOR = ("employee", ("busy_employee", "unassigned"))
    ASSIGNED = ("employee", ("unassigned",))
    ON_CALL = ("busy_employee", ("employee", "unassigned"))
    MEMBER = ("unassigned", ())
    # Every member gets a list, which holds only the rows of their numbers.
    FILTERED = ("employee", ())
    INVITEE = ("invitee", ("non_member", "owner"))
    USER = ("non_member", ())

    def __init__(self, permitted_user, refused_users):
        self.permitted_user = permitted_user
        self.refused_users = refused_users


@dataclass(frozen=True)
class Case:
    role: Role
    request_line: str
    body: dict | None = None
    files: dict = field(default_factory=dict)
    # Placeholders for which another business's id has no effect, instead of being refused.
    ignored_ids: tuple = ()

    @property
    def endpoint(self):
        return PLACEHOLDER.sub("{}", self.request_line.partition("?")[0])

    def list_placeholders(self):
        return PLACEHOLDER.findall(json.dumps([self.request_line, self.body]))

    def resolve_request(self, tenant, foreign_ids=None):
        """Return (method, URL, body). `foreign_ids` replaces ids by placeholder index."""
        ids = (
            (foreign_ids or {}).get(index)
            or (uuid4() if name.startswith("new_") else tenant.ids[name])
            for index, name in enumerate(self.list_placeholders())
        )
        template = json.dumps([self.request_line, self.body])
        request_line, body = json.loads(PLACEHOLDER.sub(lambda _: str(next(ids)), template))
        return *request_line.split(), body

    def send_request(self, tenant, *, user=None, foreign_ids=None):
        method, url, body = self.resolve_request(tenant, foreign_ids)
        send = getattr(tenant.clients[user or self.role.permitted_user], method.lower())
        if self.files:
            files = {name: ContentFile(data, name=name) for name, data in self.files.items()}
            response = send(url, {**(body or {}), **files}, format="multipart")
        else:
            response = send(url, body)
        tenant.worker.run_jobs()
        return response
