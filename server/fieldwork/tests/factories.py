from datetime import date

import factory
from django.utils import timezone

from accounts.tests.factories import LAT, LNG, AgencyFactory, UserFactory
from fieldwork.models import FieldUpdate, SurveyField, SurveyResponse, SurveyTemplate, Task
from photos.tests.factories import PhotoFactory


class TaskFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Task

    agency = factory.SubFactory(AgencyFactory)
    title = factory.Sequence(lambda index: f"Task {index}")
    due_date = date(2027, 1, 31)
    assignee = factory.SubFactory(UserFactory, agency=factory.SelfAttribute("..agency"))
    created_by = factory.SubFactory(
        UserFactory, agency=factory.SelfAttribute("..agency"), role="supervisor"
    )


class FieldUpdateFactory(factory.django.DjangoModelFactory):
    """Pass `package` or `agency`."""

    class Meta:
        model = FieldUpdate

    package = None
    project = factory.LazyAttribute(lambda update: update.package and update.package.project)
    agency = factory.Maybe(
        "package", factory.SelfAttribute("package.agency"), factory.SubFactory(AgencyFactory)
    )
    submitter = factory.SubFactory(UserFactory, agency=factory.SelfAttribute("..agency"))
    photo = factory.SubFactory(PhotoFactory, visibility="agency")
    captured_at = factory.LazyFunction(timezone.now)
    progress_pct = 50
    photo_lat = target_lat = LAT
    photo_lng = target_lng = LNG
    accuracy_m = 8
    distance_m = 0
    radius_m = 200


class SurveyTemplateFactory(factory.django.DjangoModelFactory):
    """`fields` is a list of SurveyField values; the default is one optional text field."""

    class Meta:
        model = SurveyTemplate
        skip_postgeneration_save = True

    agency = factory.SubFactory(AgencyFactory)
    title = factory.Sequence(lambda index: f"Survey {index}")

    @factory.post_generation
    def fields(self, is_created, rows):
        for position, row in enumerate(rows or [{"key": "remarks", "type": "text"}]):
            SurveyField.objects.create(template=self, position=position, label=row["key"], **row)


class SurveyResponseFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SurveyResponse

    agency = factory.SubFactory(AgencyFactory)
    template = factory.SubFactory(SurveyTemplateFactory, agency=factory.SelfAttribute("..agency"))
    submitter = factory.SubFactory(UserFactory, agency=factory.SelfAttribute("..agency"))
    captured_at = factory.LazyFunction(timezone.now)
    answers = {}
