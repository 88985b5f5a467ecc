from reports.models import PublicReport


def post_status(client, report, status, **body):
    return client.post(f"/reports/{report.id}/status", {"status": status, **body})


def post_bulk_status(client, reports, status, **body):
    report_ids = [report.id for report in reports]
    return client.post("/triage/status", {"reportIds": report_ids, "status": status, **body})


def post_assignment(client, report, assignee, **overrides):
    body = {"title": "Patch the pothole", "assigneeId": assignee.id, "dueDate": "2027-01-31"}
    return client.post(f"/reports/{report.id}/assign", {**body, **overrides})


def reload_report(report):
    return PublicReport.objects.get(pk=report.id)
