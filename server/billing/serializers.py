from rest_framework import serializers

from billing.evidence_wording import WORDS_BY_LANGUAGE
from billing.fields import AmountField, BillNumberField, MoneyField
from billing.models import PaymentStatus
from billing.verification import RefusalCode
from core.ids import generate_id
from core.notes import build_note_field
from core.serializers import ApiSerializer, IdField, NormalizedTextField
from fieldwork.serializers.updates import FieldUpdateSummarySerializer
from projects.serializers import PackageSerializer, ProjectFilterSerializer

MAX_LINKED_UPDATES = 100


class ContractQuerySerializer(ProjectFilterSerializer):
    q = NormalizedTextField(source="search_text", required=False, allow_blank=True, max_length=200)


class ContractSerializer(ApiSerializer):
    id = serializers.CharField()
    project_id = serializers.CharField()
    project_name = serializers.CharField(source="project.name")
    number = serializers.CharField()
    contractor = serializers.CharField()
    value = MoneyField()
    signed_date = serializers.DateField()
    is_archived = serializers.BooleanField()
    verified_amount = MoneyField(help_text="Bills that are verified and not yet paid.")
    paid_amount = MoneyField()
    packages = PackageSerializer(many=True)


class PaymentQuerySerializer(ProjectFilterSerializer):
    contract_id = IdField(required=False)
    status = serializers.ChoiceField(PaymentStatus.values, required=False)


class PaymentChangeSerializer(ApiSerializer):
    bill_no = BillNumberField(max_length=50, required=False)
    amount = AmountField(required=False)
    progress_pct = serializers.IntegerField(min_value=0, max_value=100, required=False)
    update_ids = serializers.ListField(
        child=IdField(), max_length=MAX_LINKED_UPDATES, required=False
    )


class PaymentDraftSerializer(ApiSerializer):
    id = IdField(default=generate_id)
    contract_id = IdField()
    bill_no = BillNumberField(max_length=50)
    amount = AmountField()
    progress_pct = serializers.IntegerField(
        min_value=0,
        max_value=100,
        default=None,
        help_text="The default is the highest among the linked updates.",
    )
    update_ids = serializers.ListField(child=IdField(), max_length=MAX_LINKED_UPDATES, default=list)


class VerificationSerializer(ApiSerializer):
    reason = build_note_field(
        "Required for an amount above the limit at the contract's mean progress."
    )
    expected_amount = AmountField(
        required=False, help_text="Verification is refused if the bill's amount differs."
    )


class PayoutSerializer(ApiSerializer):
    paid_date = serializers.DateField()
    reference = NormalizedTextField(max_length=100)


class PaymentSummarySerializer(ApiSerializer):
    id = serializers.CharField()
    project_id = serializers.CharField()
    project_name = serializers.CharField(source="project.name")
    contract_id = serializers.CharField()
    contract_number = serializers.CharField(source="contract.number")
    contractor = serializers.CharField(source="contract.contractor")
    bill_no = serializers.CharField()
    amount = MoneyField()
    progress_pct = serializers.IntegerField()
    status = serializers.ChoiceField(PaymentStatus.values)
    is_flagged = serializers.BooleanField()
    created_at = serializers.DateTimeField()
    paid_date = serializers.DateField(allow_null=True)


class BillFiguresQuerySerializer(ApiSerializer):
    progress_pct = serializers.IntegerField(
        min_value=0, max_value=100, help_text="The highest among the draft's approved updates."
    )


class BillFiguresSerializer(ApiSerializer):
    contract_value = MoneyField()
    highest_progress_pct = serializers.IntegerField()
    earlier_amount = MoneyField()
    limit = MoneyField()
    mean_progress_pct = serializers.FloatField()
    mean_limit = MoneyField()


class BillRefusalSerializer(ApiSerializer):
    code = serializers.ChoiceField(RefusalCode.values)
    update_ids = serializers.ListField(child=serializers.CharField())


class PaymentSerializer(PaymentSummarySerializer):
    update_ids = serializers.ListField(child=serializers.CharField())
    updates = FieldUpdateSummarySerializer(many=True)
    figures = BillFiguresSerializer(help_text="Current for a draft; otherwise as verified.")
    refusal = BillRefusalSerializer(allow_null=True, help_text="Why a draft would be refused now.")
    verified_at = serializers.DateTimeField(allow_null=True)
    verified_by_name = serializers.CharField(source="verified_by.name", allow_null=True)
    override_reason = serializers.CharField(allow_blank=True)
    reference = serializers.CharField(source="payment_reference", allow_blank=True)


class EvidenceLinkQuerySerializer(ApiSerializer):
    language = serializers.ChoiceField(list(WORDS_BY_LANGUAGE), default="en")


class EvidenceLinkSerializer(ApiSerializer):
    url = serializers.CharField()
