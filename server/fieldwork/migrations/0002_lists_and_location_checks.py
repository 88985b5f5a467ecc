import django.contrib.postgres.fields
import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
        ("assets", "0001_initial"),
        ("fieldwork", "0001_initial"),
        ("photos", "0001_initial"),
        ("projects", "0002_tender_contract"),
        ("reports", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="task",
            name="task_by_assignee",
        ),
        migrations.AddField(
            model_name="surveyfield",
            name="max_value",
            field=models.FloatField(blank=True, null=True, verbose_name="largest number"),
        ),
        migrations.AddField(
            model_name="surveyfield",
            name="min_value",
            field=models.FloatField(blank=True, null=True, verbose_name="smallest number"),
        ),
        migrations.AddField(
            model_name="surveyresponse",
            name="accuracy_m",
            field=models.FloatField(null=True),
        ),
        migrations.AddField(
            model_name="surveyresponse",
            name="distance_m",
            field=models.FloatField(null=True),
        ),
        migrations.AddField(
            model_name="surveyresponse",
            name="lat",
            field=models.FloatField(null=True),
        ),
        migrations.AddField(
            model_name="surveyresponse",
            name="lng",
            field=models.FloatField(null=True),
        ),
        migrations.AddField(
            model_name="surveyresponse",
            name="photo",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="photos.photo",
            ),
        ),
        migrations.AddField(
            model_name="surveyresponse",
            name="photo_stamps",
            field=models.JSONField(default=dict),
        ),
        migrations.AddField(
            model_name="surveyresponse",
            name="radius_m",
            field=models.PositiveIntegerField(null=True),
        ),
        migrations.AddField(
            model_name="surveyresponse",
            name="target_lat",
            field=models.FloatField(null=True),
        ),
        migrations.AddField(
            model_name="surveyresponse",
            name="target_lng",
            field=models.FloatField(null=True),
        ),
        migrations.AddField(
            model_name="task",
            name="closed_at",
            field=models.DateTimeField(help_text="Set while approved or cancelled.", null=True),
        ),
        migrations.AddField(
            model_name="task",
            name="previous_assignee_ids",
            field=django.contrib.postgres.fields.ArrayField(
                base_field=models.CharField(max_length=64), default=list, size=None
            ),
        ),
        migrations.AddField(
            model_name="task",
            name="return_comment",
            field=models.TextField(blank=True, help_text="Set while the status is returned."),
        ),
        migrations.AddField(
            model_name="task",
            name="status_rank",
            field=models.GeneratedField(
                db_persist=True,
                expression=models.Case(
                    models.When(status="returned", then=0),
                    models.When(status="open", then=1),
                    models.When(status="submitted", then=2),
                    models.When(status="approved", then=3),
                    models.When(status="cancelled", then=4),
                ),
                output_field=models.IntegerField(),
            ),
        ),
        migrations.AddIndex(
            model_name="fieldupdate",
            index=models.Index(fields=["agency", "effective_at"], name="update_list"),
        ),
        migrations.AddIndex(
            model_name="fieldupdate",
            index=models.Index(
                fields=["agency", "review_status", "effective_at"], name="update_list_by_status"
            ),
        ),
        migrations.AddIndex(
            model_name="fieldupdate",
            index=models.Index(fields=["project", "effective_at"], name="update_list_by_project"),
        ),
        migrations.AddIndex(
            model_name="fieldupdate",
            index=models.Index(fields=["asset", "effective_at"], name="update_list_by_asset"),
        ),
        migrations.AddIndex(
            model_name="surveyresponse",
            index=models.Index(fields=["agency", "effective_at"], name="response_list"),
        ),
        migrations.AddIndex(
            model_name="task",
            index=models.Index(
                fields=["assignee", "status_rank", "-closed_at", "due_date", "id"],
                name="task_list_by_assignee",
            ),
        ),
        migrations.AddIndex(
            model_name="task",
            index=models.Index(
                fields=["agency", "status_rank", "-closed_at", "due_date", "id"],
                name="task_list_by_agency",
            ),
        ),
    ]
