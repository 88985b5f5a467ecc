import django.contrib.postgres.indexes
import django.db.models.functions.text
import django.db.models.lookups
from django.db import migrations, models

import assets.codes


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
        ("assets", "0001_initial"),
        ("projects", "0002_tender_contract"),
    ]

    operations = [
        migrations.AddField(
            model_name="asset",
            name="checked_at",
            field=models.DateTimeField(blank=True, editable=False, null=True),
        ),
        migrations.AddField(
            model_name="asset",
            name="search_code",
            field=models.GeneratedField(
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
        migrations.AddField(
            model_name="asset",
            name="search_name",
            field=models.GeneratedField(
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
        migrations.AddField(
            model_name="component",
            name="search_name",
            field=models.GeneratedField(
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
        migrations.AlterField(
            model_name="asset",
            name="qr_code",
            field=models.CharField(
                default=assets.codes.generate_asset_code,
                help_text="Keep the generated code, or enter the code of an existing label.",
                max_length=100,
                verbose_name="QR code",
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
    ]
