import django.contrib.gis.db.models.fields
import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.core.validators
import django.db.models.deletion
import django.db.models.expressions
import django.db.models.functions.math
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import core.ids
import reports.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("assets", "0001_initial"),
        ("photos", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="PublicReport",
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
                (
                    "lat",
                    models.FloatField(
                        validators=[
                            django.core.validators.MinValueValidator(-85.0),
                            django.core.validators.MaxValueValidator(85.0),
                        ],
                        verbose_name="latitude",
                    ),
                ),
                (
                    "lng",
                    models.FloatField(
                        validators=[
                            django.core.validators.MinValueValidator(-180.0),
                            django.core.validators.MaxValueValidator(180.0),
                        ],
                        verbose_name="longitude",
                    ),
                ),
                (
                    "point",
                    models.GeneratedField(
                        db_persist=True,
                        expression=models.Func(
                            models.Func(
                                django.db.models.expressions.CombinedExpression(
                                    models.Value(6378137.0),
                                    "*",
                                    django.db.models.functions.math.Radians(models.F("lng")),
                                ),
                                django.db.models.expressions.CombinedExpression(
                                    models.Value(6378137.0),
                                    "*",
                                    django.db.models.functions.math.Ln(
                                        django.db.models.functions.math.Tan(
                                            django.db.models.expressions.CombinedExpression(
                                                models.Value(0.7853981633974483),
                                                "+",
                                                django.db.models.expressions.CombinedExpression(
                                                    django.db.models.functions.math.Radians(
                                                        models.F("lat")
                                                    ),
                                                    "/",
                                                    models.Value(2.0),
                                                ),
                                            )
                                        )
                                    ),
                                ),
                                function="ST_MakePoint",
                                output_field=django.contrib.gis.db.models.fields.PointField(
                                    srid=3857
                                ),
                            ),
                            models.Value(3857),
                            function="ST_SetSRID",
                            output_field=django.contrib.gis.db.models.fields.PointField(srid=3857),
                        ),
                        output_field=django.contrib.gis.db.models.fields.PointField(srid=3857),
                    ),
                ),
                (
                    "category",
                    models.CharField(
                        choices=[
                            ("pothole", "Pothole"),
                            ("broken_road", "Broken road"),
                            ("blocked_drain", "Blocked drain"),
                            ("waterlogging", "Waterlogging"),
                            ("water_supply", "Water supply"),
                            ("footpath", "Footpath"),
                            ("streetlight", "Streetlight"),
                            ("sanitation", "Sanitation"),
                            ("other", "Other"),
                        ],
                        max_length=20,
                    ),
                ),
                ("description", models.TextField()),
                (
                    "photo_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=64), size=None
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("submitted", "Submitted"),
                            ("acknowledged", "Acknowledged"),
                            ("assigned", "Assigned"),
                            ("in_progress", "In progress"),
                            ("fixed", "Fixed"),
                            ("rejected", "Rejected"),
                            ("duplicate", "Duplicate"),
                        ],
                        default="submitted",
                        max_length=20,
                    ),
                ),
                ("device_hash", models.CharField(blank=True, max_length=64)),
                ("follower_count", models.PositiveIntegerField(default=0)),
                (
                    "flag_count",
                    models.PositiveIntegerField(
                        db_default=0, default=0, help_text="Unresolved flags"
                    ),
                ),
                ("is_hidden", models.BooleanField(default=False)),
                ("updated_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("closed_at", models.DateTimeField(blank=True, null=True)),
                (
                    "created_epoch",
                    models.GeneratedField(
                        db_persist=True,
                        expression=reports.models.EpochSeconds(models.F("created_at")),
                        output_field=models.FloatField(),
                    ),
                ),
                (
                    "agency",
                    models.ForeignKey(
                        blank=True,
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.agency",
                    ),
                ),
                (
                    "asset",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="reports",
                        to="assets.asset",
                    ),
                ),
                (
                    "completion_photo",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="photos.photo",
                    ),
                ),
                (
                    "component",
                    models.ForeignKey(
                        blank=True,
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="assets.component",
                    ),
                ),
                (
                    "duplicate_of",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="duplicates",
                        to="reports.publicreport",
                    ),
                ),
                (
                    "previous_report",
                    models.ForeignKey(
                        blank=True,
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="reports.publicreport",
                    ),
                ),
                (
                    "reporter",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Follow",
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
                ("owner_key", models.CharField(max_length=80)),
                ("push_token", models.CharField(blank=True, max_length=200)),
                (
                    "report",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="follows",
                        to="reports.publicreport",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="ReportFlag",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "sender_hash",
                    models.CharField(help_text="Differs from report to report", max_length=64),
                ),
                (
                    "reason",
                    models.CharField(
                        choices=[
                            ("offensive", "Offensive"),
                            ("private_information", "Private Information"),
                            ("spam", "Spam"),
                            ("other", "Other"),
                        ],
                        max_length=20,
                    ),
                ),
                ("is_resolved", models.BooleanField(default=False)),
                (
                    "report",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="flags",
                        to="reports.publicreport",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="TimelineEvent",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("submitted", "Submitted"),
                            ("acknowledged", "Acknowledged"),
                            ("assigned", "Assigned"),
                            ("in_progress", "In progress"),
                            ("fixed", "Fixed"),
                            ("rejected", "Rejected"),
                            ("duplicate", "Duplicate"),
                        ],
                        max_length=20,
                    ),
                ),
                ("note", models.TextField(blank=True)),
                ("at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "agency",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.agency",
                    ),
                ),
                (
                    "report",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="timeline_events",
                        to="reports.publicreport",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                fields=["point", "created_epoch"], name="report_nearby"
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "pothole")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_pothole",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "broken_road")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_broken_road",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "blocked_drain")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_blocked_drain",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "waterlogging")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_waterlogging",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "water_supply")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_water_supply",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "footpath")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_footpath",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "streetlight")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_streetlight",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "sanitation")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_sanitation",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("category", "other")),
                fields=["point", "created_epoch", "status"],
                name="report_nearby_other",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("status", "fixed")),
                fields=["point", "created_epoch", "category"],
                name="report_nearby_fixed",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("status", "rejected")),
                fields=["point", "created_epoch", "category"],
                name="report_nearby_rejected",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(("status", "duplicate")),
                fields=["point", "created_epoch", "category"],
                name="report_nearby_duplicate",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=django.contrib.postgres.indexes.GistIndex(
                condition=models.Q(
                    ("status__in", ("submitted", "acknowledged", "assigned", "in_progress"))
                ),
                fields=["point", "created_epoch", "category", "status"],
                name="report_nearby_open",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=models.Index(
                fields=["agency", "status", "category", "created_at"], name="report_by_category"
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=models.Index(fields=["created_at"], name="report_list"),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=models.Index(fields=["agency", "created_at"], name="report_list_by_agency"),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=models.Index(fields=["agency", "status", "created_at"], name="report_by_agency"),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=models.Index(
                condition=models.Q(("status", "fixed")),
                fields=["agency", "closed_at"],
                include=("created_at",),
                name="report_fixed",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=models.Index(
                condition=models.Q(("agency", None)),
                fields=["status", "created_at"],
                name="report_unrouted",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=models.Index(
                condition=models.Q(("flag_count__gt", 0)),
                fields=["agency", "created_at"],
                name="report_flagged",
            ),
        ),
        migrations.AddIndex(
            model_name="publicreport",
            index=models.Index(
                condition=models.Q(("device_hash", ""), _negated=True),
                fields=["device_hash", "created_at"],
                name="report_by_device",
            ),
        ),
        migrations.AddConstraint(
            model_name="publicreport",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("duplicate_of__isnull", False), ("status", "duplicate")),
                    models.Q(
                        models.Q(("status", "duplicate"), _negated=True), ("duplicate_of", None)
                    ),
                    _connector="OR",
                ),
                name="report_duplicate_has_target",
            ),
        ),
        migrations.AddIndex(
            model_name="follow",
            index=models.Index(fields=["owner_key", "created_at"], name="follow_by_owner"),
        ),
        migrations.AddConstraint(
            model_name="follow",
            constraint=models.UniqueConstraint(
                fields=("report", "owner_key"), name="follow_is_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="reportflag",
            constraint=models.UniqueConstraint(
                fields=("report", "sender_hash"), name="flag_is_unique"
            ),
        ),
        migrations.AddIndex(
            model_name="timelineevent",
            index=models.Index(fields=["agency", "at"], name="timeline_by_agency"),
        ),
    ]
