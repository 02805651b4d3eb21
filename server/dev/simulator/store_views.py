from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from deskbell.billing.models import Subscription
from deskbell.billing.tasks import handle_store_notification
from deskbell.core.phone_numbers import format_remote_party
from deskbell.core.validation import validate_input
from dev.models import FakeStoreSubscription
from dev.simulator.views import SimulatorView
from dev.store.actions import StoreAction, apply_action, list_actions

MAX_LISTED_COUNT = 50


class ActionSerializer(serializers.Serializer[Any]):
    action = serializers.ChoiceField(list(StoreAction))


def _describe_subscription(subscription: Subscription) -> dict[str, object]:
    store_subscription = FakeStoreSubscription.objects.get(pk=subscription.original_transaction_id)
    number = getattr(subscription, "number", None)
    return {
        "id": subscription.id,
        "business_name": subscription.business.name,
        "slot": subscription.slot,
        "formatted_number": format_remote_party(number.e164) if number else None,
        "state": subscription.state,
        "period_ends_at": subscription.period_ends_at,
        "actions": list_actions(store_subscription),
    }


class SubscriptionListView(SimulatorView):
    def get(self, request: Request) -> Response:
        subscriptions = (
            Subscription.objects.filter(
                original_transaction_id__in=FakeStoreSubscription.objects.values("pk")
            )
            .select_related("business", "number")
            .order_by("-business__created_at", "slot", "created_at")
        )
        return Response([_describe_subscription(row) for row in subscriptions[:MAX_LISTED_COUNT]])


class SubscriptionActionView(SimulatorView):
    def post(self, request: Request, subscription_id: UUID) -> Response:
        fields = validate_input(ActionSerializer, request, request.data)
        subscription = get_object_or_404(Subscription, pk=subscription_id)
        apply_action(subscription.original_transaction_id, fields["action"])
        handle_store_notification(original_transaction_id=subscription.original_transaction_id)
        return Response(status=HTTPStatus.NO_CONTENT)
