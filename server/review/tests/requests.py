from fieldwork.models import FieldUpdate
from tests.clients import create_client


def post_decision(reviewer, submission, decision, **body):
    collection = "updates" if isinstance(submission, FieldUpdate) else "survey-responses"
    return create_client(reviewer).post(f"/{collection}/{submission.id}/{decision}", body)
