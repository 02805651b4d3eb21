"""The demo business's week of texts, by conversation and oldest first."""

from dataclasses import dataclass
from functools import partial

from dev.carrier.texts import Outcome
from dev.demo import contacts
from dev.demo.business import JUNE, MAIN_LINE, MAYA, REPAIRS_LINE, SAM, THEO


@dataclass(frozen=True)
class TextScript:
    remote: str
    line: str
    business_minutes_ago: int
    body: str
    # The member who sent the text, or None for the customer.
    extension: str | None = None
    is_unread: bool = False
    photo_name: str | None = None
    outcome: Outcome = Outcome.DELIVERED


ana = partial(TextScript, contacts.ANA, MAIN_LINE)
bay_supply = partial(TextScript, contacts.BAY_SUPPLY, REPAIRS_LINE)
ben = partial(TextScript, contacts.BEN, MAIN_LINE)
cafe = partial(TextScript, contacts.LAKESIDE_CAFE, MAIN_LINE)
dana = partial(TextScript, contacts.DANA, MAIN_LINE)
elena = partial(TextScript, contacts.ELENA, MAIN_LINE)
gus = partial(TextScript, contacts.GUS, MAIN_LINE)
hiro = partial(TextScript, contacts.HIRO, MAIN_LINE)
marcus = partial(TextScript, contacts.MARCUS, REPAIRS_LINE)
new_customer = partial(TextScript, contacts.NEW_CUSTOMER, MAIN_LINE)
omar = partial(TextScript, contacts.OMAR, REPAIRS_LINE)
priya = partial(TextScript, contacts.PRIYA, MAIN_LINE)
ruth = partial(TextScript, contacts.RUTH, MAIN_LINE)
short_code = partial(TextScript, contacts.SHORT_CODE, MAIN_LINE)

TEXT_SCRIPTS = [
    dana(648, "Good talking to you, Dana. Send us a photo if it starts dripping again.", MAYA),
    dana(640, "Will do, thank you!"),
    dana(31, "Our water heater is leaking again. Any chance someone can come this week?"),
    dana(30, "", photo_name="water-heater"),
    dana(24, "That looks like the relief valve. Turn the blue handle on top to stop it.", MAYA),
    dana(5, "We can be there Thursday at 2 PM.", THEO),
    dana(3, "Perfect 🙏", is_unread=True),
    dana(2, "Can they come to the back door?", is_unread=True),
    new_customer(35, "Hi, do you fix tankless heaters?", is_unread=True),
    omar(
        1490, "Thanks for the call, Omar. Your repiping quote: https://harbor.example/q/318", MAYA
    ),
    omar(1402, "Got it. Does that include patching the drywall?"),
    omar(1391, "It does. Painting is the only extra.", SAM),
    cafe(1270, "As promised, the new invoice: https://harbor.example/i/2036", JUNE),
    cafe(1255, "Paid, thanks. Any news on the grease trap lid?"),
    cafe(1249, "It’s on order. We’ll let you know the day it arrives.", JUNE),
    cafe(88, "The part came in. What’s your quietest hour?", THEO),
    cafe(81, "After 3 is best. Coffee’s on us ☕"),
    priya(276, "Could you send the invoice again?"),
    priya(262, "Of course: https://harbor.example/i/2041", MAYA),
    priya(251, "Got it. And the new faucet looks great!"),
    priya(247, "Glad to hear it. Call (415) 555-0177 if it ever drips.", THEO),
    gus(447, "Hi Gus, you’re booked for Friday at 9 AM.", MAYA, outcome=Outcome.LANDLINE),
    ana(1032, "Hi Ana, Sam will be there tomorrow between 10 and 11.", JUNE),
    ana(1020, "Great. The gate code is 4471, and the dog is friendly."),
    ana(540, "Drain is running perfectly. I just sent the payment."),
    ana(531, "Thanks, all paid up!", JUNE),
    marcus(858, "Tenant in 3B says the toilet won’t stop running. Key is in the lockbox."),
    marcus(851, "I’m ten minutes away.", THEO),
    marcus(790, "All done. New flapper and fill valve.", THEO),
    marcus(772, "👍"),
    short_code(930, "ParcelPoint: Your order 88213 is ready for pickup at locker 14."),
    bay_supply(1180, "Do you have two 3/4 inch relief valves in stock?", SAM),
    bay_supply(1166, "Yes, they’re at the counter under Harbor. We close at 5."),
    elena(1890, "Hi Elena, your yearly heater check is due. Want us to book it?", JUNE),
    elena(1822, "STOP"),
    ben(2360, "Rough-in inspection moved to the 22nd. Can your crew finish by then?"),
    ben(2341, "Yes. Theo and Sam will be on site all next week.", MAYA),
    hiro(2560, "Do you work in Daly City?"),
    hiro(2551, "We do! What’s the trouble?", JUNE),
    hiro(2540, "Low pressure in the upstairs shower. No rush, I’ll call next month."),
    ruth(2840, "Hi Ruth, this is Maya at Harbor Plumbing. You can text us here any time.", MAYA),
    ruth(2781, "Thank you dear. The kitchen sink is much better."),
]
