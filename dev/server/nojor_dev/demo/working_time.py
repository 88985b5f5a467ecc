"""Public offices in Bangladesh work from Sunday to Thursday, 9:00 to 17:00."""

from datetime import date, datetime, timedelta

from django.utils import timezone

WORKDAY_START_HOUR = 9
WORKDAY_LENGTH = timedelta(hours=8)
WORKDAYS_PER_WEEK = 5


def get_day_index(day: date) -> int:
    """0 for Sunday, to 6 for Saturday."""
    return day.isoweekday() % 7


def move_to_workday(day: date, *, step_days: int) -> date:
    while get_day_index(day) >= WORKDAYS_PER_WEEK:
        day += timedelta(days=step_days)
    return day


def subtract_working_time(moment: datetime, days: float) -> datetime:
    """Count back on a clock that runs only during working hours, which preserves event order.

    `days` are calendar days, so 7 of them go back one working week.
    """
    local_moment = timezone.localtime(moment)
    day_start = local_moment.replace(hour=WORKDAY_START_HOUR, minute=0, second=0, microsecond=0)
    day_index = get_day_index(local_moment)
    elapsed_fraction = min(max((local_moment - day_start) / WORKDAY_LENGTH, 0), 1)
    elapsed_weeks = min((day_index + elapsed_fraction) / WORKDAYS_PER_WEEK, 1)
    week_offset, week_fraction = divmod(elapsed_weeks - days / 7, 1)
    target_day_index, day_fraction = divmod(week_fraction * WORKDAYS_PER_WEEK, 1)
    day_offset = timedelta(weeks=week_offset, days=target_day_index - day_index)
    return day_start + day_offset + day_fraction * WORKDAY_LENGTH
