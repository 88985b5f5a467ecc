from django.contrib import admin

from fieldwork.admin.evidence import FieldUpdateAdmin, SurveyResponseAdmin, TaskAdmin
from fieldwork.admin.survey_templates import SurveyTemplateAdmin
from fieldwork.models import FieldUpdate, SurveyResponse, SurveyTemplate, Task

admin.site.register(SurveyTemplate, SurveyTemplateAdmin)
admin.site.register(Task, TaskAdmin)
admin.site.register(FieldUpdate, FieldUpdateAdmin)
admin.site.register(SurveyResponse, SurveyResponseAdmin)
