from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.permissions import get_member
from deskbell.contacts import selectors, services
from deskbell.contacts.history import get_history_page
from deskbell.contacts.history_serializers import HistoryPageSerializer
from deskbell.contacts.importing import import_contacts
from deskbell.contacts.models import Contact
from deskbell.contacts.serializers import (
    ContactInputSerializer,
    ContactPageSerializer,
    ContactQuerySerializer,
    ContactSerializer,
    ImportOutcomeSerializer,
    ImportSerializer,
)
from deskbell.core.pagination import get_page
from deskbell.core.query_serializers import PageQuerySerializer
from deskbell.core.serialization import serialize_instance
from deskbell.core.validation import validate_input

SNAPSHOT_SIZE = 3000


def _get_contact(request: Request, contact_id: UUID) -> Contact:
    contacts = selectors.list_contacts(get_member(request).business_id)
    return get_object_or_404(contacts, pk=contact_id)


class ContactListView(APIView):
    @extend_schema(
        operation_id="contacts_list",
        parameters=[ContactQuerySerializer],
        responses=ContactPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List or search the business's contacts, alphabetically."""
        query = validate_input(ContactQuerySerializer, request, request.query_params)
        contacts = selectors.search_contacts(get_member(request).business_id, query["query"])
        page = get_page(
            contacts, key_field="sort_key", cursor=query.get("cursor"), is_ascending=True
        )
        return Response(serialize_instance(ContactPageSerializer, page))

    @extend_schema(request=ContactInputSerializer, responses={201: ContactSerializer})
    def post(self, request: Request) -> Response:
        body = validate_input(ContactInputSerializer, request, request.data)
        member = get_member(request)
        contact = Contact(business_id=member.business_id, created_by=member)
        services.save_contact(contact=contact, **body)
        return Response(
            serialize_instance(ContactSerializer, _get_contact(request, contact.id)),
            status=status.HTTP_201_CREATED,
        )


class ContactSnapshotView(APIView):
    @extend_schema(responses=ContactPageSerializer)
    def get(self, request: Request) -> Response:
        """List the first 3,000 contacts, for offline use. `nextCursor` is null if that is all."""
        contacts = selectors.list_contacts(get_member(request).business_id)
        page = get_page(
            contacts, key_field="sort_key", cursor=None, size=SNAPSHOT_SIZE, is_ascending=True
        )
        return Response(serialize_instance(ContactPageSerializer, page))


class ContactDetailView(APIView):
    @extend_schema(responses=ContactSerializer)
    def get(self, request: Request, contact_id: UUID) -> Response:
        return Response(serialize_instance(ContactSerializer, _get_contact(request, contact_id)))

    @extend_schema(request=ContactInputSerializer, responses=ContactSerializer)
    def put(self, request: Request, contact_id: UUID) -> Response:
        contact = _get_contact(request, contact_id)
        body = validate_input(ContactInputSerializer, request, request.data)
        services.save_contact(contact=contact, **body)
        return Response(serialize_instance(ContactSerializer, _get_contact(request, contact_id)))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, contact_id: UUID) -> Response:
        services.delete_contact(contact=_get_contact(request, contact_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ContactHistoryView(APIView):
    @extend_schema(parameters=[PageQuerySerializer], responses=HistoryPageSerializer)
    def get(self, request: Request, contact_id: UUID) -> Response:
        contact = _get_contact(request, contact_id)
        query = validate_input(PageQuerySerializer, request, request.query_params)
        page = get_history_page(get_member(request), contact, query.get("cursor"))
        return Response(serialize_instance(HistoryPageSerializer, page))


class ContactImportView(APIView):
    @extend_schema(request=ImportSerializer, responses=ImportOutcomeSerializer(many=True))
    def post(self, request: Request) -> Response:
        """Import address book entries, and return one outcome for each, in order."""
        body = validate_input(ImportSerializer, request, request.data)
        outcomes = import_contacts(member=get_member(request), entries=body["entries"])
        return Response(ImportOutcomeSerializer(outcomes, many=True).data)
