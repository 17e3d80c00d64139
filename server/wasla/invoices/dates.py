"""The calendar rules of invoices, as pure functions of dates."""

import calendar
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

from wasla.clock import get_utc_now

MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)
REMINDER_TIME = time(9)


class Recurrence(StrEnum):
    NONE = "none"
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    YEARLY = "yearly"


MONTHS_PER_PERIOD = {Recurrence.MONTHLY: 1, Recurrence.QUARTERLY: 3, Recurrence.YEARLY: 12}


def get_local_today(time_zone: ZoneInfo) -> date:
    return get_utc_now().astimezone(time_zone).date()


def calculate_overdue_time(due_date: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(due_date + timedelta(days=1), time.min, time_zone)


def calculate_reminder_time(due_date: date, offset_days: int, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(due_date + timedelta(days=offset_days), REMINDER_TIME, time_zone)


def add_months(start_date: date, month_count: int) -> date:
    """Return the same day `month_count` months later, clamped to the end of that month."""
    year, month_index = divmod(start_date.year * 12 + start_date.month - 1 + month_count, 12)
    last_day = calendar.monthrange(year, month_index + 1)[1]
    return date(year, month_index + 1, min(start_date.day, last_day))


@dataclass(frozen=True)
class Schedule:
    """The issue dates of a series. Each derives from `issue_date`, so clamping never drifts."""

    issue_date: date
    recurrence: Recurrence
    recurrence_end: date | None
    recurrence_count: int | None

    def find_date(self, period_index: int) -> date | None:
        """Return the issue date of the child at `period_index`, or None past the series' end."""
        if self.recurrence is Recurrence.NONE:
            return None
        if self.recurrence_count is not None and period_index >= self.recurrence_count:
            return None
        if self.recurrence is Recurrence.WEEKLY:
            period_date = self.issue_date + timedelta(weeks=period_index)
        else:
            month_count = period_index * MONTHS_PER_PERIOD[self.recurrence]
            period_date = add_months(self.issue_date, month_count)
        return period_date if period_date <= (self.recurrence_end or MAX_DATE) else None

    def list_dates(self) -> list[date]:
        dates: list[date] = []
        while period_date := self.find_date(len(dates)):
            dates.append(period_date)
        return dates
