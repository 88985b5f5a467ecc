import django.contrib.gis.db.models.fields
import django.contrib.postgres.indexes
import django.core.validators
import django.db.models.deletion
import django.db.models.expressions
import django.db.models.functions.math
import django.db.models.functions.text
import django.db.models.lookups
import django.utils.timezone
from django.db import migrations, models

import assets.codes
import core.ids


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("projects", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Asset",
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
                    "external_ref",
                    models.CharField(
                        blank=True,
                        help_text="This record's id in the agency's other systems.",
                        max_length=100,
                        verbose_name="external reference",
                    ),
                ),
                ("name", models.CharField(max_length=200)),
                (
                    "condition",
                    models.CharField(
                        choices=[
                            ("good", "Good"),
                            ("fair", "Fair"),
                            ("poor", "Poor"),
                            ("broken", "Broken"),
                        ],
                        default="good",
                        max_length=10,
                    ),
                ),
                ("checked_at", models.DateTimeField(blank=True, editable=False, null=True)),
                (
                    "search_name",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.db.models.functions.text.Lower(
                            models.Func(
                                models.Func(
                                    models.F("name"),
                                    output_field=models.TextField(),
                                    template="normalize(%(expressions)s, NFKC)",
                                ),
                                models.Value("০১২৩৪৫৬৭৮৯-\u200c\u200d"),
                                models.Value("0123456789"),
                                function="translate",
                                output_field=models.TextField(),
                            )
                        ),
                        output_field=models.TextField(),
                    ),
                ),
                (
                    "qr_code",
                    models.CharField(
                        default=assets.codes.generate_asset_code,
                        help_text="Keep the generated code, or enter the code of an existing label.",
                        max_length=100,
                        verbose_name="QR code",
                    ),
                ),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("tubewell", "Tubewell"),
                            ("pump", "Pump"),
                            ("latrine", "Latrine"),
                            ("drain", "Drain"),
                            ("streetlight", "Streetlight"),
                            ("other", "Other"),
                        ],
                        max_length=20,
                    ),
                ),
                (
                    "search_code",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.db.models.functions.text.Lower(
                            models.Func(
                                models.Func(
                                    models.F("qr_code"),
                                    output_field=models.TextField(),
                                    template="normalize(%(expressions)s, NFKC)",
                                ),
                                models.Value("০১২৩৪৫৬৭৮৯-\u200c\u200d "),
                                models.Value("0123456789"),
                                function="translate",
                                output_field=models.TextField(),
                            )
                        ),
                        output_field=models.TextField(),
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
                    "site",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="assets",
                        to="projects.site",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Component",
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
                ("name", models.CharField(max_length=200)),
                (
                    "condition",
                    models.CharField(
                        choices=[
                            ("good", "Good"),
                            ("fair", "Fair"),
                            ("poor", "Poor"),
                            ("broken", "Broken"),
                        ],
                        default="good",
                        max_length=10,
                    ),
                ),
                ("checked_at", models.DateTimeField(blank=True, editable=False, null=True)),
                (
                    "search_name",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.db.models.functions.text.Lower(
                            models.Func(
                                models.Func(
                                    models.F("name"),
                                    output_field=models.TextField(),
                                    template="normalize(%(expressions)s, NFKC)",
                                ),
                                models.Value("০১২৩৪৫৬৭৮৯-\u200c\u200d"),
                                models.Value("0123456789"),
                                function="translate",
                                output_field=models.TextField(),
                            )
                        ),
                        output_field=models.TextField(),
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
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="components",
                        to="assets.asset",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="asset",
            index=django.contrib.postgres.indexes.GistIndex(
                fields=["point"], name="asset_by_point"
            ),
        ),
        migrations.AddIndex(
            model_name="asset",
            index=models.Index(fields=["agency", "name"], name="asset_by_name"),
        ),
        migrations.AddIndex(
            model_name="asset",
            index=django.contrib.postgres.indexes.GinIndex(
                fastupdate=False,
                fields=["search_name", "search_code"],
                name="asset_search_trigrams",
                opclasses=["gin_trgm_ops", "gin_trgm_ops"],
            ),
        ),
        migrations.AddIndex(
            model_name="asset",
            index=models.Index(
                condition=models.Q(("is_archived", False)),
                fields=["id"],
                include=("search_name", "search_code"),
                name="asset_search_order",
            ),
        ),
        migrations.AddConstraint(
            model_name="asset",
            constraint=models.UniqueConstraint(
                condition=models.Q(("external_ref", ""), _negated=True),
                fields=("agency", "external_ref"),
                name="asset_external_ref_is_unique",
                violation_error_message="Another record has this external reference.",
            ),
        ),
        migrations.AddConstraint(
            model_name="asset",
            constraint=models.UniqueConstraint(
                django.db.models.functions.text.Lower(
                    models.Func(
                        models.Func(
                            models.F("qr_code"),
                            output_field=models.TextField(),
                            template="normalize(%(expressions)s, NFKC)",
                        ),
                        models.Value("০১২৩৪৫৬৭৮৯-\u200c\u200d "),
                        models.Value("0123456789"),
                        function="translate",
                        output_field=models.TextField(),
                    )
                ),
                name="asset_code_is_unique",
                violation_error_message="Another asset has this code, ignoring case and hyphens.",
            ),
        ),
        migrations.AddConstraint(
            model_name="asset",
            constraint=models.CheckConstraint(
                condition=django.db.models.lookups.GreaterThan(
                    django.db.models.functions.text.Lower(
                        models.Func(
                            models.Func(
                                models.F("qr_code"),
                                output_field=models.TextField(),
                                template="normalize(%(expressions)s, NFKC)",
                            ),
                            models.Value("০১২৩৪৫৬৭৮৯-\u200c\u200d "),
                            models.Value("0123456789"),
                            function="translate",
                            output_field=models.TextField(),
                        )
                    ),
                    models.Value(""),
                ),
                name="asset_code_is_not_empty",
                violation_error_message="A code needs more than hyphens and spaces.",
            ),
        ),
        migrations.AddIndex(
            model_name="component",
            index=django.contrib.postgres.indexes.GinIndex(
                fastupdate=False,
                fields=["search_name"],
                name="component_search_trigrams",
                opclasses=["gin_trgm_ops"],
            ),
        ),
        migrations.AddIndex(
            model_name="component",
            index=models.Index(
                condition=models.Q(("is_archived", False)),
                fields=["asset"],
                include=("search_name",),
                name="component_search_order",
            ),
        ),
    ]
