from django.urls import path

from deskbell.billing import views

urlpatterns = [
    path("billing/offer", views.OfferView.as_view()),
    path("billing/receipts", views.ReceiptListView.as_view()),
    path("billing/subscriptions", views.SubscriptionListView.as_view()),
    path("billing/refresh", views.RefreshView.as_view()),
    path("billing/invoices", views.InvoiceListView.as_view()),
]
