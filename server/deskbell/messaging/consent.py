"""Reads a customer's text for a consent keyword, and answers whether they may be texted."""

import re
from enum import StrEnum

from django.db.models import QuerySet

from deskbell.core.search import normalize_search_text
from deskbell.messaging.models import ConsentRecord, Conversation


class ConsentIntent(StrEnum):
    OPT_OUT = "opt_out"
    POSSIBLE_OPT_OUT = "possible_opt_out"
    OPT_IN = "opt_in"
    HELP = "help"
    NONE = "none"


# These match a whole message that has been reduced to its letters and digits.
COURTESY = r"(?:please|thanks|thankyou)*"
KEYWORD_PATTERNS = {
    ConsentIntent.OPT_OUT: re.compile(
        rf"stopall|cancel|end|quit|revoke|{COURTESY}(?:stop|unsubscribe|optout){COURTESY}"
    ),
    ConsentIntent.OPT_IN: re.compile(r"start|unstop"),
    ConsentIntent.HELP: re.compile(r"help|info"),
}
# This matches anywhere in a message whose words are separated by single spaces.
REQUEST_PATTERN = re.compile(
    r"\b(?:"
    r"(?:stop|quit) (?:texting|messaging|contacting|sending|(?:all )?(?:the |these |your )?"
    r"(?:texts|messages))"
    r"|(?:dont|do not|never) (?:ever )?(?:text|message|contact) (?:me|us|this number)"
    r"|(?:remove|take) (?:me|us|my number|this number) (?:from|off)"
    r"|(?:no|(?:dont|do not) (?:want|send(?: me)?) any) more (?:texts|messages)"
    r"|unsubscribe|opt (?:me )?out|leave me alone|lose my number"
    r")\b|^stop(?: stop| it| now)+$"
)


def classify_consent(body: str) -> ConsentIntent:
    words = re.findall(r"[^\W_]+", normalize_search_text(body).replace("'", ""))
    for intent, pattern in KEYWORD_PATTERNS.items():
        if pattern.fullmatch("".join(words)):
            return intent
    if REQUEST_PATTERN.search(" ".join(words)):
        return ConsentIntent.POSSIBLE_OPT_OUT
    return ConsentIntent.NONE


def list_consent_records(conversation: Conversation) -> QuerySet[ConsentRecord]:
    """Return the remote party's records on all of the business's numbers, oldest first."""
    return ConsentRecord.objects.filter(
        conversation__business_id=conversation.business_id, conversation__remote=conversation.remote
    ).order_by("created_at", "is_opted_out", "id")


def is_opted_out(conversation: Conversation) -> bool:
    return bool(list_consent_records(conversation).values_list("is_opted_out", flat=True).last())
