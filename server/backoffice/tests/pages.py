"""Requests to the back office, as a browser makes them."""

from django.contrib.admin.utils import quote
from django.test import Client
from django.urls import reverse


def log_in(user):
    browser = Client()
    browser.force_login(user)
    return browser


def get_admin_url(target, action):
    """`target` is a model for `changelist` and `add`, and a record for any other `action`."""
    arguments = [] if isinstance(target, type) else [quote(target.pk)]
    options = target._meta
    return reverse(f"admin:{options.app_label}_{options.model_name}_{action}", args=arguments)


def read_form_values(form):
    values = {field.html_name: field.value() for field in form}
    for field in form:
        if field.field.show_hidden_initial:
            values[field.html_initial_name] = field.value()
    return {name: value for name, value in values.items() if value is not None}


def read_page_values(response):
    form = response.context["adminform"].form
    values = {**read_form_values(form), "_version": form.stored_version}
    for inline in response.context["inline_admin_formsets"]:
        for inline_form in [inline.formset.management_form, *inline.formset.forms]:
            values |= read_form_values(inline_form)
    return values


def submit_form(user, target, **changes):
    """Open the add form of a model or the change form of a record, and save it with `changes`."""
    browser = log_in(user)
    url = get_admin_url(target, "add" if isinstance(target, type) else "change")
    return browser.post(url, {**read_page_values(browser.get(url)), **changes})


def get_form_errors(response):
    return response.context["adminform"].form.errors


def list_records(user, model, **query):
    response = log_in(user).get(get_admin_url(model, "changelist"), query)
    return list(response.context["cl"].result_list)
