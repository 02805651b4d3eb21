from django.apps.registry import Apps
from django.db import migrations
from django.db.models import OuterRef, Subquery


def link_subscriptions_to_store(apps: Apps, _schema_editor: object) -> None:
    """Each existing subscription has one payment, whose `provider_ref` is its first transaction."""
    payments = apps.get_model("billing", "Payment").objects
    first_payments = payments.filter(subscription=OuterRef("pk")).order_by("created_at")
    apps.get_model("billing", "Subscription").objects.filter(payments__isnull=False).update(
        original_transaction_id=Subquery(first_payments.values("provider_ref")[:1])
    )


class Migration(migrations.Migration):
    dependencies = [("billing", "0003_subscription_lifecycle")]

    operations = [migrations.RunPython(link_subscriptions_to_store, migrations.RunPython.noop)]
