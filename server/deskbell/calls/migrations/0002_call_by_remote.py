from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("calls", "0001_initial")]

    operations = [
        migrations.AddIndex(
            model_name="call",
            index=models.Index(fields=["business", "remote", "-created_at"], name="call_by_remote"),
        ),
    ]
