from rest_framework import serializers

from deskbell.businesses.models import Member
from deskbell.businesses.removal import RemovalPreview


class RemovedMemberSerializer(serializers.ModelSerializer[Member]):
    class Meta:
        model = Member
        fields = read_only_fields = ["id", "display_name"]


class RemovalPreviewSerializer(serializers.Serializer[RemovalPreview]):
    routes = serializers.ListField(
        child=serializers.CharField(), help_text="Describes each route that will go to voicemail."
    )
    emptied_group_names = serializers.ListField(
        child=serializers.CharField(), help_text="The ring groups with no other member."
    )
    conversation_count = serializers.IntegerField(help_text="Open and assigned to the member.")
    scheduled_text_count = serializers.IntegerField()
