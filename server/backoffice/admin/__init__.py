"""The admins of `accounts`, which sits below the base classes in the layer order."""

from django.contrib import admin

from accounts.models import Agency, User
from backoffice.admin.agencies import AgencyAdmin
from backoffice.admin.staff import StaffAdmin

admin.site.register(Agency, AgencyAdmin)
admin.site.register(User, StaffAdmin)
