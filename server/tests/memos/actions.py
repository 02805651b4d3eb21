from uuid import uuid4


def post_memo(client, text="Prefers afternoons.", **fields):
    return client.post("/memos", {"id": uuid4(), "operationId": uuid4(), "text": text, **fields})


def create_memo(client, text="Prefers afternoons.", **fields):
    return post_memo(client, text, **fields).json()["memo"]


def put_memo(client, memo_id, text="Prefers mornings.", operation_id=None):
    return client.put(f"/memos/{memo_id}", {"operationId": operation_id or uuid4(), "text": text})


def delete_memo(client, memo_id, operation_id=None):
    return client.delete(f"/memos/{memo_id}?operationId={operation_id or uuid4()}")


def list_texts(client, parent_path):
    return [memo["text"] for memo in client.get(f"{parent_path}/memos").json()["results"]]
