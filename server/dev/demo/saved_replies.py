from deskbell.businesses.models import Business
from deskbell.saved_replies.models import SavedReply

BODIES_BY_TITLE = {
    "Ask for a photo": "Could you text us a photo of the problem, {first name}? "
    "It helps us bring the right parts.",
    "Hours": "We're open Monday to Friday, 8 AM to 5 PM, and Saturday, 10 AM to 2 PM.",
    "On my way": "Hi {first name}, this is {my name} from {business name}. "
    "I'm on my way and should be there in about 20 minutes.",
    "Part is in": "{first name}, your part is in. Which day suits you for the repair?",
    "Pay online": "You can pay your invoice at harbor.example/pay. Thanks, {first name}!",
    "Review request": "Thanks for choosing {business name}, {first name}! "
    "If you have a minute, we'd love a review: harbor.example/review",
}


def create_saved_replies(business: Business) -> None:
    SavedReply.objects.bulk_create(
        SavedReply(business=business, title=title, body=body)
        for title, body in BODIES_BY_TITLE.items()
    )
