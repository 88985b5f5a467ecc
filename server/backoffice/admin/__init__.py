"""The admins of `accounts` and `history`, which sit below the base classes in the layer order."""

from django.contrib import admin

from accounts.models import Agency, User
from backoffice.admin.agencies import AgencyAdmin
from backoffice.admin.history import HistoryAdmin
from backoffice.admin.staff import StaffAdmin
from history.models import HistoryEntry

admin.site.register(Agency, AgencyAdmin)
admin.site.register(User, StaffAdmin)
admin.site.register(HistoryEntry, HistoryAdmin)
