from rest_framework import serializers

from core.serializers import ApiSerializer


class ContextField(serializers.Field):
    def to_representation(self, value):
        return self.context["name"]


class ExampleSerializer(ApiSerializer):
    single_value = ContextField()
    many_values = serializers.ListField(child=ContextField())


def test_serializers_of_one_class_do_not_share_a_context():
    record = {"single_value": 1, "many_values": [1]}
    first = ExampleSerializer(record, context={"name": "first"})
    second = ExampleSerializer(record, context={"name": "second"})
    assert first.fields.keys() == second.fields.keys()

    assert first.data == {"singleValue": "first", "manyValues": ["first"]}
