from rest_framework import serializers

from accounts.models import Role
from core.serializers import ApiSerializer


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
