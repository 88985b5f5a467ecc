from accounts.models import AuthSession, User
from accounts.tests.factories import UserFactory
from accounts.tokens import start_session
from fieldwork.tests.factories import TaskFactory
from history.models import HistoryEntry
from integrations.tests.imports import (
    build_csv,
    get_row_message,
    import_file,
    list_error_cells,
    preview_file,
)
from projects.models import Project, Site
from projects.tests.factories import ProgrammeFactory, ProjectFactory, SiteFactory


def build_site_file(project):
    return build_csv("externalRef,name,project,lat,lng", f"S-1,Korail,{project},23.8,90.4")


def build_staff_file(username="engineer", role="field", phone=""):
    return build_csv("username,name,role,phone", f"{username},Field engineer,{role},{phone}")


def test_project_is_created_in_the_named_programme(manager):
    programme = ProgrammeFactory(agency=manager.agency, name="Urban water")
    content = build_csv("externalRef,name,programme", "P-1,Ward 19,URBAN WATER")

    import_file(manager, "projects", content)

    assert Project.objects.values_list("programme", "status").get() == (programme.id, "planned")


def test_project_update_keeps_its_progress(manager):
    project = ProjectFactory(agency=manager.agency, external_ref="P-1", progress_pct=40)
    content = build_csv("externalRef,name,programme", f"P-1,Renamed,{project.programme}")

    import_file(manager, "projects", content)

    assert Project.objects.values_list("name", "progress_pct").get() == ("Renamed", 40)


def test_site_is_created_in_the_project_with_that_reference(manager):
    project = ProjectFactory(agency=manager.agency, external_ref="P-1")

    import_file(manager, "sites", build_site_file("P-1"))

    assert Site.objects.values_list("project", "radius_m").get() == (project.id, 200)


def test_site_refuses_an_archived_project(manager):
    ProjectFactory(agency=manager.agency, external_ref="P-1", is_archived=True)

    response = preview_file(manager, "sites", build_site_file("P-1"))

    assert list_error_cells(response) == [(2, "project")]


def test_unused_site_moves_to_another_project(manager):
    SiteFactory(project__agency=manager.agency, external_ref="S-1")
    project = ProjectFactory(agency=manager.agency, external_ref="P-2")

    import_file(manager, "sites", build_site_file("P-2"))

    assert Site.objects.get().project == project


def test_site_with_tasks_cannot_move_to_another_project(manager):
    site = SiteFactory(project__agency=manager.agency, external_ref="S-1")
    TaskFactory(agency=manager.agency, site=site)
    ProjectFactory(agency=manager.agency, external_ref="P-2")

    assert "has tasks" in get_row_message(preview_file(manager, "sites", build_site_file("P-2")))


def test_imported_user_has_no_password(manager):
    import_file(manager, "staff", build_staff_file(username="Engineer", role="Contractor"))

    user = User.objects.get(username="engineer", agency=manager.agency, is_contractor=True)
    assert not user.has_usable_password()


def test_user_update_keeps_the_password_and_records_history(manager):
    user = UserFactory(agency=manager.agency, username="engineer", name="Field engineer")

    import_file(manager, "staff", build_staff_file(phone="০১৭০০০০০০০০"))

    assert User.objects.get(phone="01700000000").password == user.password
    assert HistoryEntry.objects.get(entity_id=user.id).action == "updated"


def test_role_change_ends_sessions(manager):
    start_session(UserFactory(agency=manager.agency, username="engineer"))

    import_file(manager, "staff", build_staff_file(role="contractor"))

    assert not AuthSession.objects.exists()


def test_another_agencys_username_is_refused(manager):
    UserFactory(username="engineer")

    assert list_error_cells(preview_file(manager, "staff", build_staff_file())) == [(2, "username")]


def test_manager_cannot_change_their_own_role(manager):
    response = preview_file(manager, "staff", build_staff_file(username=manager.username))

    assert list_error_cells(response) == [(2, "role")]


def test_phone_number_without_its_leading_zero_is_refused(manager):
    response = preview_file(manager, "staff", build_staff_file(phone="1700000000"))

    assert "lost its leading 0" in get_row_message(response)
