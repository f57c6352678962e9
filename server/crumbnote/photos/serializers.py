from rest_framework import serializers

from crumbnote.core.serializers import PlainSerializer


class PhotoBackupSerializer(PlainSerializer):
    handle = serializers.CharField(help_text="The `id` to download or delete the photo with.")
