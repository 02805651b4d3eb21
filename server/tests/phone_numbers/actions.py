from uuid import uuid4

E164 = "+14155550150"
PORT_BODY = {
    "e164": "(707) 555-0188",
    "carrier": "Coastline Wireless",
    "accountNumber": "48213-07",
    "pin": "739184",
    "holderName": "Maya Chen",
}


def create_receipt(sku="number_slot_1", outcome="approve"):
    return f"{sku}:{uuid4()}:{outcome}"


def get_offer(client):
    return client.get("/billing/offer").json()


def send_receipt(client, receipt):
    return client.post("/billing/receipts", {"receipt": receipt})


def pay_for_slot(client):
    assert send_receipt(client, create_receipt(get_offer(client)["sku"])).status_code == 204


def buy_number(client, e164=E164):
    return client.post("/numbers", {"e164": e164})


def submit_port(client, **overrides):
    return client.post("/ports", PORT_BODY | overrides)
