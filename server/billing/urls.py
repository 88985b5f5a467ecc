from django.urls import path, re_path

from billing import views
from billing.evidence_page import render_evidence_page

urlpatterns = [
    path("contracts", views.ContractListView.as_view()),
    path("contracts/<slug:id>", views.ContractDetailView.as_view()),
    path("contracts/<slug:id>/bill-figures", views.BillFiguresView.as_view()),
    path("payments", views.PaymentListView.as_view()),
    path("payments/<slug:id>", views.PaymentDetailView.as_view()),
    path("payments/<slug:id>/verify", views.VerifyPaymentView.as_view()),
    path("payments/<slug:id>/pay", views.PayPaymentView.as_view()),
    path("payments/<slug:id>/evidence-link", views.EvidenceLinkView.as_view()),
    re_path(
        r"^evidence/(?P<language>en|bn)/(?P<token>[^/]+)$",
        render_evidence_page,
        name="bill-evidence",
    ),
]
