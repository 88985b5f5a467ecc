from fieldwork.models.submissions import (
    FieldUpdate,
    ReviewFlag,
    ReviewStatus,
    Submission,
    SurveyResponse,
)
from fieldwork.models.survey_templates import SurveyField, SurveyFieldType, SurveyTemplate
from fieldwork.models.tasks import (
    ACTIONABLE_TASK_STATUSES,
    ACTIVE_TASK_STATUSES,
    STATUS_RANKS,
    TASK_LIST_ORDER,
    Task,
    TaskStatus,
)

__all__ = [
    "ACTIONABLE_TASK_STATUSES",
    "ACTIVE_TASK_STATUSES",
    "STATUS_RANKS",
    "TASK_LIST_ORDER",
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
