"""The call state machine.

Every input (a provider event, a member's request, a deadline) runs in `transactions.change_call`,
which hands a LockedCall to the rules in the other modules here. The rules only
change rows and queue provider commands; the commands are sent after the commit.
"""
