from rest_framework import serializers

from billing.fields import MoneyField
from core.serializers import ApiSerializer
from reports.models import OPEN_STATUSES


class StatusCountSerializer(ApiSerializer):
    status = serializers.ChoiceField([status.value for status in OPEN_STATUSES])
    count = serializers.IntegerField()


class OverviewSerializer(ApiSerializer):
    open_reports = StatusCountSerializer(many=True, help_text="The agency's own and unrouted ones.")
    median_days_to_fix = serializers.FloatField(allow_null=True)
    fix_sample_count = serializers.IntegerField(help_text="The reports that the median is of.")
    fix_window_days = serializers.IntegerField()
    pending_review_count = serializers.IntegerField()
    overdue_task_count = serializers.IntegerField()
    count_limit = serializers.IntegerField(help_text="A count of this size means at least as many.")


class ProgressPointSerializer(ApiSerializer):
    date = serializers.DateField()
    progress_pct = serializers.FloatField()


class PackageReviewsSerializer(ApiSerializer):
    id = serializers.CharField()
    approved_at = serializers.DateTimeField(allow_null=True)
    pending_count = serializers.IntegerField()


class BilledAmountsSerializer(ApiSerializer):
    contract_value = MoneyField()
    verified_amount = MoneyField()
    paid_amount = MoneyField()


class ProjectTotalsSerializer(ApiSerializer):
    progress = ProgressPointSerializer(many=True)
    packages = PackageReviewsSerializer(many=True)
    amounts = BilledAmountsSerializer(allow_null=True, help_text="Null unless bills are readable.")
