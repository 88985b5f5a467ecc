from fieldwork.models.submissions import (
    FieldUpdate,
    ReviewFlag,
    ReviewStatus,
    Submission,
    SurveyResponse,
)
from fieldwork.models.survey_templates import SurveyField, SurveyFieldType, SurveyTemplate
from fieldwork.models.tasks import ACTIVE_TASK_STATUSES, Task, TaskStatus

__all__ = [
    "ACTIVE_TASK_STATUSES",
    "FieldUpdate",
    "ReviewFlag",
    "ReviewStatus",
    "Submission",
    "SurveyField",
    "SurveyFieldType",
    "SurveyResponse",
    "SurveyTemplate",
    "Task",
    "TaskStatus",
]
