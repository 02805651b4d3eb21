"""A valid request for every endpoint that needs a token, with every id that it accepts."""

from tests.api.requests import Case, Role
from tests.api.tenants import SCHEDULED_TEXT
from tests.calls.phones import CUSTOMER
from tests.messaging.images import create_jpeg
from tests.phone_numbers.actions import E164, PORT_BODY, create_receipt
from tests.support.audio import create_wav

CONVERSATION = "/conversations/{conversation}"
SCHEDULED = f"{CONVERSATION}/scheduled-texts"
AUTO_REPLY = {"isEnabled": True, "body": "We’ll call you back."}
CONTACT = {"name": "Ivy Novak", "company": "", "phones": ["+12025550177"]}
MEMBER = {"displayName": "Ivy Novak", "email": "ivy@harbor.example", "numberIds": ["{number}"]}
MEMO = {"operationId": "{new_operation}", "text": "Ring twice"}
REMOTES = {"remotes": ["+12025550199"]}
SAVED_REPLY = {"title": "Address", "body": "12 Harbor Road"}
SCHEDULE = {"rows": [{"day": 1, "start": "09:00", "end": "17:00", "state": "online"}]}
MENU = {
    "name": "Evening menu",
    "options": [
        {"key": "1", "target": {"type": "member", "id": "{employee}"}},
        {"key": "2", "target": {"type": "group", "id": "{group}"}},
        {"key": "3", "target": {"type": "menu", "id": "{other_menu}"}},
    ],
    "timeoutSec": 5,
    "timeoutAction": {"type": "member", "id": "{owner}"},
    "allowExtensionDial": True,
    "greetingId": "{greeting}",
    "numberIds": ["{number}"],
}
GROUP = {
    "name": "Support",
    "ringSec": 20,
    "noAnswerTarget": {"type": "menu", "id": "{menu}"},
    "memberIds": ["{employee}"],
}
NUMBER = {
    "label": "Office",
    "route": {"type": "group", "id": "{group}"},
    "assignedMemberIds": ["{employee}"],
}

