from dataclasses import dataclass
from types import ModuleType

import pytest

from deskbell.telephony import ingestion
from deskbell.telephony.provider import TelephonyProvider
from dev.carrier import outside, ports, texts
from dev.carrier.provider import FakeTelephonyProvider


@dataclass
class Implementation:
    provider: TelephonyProvider
    # Controls and observes the far end, with the functions of `dev.carrier.outside`.
    far_end: ModuleType
    # The same for texts, with the functions of `dev.carrier.texts`.
    text_far_end: ModuleType
    # The same for ports, with the functions of `dev.carrier.ports`.
    port_far_end: ModuleType


@pytest.fixture(
    params=[Implementation(FakeTelephonyProvider(), outside, texts, ports)], ids=["fake"]
)
def implementation(request, worker, monkeypatch):
    """Each provider that must pass the contract. Its events are stored, but not routed."""
    monkeypatch.setattr(ingestion, "enqueue_event", lambda _stored_event: None)
    return request.param


@pytest.fixture
def provider(implementation):
    return implementation.provider


@pytest.fixture
def far_end(implementation):
    return implementation.far_end


@pytest.fixture
def text_far_end(implementation):
    return implementation.text_far_end
