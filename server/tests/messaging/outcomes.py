# Long enough for every attempt to send a text.
ALL_ATTEMPTS_SECONDS = 300


def get_outcome(messenger):
    (message,) = messenger.list_messages()
    return message["state"], message["failureReason"]