ACCOUNT_CASES = [
    Case(Role.MEMBER, "DELETE /account"),
    Case(Role.OWNER, "PATCH /business", {"voicemailGreetingId": "{greeting}"}),
    Case(Role.MEMBER, "POST /auth/sign-out"),
    Case(Role.MEMBER, "GET /business"),
    Case(Role.OWNER, "PATCH /business/profile", {"name": "Harbor Heating"}),
    Case(Role.USER, "POST /businesses", {"ownerName": "Ivy", "name": "Ivy’s", "timeZone": "UTC"}),
    Case(Role.OWNER, "GET /checklist"),
    Case(Role.OWNER, "PUT /checklist", {"isDismissed": True}),
    Case(Role.INVITEE, "POST /invitations/{invitation}/accept"),
    Case(Role.INVITEE, "POST /invitations/{invitation}/decline"),
    Case(Role.MEMBER, "GET /members"),
    Case(Role.OWNER, "POST /members", MEMBER),
    Case(Role.OWNER, "PATCH /members/{invitation}", MEMBER),
    Case(Role.OWNER, "DELETE /members/{busy_employee}"),
    Case(Role.OWNER, "POST /members/{invitation}/invitation"),
    Case(Role.OWNER, "DELETE /members/{invitation}/invitation"),
    Case(Role.OWNER, "GET /members/{busy_employee}/removal"),
    Case(Role.OWNER, "GET /members/next-extension"),
    Case(Role.MEMBER, "GET /members/removed"),
    Case(Role.MEMBER, "GET /session"),
    Case(Role.MEMBER, "PUT /session/profile", {"displayName": "Ivy Novak"}),
    Case(Role.MEMBER, "PUT /session/push-token", {"pushToken": "ExponentPushToken[ivy]"}),
    Case(Role.MEMBER, "GET /session/schedule"),
    Case(Role.MEMBER, "PUT /session/schedule", SCHEDULE),
    Case(Role.MEMBER, "PUT /session/status", {"status": "offline"}),
]
NUMBER_CASES = [
    Case(Role.OWNER, "GET /billing/invoices"),
    Case(Role.OWNER, "GET /billing/offer"),
    Case(Role.OWNER, "POST /billing/receipts", {"receipt": create_receipt("number_slot_2")}),
    Case(Role.OWNER, "POST /billing/refresh"),
    Case(Role.OWNER, "GET /billing/subscriptions"),
    Case(Role.MEMBER, "GET /numbers"),
    Case(Role.OWNER, "POST /numbers", {"e164": E164}),
    Case(Role.OWNER, "PUT /numbers/{number}", NUMBER),
    Case(Role.OWNER, "DELETE /numbers/{number}"),
    Case(Role.OWNER, "GET /numbers/available?query=415"),
    Case(Role.OWNER, "GET /ports"),
    Case(Role.OWNER, "POST /ports", PORT_BODY),
    Case(Role.OWNER, "GET /ports/{port}"),
    Case(Role.OWNER, "PUT /ports/{rejected_port}", PORT_BODY),
    Case(Role.OWNER, "DELETE /ports/{rejected_port}"),
    Case(Role.OWNER, "POST /ports/{port}/payment"),
]
RECEPTIONIST_CASES = [
    Case(Role.OWNER, "GET /greetings"),
    Case(Role.OWNER, "POST /greetings", {"name": "Evening"}, files={"audio": create_wav(1)}),
    Case(Role.OWNER, "DELETE /greetings/{greeting}"),
    Case(Role.OWNER, "GET /menus"),
    Case(Role.OWNER, "POST /menus", MENU),
    Case(Role.OWNER, "PUT /menus/{menu}", MENU),
    Case(Role.OWNER, "DELETE /menus/{menu}"),
    Case(Role.OWNER, "GET /ring-groups"),
    Case(Role.OWNER, "POST /ring-groups", GROUP),
    Case(Role.OWNER, "PUT /ring-groups/{group}", GROUP),
    Case(Role.OWNER, "DELETE /ring-groups/{group}"),
]
CALL_CASES = [
    Case(Role.FILTERED, "GET /calls"),
    Case(Role.FILTERED, "GET /calls?query=Dana"),
    Case(Role.FILTERED, "GET /calls?numberId={number}", ignored_ids=("number",)),
    Case(
        Role.ASSIGNED,
        "POST /calls",
        {"id": "{new_live_call}", "numberId": "{number}", "to": CUSTOMER},
    ),
    Case(Role.FILTERED, "GET /calls/live"),
    Case(Role.MEMBER, "POST /calls/seen"),
    Case(Role.FILTERED, "GET /calls/snapshot"),
    Case(Role.MEMBER, "GET /calls/summary"),
    Case(Role.ASSIGNED, "GET /calls/{call}"),
    Case(Role.ASSIGNED, "POST /calls/{call}/voicemail/heard"),
    Case(Role.AUTHOR, "DELETE /calls/{call}/recordings/{recording}"),
    Case(Role.AUTHOR, "POST /calls/{ringing_call}/answer"),
    Case(Role.AUTHOR, "POST /calls/{ringing_call}/decline"),
    Case(Role.ON_CALL, "POST /calls/{live_call}/dtmf", {"digit": "1"}),
    Case(Role.ON_CALL, "POST /calls/{live_call}/hang-up"),
    Case(Role.ON_CALL, "PUT /calls/{live_call}/recording"),
    Case(Role.ON_CALL, "DELETE /calls/{live_call}/recording"),
    Case(
        Role.ON_CALL,
        "POST /calls/{live_call}/transfer",
        {"targetId": "{owner}", "isAnnounced": True},
    ),
    Case(Role.ON_CALL, "DELETE /calls/{live_call}/transfer"),
    Case(Role.ON_CALL, "POST /calls/{live_call}/transfer/complete"),
]
CONTACT_CASES = [
    Case(Role.MEMBER, "GET /blocked-numbers"),
    Case(Role.MEMBER, "POST /blocked-numbers", {"remotes": [CUSTOMER]}),
    Case(Role.MEMBER, "GET /blocked-numbers/status?remote=%2B12025550199"),
    Case(Role.MEMBER, "POST /blocked-numbers/unblock", REMOTES),
    Case(Role.MEMBER, "GET /contacts?query=Dana"),
    Case(Role.MEMBER, "POST /contacts", CONTACT),
    Case(Role.MEMBER, "POST /contacts/import", {"entries": [CONTACT]}),
    Case(Role.MEMBER, "GET /contacts/snapshot"),
    Case(Role.MEMBER, "GET /contacts/{contact}"),
    Case(Role.MEMBER, "PUT /contacts/{contact}", CONTACT),
    Case(Role.MEMBER, "DELETE /contacts/{contact}"),
    Case(Role.FILTERED, "GET /contacts/{contact}/history"),
    Case(Role.MEMBER, "GET /contacts/{contact}/memos"),
    Case(Role.ASSIGNED, "GET /calls/{call}/memos"),
    *(
        Case(role, "POST /memos", MEMO | {"id": "{new_memo}"} | ids, ignored_ids=("new_operation",))
        for role, ids in [
            (Role.MEMBER, {"contactId": "{contact}"}),
            (Role.ASSIGNED, {"callId": "{call}"}),
        ]
    ),
    Case(Role.AUTHOR, "PUT /memos/{memo}", MEMO, ignored_ids=("new_operation",)),
    Case(
        Role.AUTHOR,
        "DELETE /memos/{memo}?operationId={new_operation}",
        ignored_ids=("new_operation",),
    ),
]
MESSAGING_CASES = [
    Case(Role.MEMBER, "POST /attachments", files={"photo": create_jpeg()}),
    Case(Role.OWNER, "GET /auto-replies"),
    Case(Role.OWNER, "PUT /auto-replies/{number}", {"missedCall": AUTO_REPLY, "away": AUTO_REPLY}),
    Case(Role.FILTERED, "GET /conversations"),
    Case(Role.FILTERED, "GET /conversations?numberId={number}", ignored_ids=("number",)),
    Case(Role.ASSIGNED, "POST /conversations", {"numberId": "{number}", "to": CUSTOMER}),
    Case(Role.FILTERED, "GET /conversations/search?query=Dana"),
    Case(Role.FILTERED, "GET /conversations/search?query=leaking"),
    Case(
        Role.FILTERED,
        "GET /conversations/search?query=leaking&numberId={number}",
        ignored_ids=("number",),
    ),
    Case(Role.MEMBER, "GET /conversations/summary"),
    Case(Role.ASSIGNED, f"GET {CONVERSATION}"),
    Case(Role.ASSIGNED, f"PUT {CONVERSATION}/assignee", {"assigneeId": "{busy_employee}"}),
    Case(Role.ASSIGNED, f"POST {CONVERSATION}/done", {"activityCount": 1}),
    Case(
        Role.ASSIGNED,
        f"POST {CONVERSATION}/messages",
        {"id": "{new_message}", "body": "Here it is", "attachmentIds": ["{attachment}"]},
    ),
    Case(Role.ASSIGNED, f"DELETE {CONVERSATION}/messages/{{message}}"),
    Case(Role.ASSIGNED, f"POST {CONVERSATION}/messages/{{message}}/retry"),
    Case(
        Role.ASSIGNED,
        f"POST {CONVERSATION}/notes",
        {"id": "{new_note}", "body": "Yours?", "mentionedIds": ["{busy_employee}", "{unassigned}"]},
        ignored_ids=("busy_employee", "unassigned"),
    ),
    Case(Role.AUTHOR, f"DELETE {CONVERSATION}/notes/{{note}}"),
    Case(Role.ASSIGNED, f"POST {CONVERSATION}/opt-out"),
    Case(Role.ASSIGNED, f"POST {CONVERSATION}/read", {"inboundCount": 1}),
    Case(Role.ASSIGNED, f"POST {CONVERSATION}/reopen"),
    Case(Role.ASSIGNED, f"GET {CONVERSATION}/timeline?around={{message}}"),
    Case(Role.ASSIGNED, f"POST {CONVERSATION}/typing"),
    Case(Role.ASSIGNED, f"POST {CONVERSATION}/unread"),
    Case(Role.ASSIGNED, f"GET {SCHEDULED}"),
    Case(Role.ASSIGNED, f"POST {SCHEDULED}", {"id": "{new_scheduled_text}", **SCHEDULED_TEXT}),
    Case(Role.ASSIGNED, f"PUT {SCHEDULED}/{{scheduled_text}}", SCHEDULED_TEXT),
    Case(Role.ASSIGNED, f"DELETE {SCHEDULED}/{{scheduled_text}}"),
    Case(Role.ASSIGNED, f"POST {SCHEDULED}/{{scheduled_text}}/send"),
    Case(Role.MEMBER, "GET /saved-replies"),
    Case(Role.MEMBER, "POST /saved-replies", SAVED_REPLY),
    Case(Role.MEMBER, "PUT /saved-replies/{saved_reply}", SAVED_REPLY),
    Case(Role.MEMBER, "DELETE /saved-replies/{saved_reply}"),
]
CASES = [
    *ACCOUNT_CASES,
    *NUMBER_CASES,
    *RECEPTIONIST_CASES,
    *CALL_CASES,
    *CONTACT_CASES,
    *MESSAGING_CASES,
]
