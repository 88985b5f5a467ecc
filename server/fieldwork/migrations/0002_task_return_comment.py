from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("fieldwork", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="task",
            name="return_comment",
            field=models.TextField(blank=True, help_text="Set while the status is returned."),
        ),
    ]
