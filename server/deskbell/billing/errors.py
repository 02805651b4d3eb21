from rest_framework import status
from rest_framework.exceptions import APIException


class PaymentRequiredError(APIException):
    status_code = status.HTTP_402_PAYMENT_REQUIRED
    default_code = "payment_required"
    default_detail = "Subscribe to add this number."


class StoreTimeoutError(APIException):
    status_code = status.HTTP_504_GATEWAY_TIMEOUT
    default_code = "store_timeout"
    default_detail = "The store took too long to confirm your payment."
