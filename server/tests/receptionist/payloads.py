VOICEMAIL = {"type": "voicemail", "id": None}


def build_target(target_type, row):
    return {"type": target_type, "id": str(row.id)}


def build_options(*keys):
    return [{"key": key, "target": VOICEMAIL} for key in keys]


def build_menu_body(**overrides):
    return {
        "name": "Main menu",
        "greetingId": None,
        "options": [],
        "timeoutSec": 5,
        "timeoutAction": VOICEMAIL,
        "allowExtensionDial": True,
        **overrides,
    }


def build_group_body(*members, **overrides):
    return {
        "name": "Sales",
        "memberIds": [str(member.id) for member in members],
        "ringSec": 20,
        "noAnswerTarget": VOICEMAIL,
        **overrides,
    }
