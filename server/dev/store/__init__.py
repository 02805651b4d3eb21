from dev.store.service import DECLINE_REASON, FakeBillingService

__all__ = ["DECLINE_REASON", "FakeBillingService"]
