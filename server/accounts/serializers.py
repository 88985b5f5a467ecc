from typing import Any

from rest_framework import serializers

from accounts.models import Role
from core.serializers import ApiSerializer, NormalizedTextField
from core.text import convert_digits_to_ascii

STAFF_ROLES = [Role.FIELD.value, Role.SUPERVISOR.value, Role.MANAGER.value]


class AgencySerializer(ApiSerializer):
    id = serializers.CharField()
    name = serializers.CharField()
    name_bn = serializers.CharField(allow_blank=True)


class UserSerializer(ApiSerializer):
    id = serializers.CharField()
    role = serializers.ChoiceField(Role.values)
    name = serializers.CharField(allow_blank=True)
    username = serializers.CharField(allow_null=True)
    email = serializers.CharField(allow_blank=True)
    phone = serializers.CharField(allow_blank=True)
    agency_id = serializers.CharField(allow_null=True)
    agency_name = serializers.CharField(source="agency.name", allow_null=True)
    agency_name_bn = serializers.CharField(source="agency.name_bn", allow_null=True)
    is_read_only = serializers.BooleanField()
    is_contractor = serializers.BooleanField()


class LoginSerializer(ApiSerializer):
    username = serializers.CharField(max_length=150)
    password = serializers.CharField(max_length=256, trim_whitespace=False)


class RefreshSerializer(ApiSerializer):
    refresh = serializers.CharField(max_length=1000)


class TokensSerializer(ApiSerializer):
    access = serializers.CharField()
    refresh = serializers.CharField()
    user = UserSerializer()


class PasswordChangeSerializer(ApiSerializer):
    current_password = serializers.CharField(max_length=256, trim_whitespace=False)
    new_password = serializers.CharField(max_length=256, trim_whitespace=False)


class LowercaseEmailField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class DigitsField(serializers.RegexField):
    """Text whose Bangla digits become ASCII before it is matched."""

    def to_internal_value(self, data: Any) -> str:
        return convert_digits_to_ascii(super().to_internal_value(data))


class CodeRequestSerializer(ApiSerializer):
    email = LowercaseEmailField(max_length=254)
    language = serializers.ChoiceField(
        ["en", "bn"], default="en", help_text="The language that comes first in the mail."
    )


class CodeVerificationSerializer(ApiSerializer):
    email = LowercaseEmailField(max_length=254)
    code = DigitsField(r"^[0-9]{6}$")


class StaffQuerySerializer(ApiSerializer):
    q = NormalizedTextField(source="search_text", max_length=100, allow_blank=True, default="")
    role = serializers.ListField(
        child=serializers.ChoiceField(STAFF_ROLES), source="roles", default=list
    )


class StaffMemberSerializer(ApiSerializer):
    id = serializers.CharField()
    name = serializers.CharField()
    username = serializers.CharField()
    role = serializers.ChoiceField(STAFF_ROLES)
    is_contractor = serializers.BooleanField()
