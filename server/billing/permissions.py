from accounts.models import User


def allow_bill_readers(user: User | None) -> bool:
    """Supervisors, and contractors, whom scoping limits to their listed contracts."""
    return user is not None and (user.is_supervisor or user.is_contractor)
