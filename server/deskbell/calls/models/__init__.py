from deskbell.calls.models.audio import Recording, Voicemail
from deskbell.calls.models.log import Call, CallStep
from deskbell.calls.models.routing import Leg, QueuedCommand, RoutingState

__all__ = ["Call", "CallStep", "Leg", "QueuedCommand", "Recording", "RoutingState", "Voicemail"]
