"""Channels groups. Membership follows from who the caller is, and a client cannot choose it."""

from accounts.callers import Caller

ALL_SUPERVISORS_GROUP = "supervisors"
# Field staff cannot read these records. Contractors are checked against each record.
SUPERVISOR_ENTITY_TYPES = frozenset({"contract", "tender", "payment_record"})


def build_agency_group(agency_id: str, audience: str) -> str:
    return f"agency.{agency_id}.{audience}"


def list_caller_groups(caller: Caller) -> list[str]:
    """An owner key is also the name of that owner's group."""
    user = caller.user
    if user is None or user.agency_id is None:
        return [caller.owner_key]
    if user.is_supervisor:
        supervisors_group = build_agency_group(user.agency_id, "supervisors")
        return [caller.owner_key, supervisors_group, ALL_SUPERVISORS_GROUP]
    audience = "contractors" if user.is_contractor else "field"
    return [caller.owner_key, build_agency_group(user.agency_id, audience)]


def list_staff_groups(entity_type: str, agency_id: str | None) -> list[str]:
    """The groups that receive a record's changes. Only an unrouted report has no `agency_id`."""
    if agency_id is None:
        return [ALL_SUPERVISORS_GROUP]
    audiences = ["supervisors", "contractors"]
    if entity_type not in SUPERVISOR_ENTITY_TYPES:
        audiences.append("field")
    return [build_agency_group(agency_id, audience) for audience in audiences]
