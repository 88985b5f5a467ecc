from django.db.models import Prefetch, QuerySet

from accounts.models import User
from accounts.scoping import get_scoped_record, scope_queryset
from core.filters import build_search_filter
from projects.models import Package, Programme, Project, Site, Tender


def select_programmes(user: User) -> QuerySet[Programme]:
    return scope_queryset(Programme.objects.filter(is_archived=False), user).order_by("name", "id")


def select_projects(
    user: User, *, programme_id: str = "", search_text: str = ""
) -> QuerySet[Project]:
    """By programme and then by name. `search_text` matches the name or the external reference."""
    projects = scope_queryset(Project.objects.filter(is_archived=False), user)
    if programme_id:
        projects = projects.filter(programme_id=programme_id)
    if search_text:
        projects = projects.filter(build_search_filter(search_text, "name", "external_ref"))
    return projects.select_related("programme").order_by(
        "programme__name", "programme_id", "name", "id"
    )


def select_packages(user: User) -> QuerySet[Package]:
    packages = scope_queryset(Package.objects.filter(is_archived=False), user)
    return packages.order_by("created_at", "id")


def select_sites(user: User) -> QuerySet[Site]:
    sites = scope_queryset(Site.objects.filter(is_archived=False), user)
    return sites.defer("point").order_by("name", "id")


def get_project_detail(project_id: str, user: User) -> Project:
    projects = Project.objects.select_related("programme").prefetch_related(
        Prefetch("packages", select_packages(user)), Prefetch("sites", select_sites(user))
    )
    return get_scoped_record(projects, user, project_id)


def select_tenders(user: User, *, project_id: str = "") -> QuerySet[Tender]:
    tenders = scope_queryset(Tender.objects.filter(is_archived=False), user)
    if project_id:
        tenders = tenders.filter(project=get_scoped_record(Project.objects.all(), user, project_id))
    return tenders.select_related("project").order_by("-open_date", "id")


def get_tender(tender_id: str, user: User) -> Tender:
    return get_scoped_record(Tender.objects.select_related("project"), user, tender_id)
