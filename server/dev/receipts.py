import re

from crumbnote.accounts.receipts import InvalidReceiptError


class DevReceiptVerifier:
    """Accepts any receipt of the form `dev-receipt:<payment id>`."""

    def verify_receipt(self, receipt: str) -> str:
        match = re.fullmatch(r"dev-receipt:(\S{1,200})", receipt)
        if match is None:
            raise InvalidReceiptError("Expected dev-receipt:<payment id>.")
        return match[1]
