"""One record of each model that the back office shows, with its optional relations filled."""

from accounts.models import User
from accounts.tests.factories import UserFactory
from assets.models import Asset
from assets.tests.factories import AssetFactory
from billing.models import PaymentRecord
from fieldwork.models import FieldUpdate, SurveyResponse, SurveyTemplate, Task
from fieldwork.tests import factories as fieldwork
from history.models import HistoryEntry
from projects.models import Contract, Package, Programme, Project, Site, Tender
from projects.tests import factories as projects
from reports.models import PublicReport
from reports.tests.factories import ReportFactory


def create_package(agency):
    contract = projects.ContractFactory(project__agency=agency)
    return projects.PackageFactory(project=contract.project, contract=contract)


def create_bill(package, **values):
    bill = PaymentRecord.objects.create(
        agency=package.agency,
        project=package.project,
        contract=package.contract,
        **{"bill_no": "1", "amount": 600000, "progress_pct": 50, **values},
    )
    bill.updates.add(fieldwork.FieldUpdateFactory(package=package))
    return bill


def create_history_entry(agency):
    return HistoryEntry.objects.create(
        agency_id=agency.id,
        entity_type="asset",
        entity_id="asset-1",
        action="updated",
        before={"name": "Old"},
        after={"name": "New"},
    )


EDITABLE_BUILDERS = {
    User: lambda agency: UserFactory(agency=agency),
    Programme: lambda agency: projects.ProgrammeFactory(agency=agency),
    Project: lambda agency: projects.ProjectFactory(agency=agency),
    Contract: lambda agency: projects.ContractFactory(project__agency=agency),
    Package: create_package,
    Site: lambda agency: projects.SiteFactory(project__agency=agency),
    Tender: lambda agency: projects.TenderFactory(project__agency=agency),
    Asset: lambda agency: AssetFactory(
        agency=agency, site=projects.SiteFactory(project__agency=agency)
    ),
    SurveyTemplate: lambda agency: fieldwork.SurveyTemplateFactory(agency=agency),
}
READ_ONLY_BUILDERS = {
    Task: lambda agency: fieldwork.TaskFactory(agency=agency),
    FieldUpdate: lambda agency: fieldwork.FieldUpdateFactory(
        package=create_package(agency), flags=["off_site"]
    ),
    SurveyResponse: lambda agency: fieldwork.SurveyResponseFactory(agency=agency),
    PublicReport: lambda agency: ReportFactory(agency=agency),
    PaymentRecord: lambda agency: create_bill(create_package(agency)),
    HistoryEntry: create_history_entry,
}
BUILDERS = EDITABLE_BUILDERS | READ_ONLY_BUILDERS
