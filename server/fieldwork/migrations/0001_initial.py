import django.contrib.postgres.fields
import django.db.models.deletion
import django.db.models.functions.comparison
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import core.ids


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("assets", "0001_initial"),
        ("photos", "0001_initial"),
        ("projects", "0001_initial"),
        ("reports", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="SurveyTemplate",
            fields=[
                (
                    "id",
                    models.CharField(
                        default=core.ids.generate_id,
                        editable=False,
                        max_length=64,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("is_archived", models.BooleanField(default=False, verbose_name="archived")),
                (
                    "series_id",
                    models.CharField(
                        default=core.ids.generate_id,
                        editable=False,
                        help_text="Shared by all versions of one form.",
                        max_length=64,
                    ),
                ),
                ("version", models.PositiveIntegerField(default=1, editable=False)),
                ("title", models.CharField(max_length=200)),
                (
                    "title_bn",
                    models.CharField(blank=True, max_length=200, verbose_name="title in Bangla"),
                ),
                (
                    "agency",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.agency",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="SurveyField",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("position", models.PositiveSmallIntegerField()),
                ("key", models.SlugField(db_index=False)),
                ("label", models.CharField(max_length=200)),
                (
                    "label_bn",
                    models.CharField(blank=True, max_length=200, verbose_name="label in Bangla"),
                ),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("text", "Text"),
                            ("number", "Number"),
                            ("choice", "Choice"),
                            ("photo", "Photo"),
                            ("gps", "GPS"),
                            ("date", "Date"),
                        ],
                        max_length=10,
                    ),
                ),
                ("required", models.BooleanField(default=False)),
                (
                    "options",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=100),
                        blank=True,
                        default=list,
                        size=None,
                    ),
                ),
                (
                    "options_bn",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=100),
                        blank=True,
                        default=list,
                        size=None,
                    ),
                ),
                (
                    "min_value",
                    models.FloatField(blank=True, null=True, verbose_name="smallest number"),
                ),
                (
                    "max_value",
                    models.FloatField(blank=True, null=True, verbose_name="largest number"),
                ),
                (
                    "template",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="survey_fields",
                        to="fieldwork.surveytemplate",
                    ),
                ),
            ],
            options={
                "ordering": ["position"],
            },
        ),
        migrations.CreateModel(
            name="Task",
            fields=[
                (
                    "id",
                    models.CharField(
                        default=core.ids.generate_id,
                        editable=False,
                        max_length=64,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("request_digest", models.CharField(blank=True, editable=False, max_length=64)),
                ("title", models.CharField(max_length=200)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("open", "Open"),
                            ("submitted", "Submitted"),
                            ("returned", "Returned"),
                            ("approved", "Approved"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="open",
                        max_length=20,
                    ),
                ),
                (
                    "status_rank",
                    models.GeneratedField(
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
                ("due_date", models.DateField()),
                (
                    "closed_at",
                    models.DateTimeField(help_text="Set while approved or cancelled.", null=True),
                ),
                (
                    "return_comment",
                    models.TextField(blank=True, help_text="Set while the status is returned."),
                ),
                (
                    "previous_assignee_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=64), default=list, size=None
                    ),
                ),
                (
                    "agency",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.agency",
                    ),
                ),
                (
                    "asset",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="tasks",
                        to="assets.asset",
                    ),
                ),
                (
                    "assignee",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "created_by",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "package",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="tasks",
                        to="projects.package",
                    ),
                ),
                (
                    "project",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="tasks",
                        to="projects.project",
                    ),
                ),
                (
                    "report",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="tasks",
                        to="reports.publicreport",
                    ),
                ),
                (
                    "site",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="tasks",
                        to="projects.site",
                    ),
                ),
                (
                    "survey_template",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="fieldwork.surveytemplate",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="SurveyResponse",
            fields=[
                (
                    "id",
                    models.CharField(
                        default=core.ids.generate_id,
                        editable=False,
                        max_length=64,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("request_digest", models.CharField(blank=True, editable=False, max_length=64)),
                ("captured_at", models.DateTimeField()),
                ("synced_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "effective_at",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.db.models.functions.comparison.Least(
                            models.F("captured_at"), models.F("synced_at")
                        ),
                        output_field=models.DateTimeField(),
                    ),
                ),
                (
                    "flags",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("off_site", "Off-site"),
                                ("low_accuracy", "Weak GPS"),
                                ("mock_location", "Simulated location"),
                                ("clock_skew", "Wrong clock"),
                                ("duplicate_photo", "Photo used before"),
                                ("progress_decreased", "Progress went down"),
                                ("task_changed", "Task changed"),
                            ],
                            max_length=20,
                        ),
                        default=list,
                        size=None,
                    ),
                ),
                (
                    "review_status",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("returned", "Returned"),
                            ("approved", "Approved"),
                        ],
                        default="pending",
                        max_length=20,
                    ),
                ),
                ("review_comment", models.TextField(blank=True)),
                ("reviewed_at", models.DateTimeField(null=True)),
                ("answers", models.JSONField()),
                ("photo_stamps", models.JSONField(default=dict)),
                ("lat", models.FloatField(null=True)),
                ("lng", models.FloatField(null=True)),
                ("accuracy_m", models.FloatField(null=True)),
                ("target_lat", models.FloatField(null=True)),
                ("target_lng", models.FloatField(null=True)),
                ("distance_m", models.FloatField(null=True)),
                ("radius_m", models.PositiveIntegerField(null=True)),
                (
                    "agency",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.agency",
                    ),
                ),
                (
                    "asset",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="%(class)ss",
                        to="assets.asset",
                    ),
                ),
                (
                    "photo",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="photos.photo",
                    ),
                ),
                (
                    "project",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="%(class)ss",
                        to="projects.project",
                    ),
                ),
                (
                    "reviewed_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "site",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="%(class)ss",
                        to="projects.site",
                    ),
                ),
                (
                    "submitter",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "supersedes",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="fieldwork.surveyresponse",
                    ),
                ),
                (
                    "template",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="responses",
                        to="fieldwork.surveytemplate",
                    ),
                ),
                (
                    "task",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="%(class)ss",
                        to="fieldwork.task",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="FieldUpdate",
            fields=[
                (
                    "id",
                    models.CharField(
                        default=core.ids.generate_id,
                        editable=False,
                        max_length=64,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("request_digest", models.CharField(blank=True, editable=False, max_length=64)),
                ("captured_at", models.DateTimeField()),
                ("synced_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "effective_at",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.db.models.functions.comparison.Least(
                            models.F("captured_at"), models.F("synced_at")
                        ),
                        output_field=models.DateTimeField(),
                    ),
                ),
                (
                    "flags",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("off_site", "Off-site"),
                                ("low_accuracy", "Weak GPS"),
                                ("mock_location", "Simulated location"),
                                ("clock_skew", "Wrong clock"),
                                ("duplicate_photo", "Photo used before"),
                                ("progress_decreased", "Progress went down"),
                                ("task_changed", "Task changed"),
                            ],
                            max_length=20,
                        ),
                        default=list,
                        size=None,
                    ),
                ),
                (
                    "review_status",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("returned", "Returned"),
                            ("approved", "Approved"),
                        ],
                        default="pending",
                        max_length=20,
                    ),
                ),
                ("review_comment", models.TextField(blank=True)),
                ("reviewed_at", models.DateTimeField(null=True)),
                ("photo_lat", models.FloatField()),
                ("photo_lng", models.FloatField()),
                ("accuracy_m", models.FloatField(null=True)),
                ("progress_pct", models.PositiveSmallIntegerField()),
                ("note", models.TextField(blank=True)),
                (
                    "condition",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("good", "Good"),
                            ("fair", "Fair"),
                            ("poor", "Poor"),
                            ("broken", "Broken"),
                        ],
                        max_length=10,
                    ),
                ),
                ("target_lat", models.FloatField()),
                ("target_lng", models.FloatField()),
                ("distance_m", models.FloatField()),
                ("radius_m", models.PositiveIntegerField()),
                (
                    "agency",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.agency",
                    ),
                ),
                (
                    "asset",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="%(class)ss",
                        to="assets.asset",
                    ),
                ),
                (
                    "component",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="assets.component",
                    ),
                ),
                (
                    "package",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="fieldupdates",
                        to="projects.package",
                    ),
                ),
                (
                    "photo",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="photos.photo",
                    ),
                ),
                (
                    "project",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="%(class)ss",
                        to="projects.project",
                    ),
                ),
                (
                    "reviewed_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "site",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="%(class)ss",
                        to="projects.site",
                    ),
                ),
                (
                    "submitter",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "supersedes",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="fieldwork.fieldupdate",
                    ),
                ),
                (
                    "task",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="%(class)ss",
                        to="fieldwork.task",
                    ),
                ),
            ],
        ),
        migrations.AddConstraint(
            model_name="surveytemplate",
            constraint=models.UniqueConstraint(
                fields=("series_id", "version"), name="version_is_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="surveyfield",
            constraint=models.UniqueConstraint(
                fields=("template", "key"), name="survey_key_is_unique"
            ),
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
        migrations.AddIndex(
            model_name="task",
            index=models.Index(fields=["agency", "status", "due_date"], name="task_by_agency"),
        ),
        migrations.AddIndex(
            model_name="surveyresponse",
            index=models.Index(
                fields=["agency", "review_status", "synced_at"], name="response_queue"
            ),
        ),
        migrations.AddIndex(
            model_name="surveyresponse",
            index=models.Index(
                fields=["project", "review_status", "synced_at"], name="response_queue_by_project"
            ),
        ),
        migrations.AddIndex(
            model_name="surveyresponse",
            index=models.Index(
                condition=models.Q(("flags", []), _negated=True),
                fields=["agency", "review_status", "synced_at"],
                name="response_queue_flagged",
            ),
        ),
        migrations.AddIndex(
            model_name="surveyresponse",
            index=models.Index(fields=["agency", "effective_at"], name="response_list"),
        ),
        migrations.AddIndex(
            model_name="surveyresponse",
            index=models.Index(fields=["project", "effective_at"], name="response_list_by_project"),
        ),
        migrations.AddIndex(
            model_name="fieldupdate",
            index=models.Index(
                fields=["agency", "review_status", "synced_at"], name="update_queue"
            ),
        ),
        migrations.AddIndex(
            model_name="fieldupdate",
            index=models.Index(
                fields=["project", "review_status", "synced_at"], name="update_queue_by_project"
            ),
        ),
        migrations.AddIndex(
            model_name="fieldupdate",
            index=models.Index(
                condition=models.Q(("flags", []), _negated=True),
                fields=["agency", "review_status", "synced_at"],
                name="update_queue_flagged",
            ),
        ),
        migrations.AddIndex(
            model_name="fieldupdate",
            index=models.Index(
                fields=["package", "review_status", "effective_at"], name="update_by_package"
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
            model_name="fieldupdate",
            index=models.Index(fields=["package", "effective_at"], name="update_list_by_package"),
        ),
        migrations.AddIndex(
            model_name="fieldupdate",
            index=models.Index(fields=["site", "effective_at"], name="update_list_by_site"),
        ),
        migrations.AddConstraint(
            model_name="fieldupdate",
            constraint=models.CheckConstraint(
                condition=models.Q(("progress_pct__lte", 100)), name="update_progress_is_percentage"
            ),
        ),
    ]
