import django.contrib.gis.db.models.fields
import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import core.ids


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Agency",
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
                ("name", models.CharField(max_length=200)),
                (
                    "name_bn",
                    models.CharField(blank=True, max_length=200, verbose_name="name in Bangla"),
                ),
                ("area_polygon", django.contrib.gis.db.models.fields.MultiPolygonField(srid=4326)),
                (
                    "categories",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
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
                        blank=True,
                        default=list,
                        help_text="The report categories that this agency handles. Empty means all.",
                        size=None,
                    ),
                ),
            ],
            options={
                "verbose_name_plural": "agencies",
            },
        ),
        migrations.CreateModel(
            name="SignInCode",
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
                ("email", models.EmailField(max_length=254, unique=True)),
                ("language", models.CharField(max_length=2)),
                ("code_hash", models.CharField(blank=True, max_length=64)),
                ("failed_attempt_count", models.PositiveSmallIntegerField(default=0)),
                ("expires_at", models.DateTimeField(db_index=True)),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="User",
            fields=[
                ("password", models.CharField(max_length=128, verbose_name="password")),
                (
                    "last_login",
                    models.DateTimeField(blank=True, null=True, verbose_name="last login"),
                ),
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
                ("username", models.CharField(max_length=150, null=True, unique=True)),
                ("email", models.EmailField(blank=True, max_length=254)),
                ("name", models.CharField(max_length=200)),
                ("phone", models.CharField(blank=True, max_length=30)),
                (
                    "role",
                    models.CharField(
                        choices=[
                            ("citizen", "Citizen"),
                            ("field", "Field"),
                            ("supervisor", "Supervisor"),
                            ("manager", "Manager"),
                        ],
                        max_length=20,
                    ),
                ),
                ("push_token", models.CharField(blank=True, max_length=200)),
                ("is_active", models.BooleanField(default=True, verbose_name="active")),
                (
                    "is_read_only",
                    models.BooleanField(
                        default=False,
                        help_text="A manager who can view everything and change nothing.",
                        verbose_name="auditor",
                    ),
                ),
                (
                    "is_contractor",
                    models.BooleanField(
                        default=False,
                        help_text="A field user limited to the listed contracts.",
                        verbose_name="contractor",
                    ),
                ),
                ("is_superuser", models.BooleanField(default=False, verbose_name="superuser")),
                (
                    "agency",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="staff",
                        to="accounts.agency",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="AuthSession",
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
                ("expires_at", models.DateTimeField(db_index=True)),
                ("auth_hash", models.CharField(default="", max_length=64)),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="auth_sessions",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.AddConstraint(
            model_name="user",
            constraint=models.UniqueConstraint(
                condition=models.Q(("role", "citizen")),
                fields=("email",),
                name="citizen_email_is_unique",
            ),
        ),
        migrations.AddConstraint(
            model_name="user",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("role", "citizen"), _negated=True),
                    models.Q(("agency", None), ("is_superuser", False)),
                    _connector="OR",
                ),
                name="citizen_has_no_agency",
            ),
        ),
        migrations.AddConstraint(
            model_name="user",
            constraint=models.CheckConstraint(
                condition=models.Q(("is_read_only", False), ("role", "manager"), _connector="OR"),
                name="auditor_is_manager",
                violation_error_message="An auditor must have the manager role.",
            ),
        ),
        migrations.AddConstraint(
            model_name="user",
            constraint=models.CheckConstraint(
                condition=models.Q(("is_contractor", False), ("role", "field"), _connector="OR"),
                name="contractor_is_field_user",
                violation_error_message="A contractor must have the field role.",
            ),
        ),
    ]
