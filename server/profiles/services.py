from typing import Any

from django.db import transaction

from accounts.callers import Caller, build_user_key
from accounts.models import Role, SignInCode, User
from accounts.services import end_user_sessions, lock_user, record_citizen_history
from core.errors import AccessDeniedError
from history.services import save_with_history
from notifications.models import Notification
from photos.models import Photo
from photos.selectors import select_unattached_photos
from reports.follows import update_follower_count
from reports.locks import lock_selected_reports
from reports.models import Follow, PublicReport
from reports.selectors import select_own_reports


@transaction.atomic
def update_profile(*, user: User, changes: dict[str, Any]) -> User:
    # A staff member's name is stamped on evidence.
    if "name" in changes and user.role != Role.CITIZEN:
        raise AccessDeniedError("Only the agency can change a staff member's name", field="name")
    if "phone" in changes and user.is_read_only:
        raise AccessDeniedError("An auditor can change only pushToken", field="phone")
    user = lock_user(user)
    previous_phone = user.phone
    for field_name, value in changes.items():
        setattr(user, field_name, value or "")
    if user.role != Role.CITIZEN and user.phone != previous_phone:
        save_with_history(user, actor=user, action="updated")
    else:
        user.save(update_fields=list(changes))
    return user


def lock_owner_reports(owner: Caller) -> list[PublicReport]:
    """Lock the reports that `owner` sent or follows."""
    follows = Follow.objects.filter(owner_key=owner.owner_key)
    report_ids = follows.values_list("report_id").union(
        select_own_reports(owner).order_by().values_list("pk")
    )
    return lock_selected_reports(lambda: {report_id for (report_id,) in report_ids.all()})


@transaction.atomic
def attach_device(*, citizen: User, device: Caller) -> None:
    """Move the reports, follows and notifications of an anonymous phone to `citizen`.

    Request digests and uploads stay with the phone, which may still retry an anonymous report.
    """
    lock_user(citizen)
    user_key = build_user_key(citizen.id)
    reports = lock_owner_reports(device)

    device_follows = Follow.objects.filter(owner_key=device.owner_key, report__in=reports)
    user_report_ids = Follow.objects.filter(owner_key=user_key).values("report_id")
    device_follows.filter(report__in=user_report_ids).delete()
    device_follows.update(owner_key=user_key)
    for report in reports:
        update_follower_count(report)

    select_own_reports(device).update(reporter=citizen, device_hash="")
    Notification.objects.filter(recipient_key=device.owner_key).update(recipient_key=user_key)
    record_citizen_history(citizen, "device_attached")


def unlink_reports(citizen: User) -> None:
    """A request digest is derived from its owner's key, so it would still identify the reporter."""
    reports = PublicReport.objects.filter(reporter=citizen)
    photo_ids = [
        photo_id
        for report_photo_ids in reports.values_list("photo_ids", flat=True)
        for photo_id in report_photo_ids
    ]
    unattached_photos = select_unattached_photos().filter(owner_key=build_user_key(citizen.id))
    for photos in (Photo.objects.filter(pk__in=photo_ids), unattached_photos):
        photos.update(owner_key="", request_digest="")
    reports.update(reporter=None, request_digest="")


@transaction.atomic
def delete_account(*, citizen: User) -> None:
    """Delete `citizen` with their follows and inbox. Their reports stay, with no reporter."""
    lock_user(citizen)
    user_key = build_user_key(citizen.id)
    reports = lock_owner_reports(Caller(user=citizen))
    Follow.objects.filter(owner_key=user_key).delete()
    for report in reports:
        update_follower_count(report)

    unlink_reports(citizen)
    Notification.objects.filter(recipient_key=user_key).delete()
    SignInCode.objects.filter(email=citizen.email).delete()
    end_user_sessions(citizen)
    record_citizen_history(citizen, "deleted")
    citizen.delete()
