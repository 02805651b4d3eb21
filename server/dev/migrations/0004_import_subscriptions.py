from datetime import timedelta

from django.apps.registry import Apps
from django.db import migrations
from django.db.models import F


def import_subscriptions(apps: Apps, _schema_editor: object) -> None:
    """Add the subscriptions that the fake store sold before it kept any state."""
    payments = apps.get_model("billing", "Payment").objects.exclude(subscription=None)
    store_subscriptions = apps.get_model("dev", "FakeStoreSubscription").objects
    for payment in payments.filter(provider_ref=F("subscription__original_transaction_id")):
        store_subscription, is_new = store_subscriptions.get_or_create(
            pk=payment.provider_ref,
            defaults={"period_ends_at": payment.created_at + timedelta(days=30)},
        )
        if is_new:
            store_subscription.charges.create(
                transaction_id=payment.provider_ref, state="paid", charged_at=payment.created_at
            )


class Migration(migrations.Migration):
    dependencies = [
        ("billing", "0004_link_subscriptions_to_store"),
        ("dev", "0003_fake_store"),
    ]

    operations = [migrations.RunPython(import_subscriptions, migrations.RunPython.noop)]
