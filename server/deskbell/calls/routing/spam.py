from deskbell.calls.models import Call, CallStep
from deskbell.calls.routing.ending import end_call
from deskbell.calls.routing.locked_call import LockedCall
from deskbell.realtime.publishing import Resource, publish_resource_change
from deskbell.spam.blocking import Block


def reject_blocked_call(locked: LockedCall, block: Block) -> None:
    call = locked.call
    end_call(locked)
    call.state = Call.State.BLOCKED
    call.block_reason, call.report_count = block.reason, block.report_count
    locked.add_step(CallStep.Kind.BLOCKED)
    # The business's `blocked_call_count` has changed.
    publish_resource_change(call.business_id, Resource.BUSINESS)
