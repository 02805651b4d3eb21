"""Every request in CASES, as the wrong business and the wrong role. Each is rolled back."""

import re
from dataclasses import dataclass

import pytest
from channels.layers import DEFAULT_CHANNEL_LAYER, channel_layers
from django.apps import apps
from django.db import connection

from deskbell.realtime.publishing import get_business_room, get_member_room
from deskbell.realtime.schema import SocketEventsSerializer
from tests.api.cases import CASES
from tests.api.requests import Case, Role
from tests.api.tenants import Tenant
from tests.support.properties import roll_back_example

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
REFUSAL_STATUSES = {400, 403, 404, 409}
TEAM_EVENTS = ["member.updated", "resource.changed"]
# The rows that only the members of the number may see.
RESTRICTED_NAMES = ["conversation", "message", "note", "scheduled_text", "attachment"]
RESTRICTED_NAMES += ["call", "live_call", "ringing_call", "recording"]


@dataclass
class Outcome:
    case: Case
    status_code: int
    content: str
    socket_messages: list
    # The old and the new version of each row that the request changed.
    changed_rows: set

    def __repr__(self):
        return f"<{self.case.request_line}: {self.status_code} {self.content[:200]}>"

    def find_ids(self):
        return find_ids([self.content, self.socket_messages, self.changed_rows])


def find_ids(value):
    return set(UUID_PATTERN.findall(str(value)))


def dump_rows():
    tables = [
        model._meta.db_table
        for model in apps.get_models(include_auto_created=True)
        if model._meta.app_config.name.startswith("deskbell.")
    ]
    with connection.cursor() as cursor:
        # Taking a call's lock increments its `version`, even when the request is then refused.
        selects = [f"SELECT (to_jsonb(t) - 'version')::text FROM {table} t" for table in tables]
        cursor.execute(" UNION ALL ".join(selects))
        return {row for (row,) in cursor.fetchall()}


def run_case(case, tenant, **options):
    layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    layer.messages = []
    with roll_back_example(tenant.worker):
        response = case.send_request(tenant, **options)
        content = response.content.decode()
        return Outcome(
            case, response.status_code, content, layer.messages, tenant.rows ^ dump_rows()
        )


def list_emitted_messages(tenant):
    return [
        message
        for case in CASES
        for message in run_case(case, tenant).socket_messages
        if message["type"] == "emit"
    ]


def get_restricted_ids(tenant):
    return {str(tenant.ids[name]) for name in RESTRICTED_NAMES}


def is_refused(outcome):
    return outcome.status_code in REFUSAL_STATUSES and not outcome.changed_rows


@pytest.fixture
def tenant(tenant):
    tenant.rows = dump_rows()
    return tenant


@pytest.fixture
def other_tenant(worker):
    """Request it before `tenant`, so that `row_ids` holds only the ids of its own rows."""
    other_tenant = Tenant(worker, area_code=206)
    other_tenant.row_ids = find_ids(dump_rows())
    return other_tenant


def test_every_case_succeeds_for_its_role(tenant):
    outcomes = [run_case(case, tenant) for case in CASES]

    assert [outcome for outcome in outcomes if outcome.status_code >= 300] == []


def test_every_case_is_refused_to_other_roles(tenant):
    outcomes = [
        run_case(case, tenant, user=user) for case in CASES for user in case.role.refused_users
    ]

    assert [outcome for outcome in outcomes if not is_refused(outcome)] == []


def test_no_case_reads_or_changes_a_row_of_another_business(other_tenant, tenant):
    # An owner's lists are not narrowed to assigned numbers, so they take another path.
    outcomes = [run_case(case, tenant) for case in CASES]
    outcomes += [
        run_case(case, tenant, user="owner") for case in CASES if case.role == Role.FILTERED
    ]

    assert [outcome for outcome in outcomes if outcome.find_ids() & other_tenant.row_ids] == []


def test_each_id_of_another_business_is_refused_or_ignored(other_tenant, tenant):
    failures = []
    for case in CASES:
        for index, name in enumerate(case.list_placeholders()):
            foreign_id = str(other_tenant.ids[name.removeprefix("new_")])
            outcome = run_case(case, tenant, foreign_ids={index: foreign_id})
            # An idempotency key is stored as sent, under the requester's own member id.
            echoed_ids = {foreign_id} if name == "new_operation" else set()
            is_accepted = outcome.status_code < 300 and name in case.ignored_ids
            leaked_ids = outcome.find_ids() & other_tenant.row_ids - echoed_ids
            if leaked_ids or not (is_refused(outcome) or is_accepted):
                failures.append((name, outcome))

    assert failures == []


def test_path_of_another_business_is_not_found_even_for_an_owner(other_tenant, tenant):
    tenant.clients["other_owner"] = other_tenant.clients["owner"]
    cases = [case for case in CASES if "{}" in case.endpoint and case.role != Role.INVITEE]

    outcomes = [run_case(case, tenant, user="other_owner") for case in cases]

    assert [item for item in outcomes if item.status_code != 404 or not is_refused(item)] == []


def test_lists_hold_the_rows_of_a_number_for_its_members(tenant):
    outcomes = [run_case(case, tenant) for case in CASES if case.role == Role.FILTERED]

    restricted_ids = get_restricted_ids(tenant)
    assert [item for item in outcomes if not find_ids(item.content) & restricted_ids] == []


def test_no_response_shows_the_rows_of_a_number_to_an_unassigned_employee(tenant):
    outcomes = [run_case(case, tenant, user="unassigned") for case in CASES]

    restricted_ids = get_restricted_ids(tenant)
    assert [item for item in outcomes if find_ids(item.content) & restricted_ids] == []


def test_every_socket_event_reaches_only_the_members_who_may_see_it(tenant):
    team_room = get_business_room(tenant.business.id)
    member_rooms = {name: get_member_room(member.id) for name, member in tenant.members.items()}
    permitted_rooms = {*member_rooms.values(), get_member_room(tenant.ids["invitation"])}
    restricted_rooms = permitted_rooms - {member_rooms["unassigned"]}
    rooms_by_event = {name: {team_room, *permitted_rooms} for name in TEAM_EVENTS}

    messages = list_emitted_messages(tenant)

    assert [
        message
        for message in messages
        if not rooms_by_event.get(message["name"], restricted_rooms).issuperset(message["rooms"])
    ] == []


def test_cases_emit_every_socket_event(tenant):
    event_names = {message["name"] for message in list_emitted_messages(tenant)}

    # `resync` has no payload, and comes from the relay.
    assert event_names | {"resync"} == set(SocketEventsSerializer().fields)
