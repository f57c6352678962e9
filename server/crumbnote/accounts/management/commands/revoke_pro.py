from crumbnote.accounts.management.base import SetProCommand


class Command(SetProCommand):
    help = "Revoke an account's Pro and notify its devices. Its photos are kept."
    is_pro = False
