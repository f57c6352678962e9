import re
import unicodedata

from rest_framework import serializers

from crumbnote.accounts.serializers import NormalizedEmailField
from crumbnote.core.serializers import PlainSerializer
from crumbnote.restore.models import CODE_LENGTH


class RestoreCodeSerializer(PlainSerializer):
    email = NormalizedEmailField()


class RestoreConfirmSerializer(PlainSerializer):
    email = NormalizedEmailField()
    code = serializers.CharField(
        max_length=32, help_text=f"{CODE_LENGTH} digits. Spaces and hyphens are ignored."
    )

    def validate_code(self, code: str) -> str:
        digits = re.sub(r"[\s-]", "", code)
        if len(digits) != CODE_LENGTH or not digits.isdecimal():
            raise serializers.ValidationError(f"Must be {CODE_LENGTH} digits.")
        # Some phone keyboards type full-width or Arabic-Indic digits.
        return "".join(str(unicodedata.decimal(digit)) for digit in digits)
