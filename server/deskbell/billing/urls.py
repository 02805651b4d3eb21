from django.urls import path

from deskbell.billing import views

urlpatterns = [
    path("billing/offer", views.OfferView.as_view()),
    path("billing/receipts", views.ReceiptListView.as_view()),
]
