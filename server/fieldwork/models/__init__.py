from fieldwork.models.submissions import FieldUpdate, ReviewFlag, ReviewStatus, SurveyResponse
from fieldwork.models.survey_templates import SurveyField, SurveyFieldType, SurveyTemplate
from fieldwork.models.tasks import Task, TaskStatus

__all__ = [
    "FieldUpdate",
    "ReviewFlag",
    "ReviewStatus",
    "SurveyField",
    "SurveyFieldType",
    "SurveyResponse",
    "SurveyTemplate",
    "Task",
    "TaskStatus",
]
