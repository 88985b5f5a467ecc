"""Public offices in Bangladesh work from Sunday to Thursday, 9:00 to 17:00."""

from datetime import date, datetime, timedelta

from django.utils import timezone

WORKDAY_START_HOUR = 9
WORKDAY_LENGTH = timedelta(hours=8)
WORKDAYS_PER_WEEK = 5
WORKWEEK_LENGTH = WORKDAYS_PER_WEEK * WORKDAY_LENGTH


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
    elapsed_today = min(max(local_moment - day_start, timedelta()), WORKDAY_LENGTH)
    elapsed_this_week = min(day_index * WORKDAY_LENGTH + elapsed_today, WORKWEEK_LENGTH)
    target_time = elapsed_this_week - days / 7 * WORKWEEK_LENGTH
    week_offset, time_in_week = divmod(target_time, WORKWEEK_LENGTH)
    target_day_index, time_in_day = divmod(time_in_week, WORKDAY_LENGTH)
    return day_start + timedelta(weeks=week_offset, days=target_day_index - day_index) + time_in_day
