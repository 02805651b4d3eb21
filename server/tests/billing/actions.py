from datetime import timedelta

from deskbell.billing.models import Subscription
from deskbell.billing.tasks import sweep_subscriptions
from deskbell.phone_numbers.models import PhoneNumber
from dev.store.actions import StoreAction, apply_action
from tests.phone_numbers.actions import E164, buy_number, pay_for_slot


class SubscribedNumber:
    """A number bought through the API, with controls for its subscription in the fake store."""

    def __init__(self, worker, client, e164=E164):
        self.worker = worker
        self.client = client
        pay_for_slot(client)
        self.number_id = buy_number(client, e164).json()["id"]
        self.subscription_id = self.get_number().subscription_id
        worker.run_jobs()

    def get_number(self):
        return PhoneNumber.objects.get(pk=self.number_id)

    def get_subscription(self):
        return Subscription.objects.get(pk=self.subscription_id)

    def get_states(self):
        return self.get_subscription().state, self.get_number().state

    def list_payment_states(self):
        return sorted(self.get_subscription().payments.values_list("state", flat=True))

    def change_store(self, *actions):
        """Change the store without notifying Deskbell."""
        for action in actions:
            apply_action(self.get_subscription().original_transaction_id, StoreAction(action))

    def simulate_actions(self, *actions):
        for action in actions:
            simulate_action(self.worker, self.client, self.subscription_id, action)


def simulate_action(worker, client, subscription_id, action):
    response = client.post(f"/dev/subscriptions/{subscription_id}/actions", {"action": action})
    assert response.status_code == 204
    worker.run_jobs()


def run_sweep(worker, **elapsed_time):
    """Run the scheduled job once, after `elapsed_time` (timedelta arguments) without a run."""
    worker.advance_clock(timedelta(**elapsed_time).total_seconds())
    sweep_subscriptions()
    worker.run_jobs()
