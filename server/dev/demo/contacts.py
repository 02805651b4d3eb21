"""The demo business's customers and suppliers."""

from deskbell.businesses.models import Business
from deskbell.contacts.models import Contact
from deskbell.contacts.services import save_contact

ANA = "+14155550195"
BAY_SUPPLY = "+15105550190"
BEN = "+19165550138"
DANA = "+14155550118"
ELENA = "+14085550171"
GUS = "+14155550186"
HIRO = "+16505550126"
LAKESIDE_CAFE = "+14155550151"
MARCUS = "+15105550122"
OMAR = "+15105550164"
PRIYA = "+16285550109"
RUTH = "+14155550103"
# These two are not saved as contacts.
NEW_CUSTOMER = "+16285550147"
SHORT_CODE = "72975"

# Name, company and numbers.
CONTACTS = [
    ("Ana Kowalski", "", [ANA]),
    ("Bay Plumbing Supply", "", [BAY_SUPPLY, "+15105550191"]),
    ("Ben Adeyemi", "Adeyemi Construction", [BEN]),
    ("Carla Mendes", "Dolores Street Bakery", ["+14155550112"]),
    ("Dana Whitfield", "Whitfield Dental", [DANA, "+14155550119"]),
    ("Devon Price", "City permits office", ["+14155550160"]),
    ("Elena Petrova", "", [ELENA]),
    ("Farah Siddiqui", "", ["+16505550183"]),
    ("Gus Hale", "", [GUS]),
    ("Hiro Tanaka", "", [HIRO]),
    ("José Álvarez", "Álvarez Electric", ["+15105550135"]),
    ("Lakeside Café", "", [LAKESIDE_CAFE]),
    ("Marcus Bell", "Bell Property Management", [MARCUS, "+15105550123"]),
    ("Nora Fitzgerald", "", ["+17075550154"]),
    ("Omar Reyes", "", [OMAR]),
    ("Priya Nair", "", [PRIYA]),
    ("Ruth Abernathy", "", [RUTH]),
    ("Wen Zhao", "Sunset Laundry", ["+16285550168"]),
]


def create_contacts(business: Business) -> None:
    owner = business.get_owner()
    for name, company, phone_numbers in CONTACTS:
        contact = Contact(business=business, created_by=owner)
        save_contact(contact=contact, name=name, company=company, phones=phone_numbers)
