from django.apps.registry import Apps
from django.db import migrations
from django.db.models import Exists, OuterRef


def complete_checklists(apps: Apps, _schema_editor: object) -> None:
    """Complete the checklist of each business that has ever done all four steps."""
    business_id = OuterRef("pk")
    employees = apps.get_model("businesses", "Member").objects.filter(
        business=business_id, role="employee"
    )
    menus = apps.get_model("receptionist", "Menu").objects.filter(business=business_id)
    # A sent text implies a number.
    texts = apps.get_model("messaging", "Message").objects.filter(
        number__business=business_id, origin="member", state__in=["sent", "delivered"]
    )
    apps.get_model("businesses", "Business").objects.filter(
        Exists(employees), Exists(menus), Exists(texts)
    ).update(checklist_state="completed")


class Migration(migrations.Migration):
    dependencies = [
        ("businesses", "0004_checklist_state"),
        ("messaging", "0001_initial"),
        ("receptionist", "0001_initial"),
    ]

    operations = [migrations.RunPython(complete_checklists, migrations.RunPython.noop)]
