from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from core.models import RateCounter


@shared_task
def delete_expired_rate_counters() -> None:
    RateCounter.objects.filter(expires_at__lt=timezone.now()).delete()


@shared_task
def delete_expired_admin_sessions() -> None:
    call_command("clearsessions")
