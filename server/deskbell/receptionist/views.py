from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import get_object_or_404
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.permissions import IsOwner, get_member
from deskbell.core.validation import validate_input
from deskbell.receptionist.deletion import delete_greeting, delete_target
from deskbell.receptionist.greetings import create_greeting
from deskbell.receptionist.menus import save_menu
from deskbell.receptionist.models import Menu, RingGroup
from deskbell.receptionist.ring_groups import save_ring_group
from deskbell.receptionist.selectors import list_greetings, list_menus, list_ring_groups
from deskbell.receptionist.serializers import (
    GreetingSerializer,
    MenuInputSerializer,
    MenuSerializer,
    RingGroupInputSerializer,
    RingGroupSerializer,
)


class OwnerView(APIView):
    permission_classes = [IsOwner]

    @property
    def business_id(self) -> UUID:
        return get_member(self.request).business_id


class MenuListView(OwnerView):
    @extend_schema(responses=MenuSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(MenuSerializer(list_menus(self.business_id), many=True).data)

    @extend_schema(request=MenuInputSerializer, responses={201: MenuSerializer})
    def post(self, request: Request) -> Response:
        menu = Menu(business_id=self.business_id)
        save_menu(menu=menu, **validate_input(MenuInputSerializer, request, request.data))
        saved_menu = get_object_or_404(list_menus(self.business_id), pk=menu.pk)
        return Response(MenuSerializer(saved_menu).data, status=status.HTTP_201_CREATED)


class MenuDetailView(OwnerView):
    def get_menu(self, id: UUID) -> Menu:
        return get_object_or_404(list_menus(self.business_id), pk=id)

    @extend_schema(request=MenuInputSerializer, responses=MenuSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        menu = self.get_menu(id)
        save_menu(menu=menu, **validate_input(MenuInputSerializer, request, request.data))
        return Response(MenuSerializer(self.get_menu(id)).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_target(target=self.get_menu(id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class RingGroupListView(OwnerView):
    @extend_schema(responses=RingGroupSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(RingGroupSerializer(list_ring_groups(self.business_id), many=True).data)

    @extend_schema(request=RingGroupInputSerializer, responses={201: RingGroupSerializer})
    def post(self, request: Request) -> Response:
        group = RingGroup(business_id=self.business_id)
        body = validate_input(RingGroupInputSerializer, request, request.data)
        save_ring_group(group=group, **body)
        saved_group = get_object_or_404(list_ring_groups(self.business_id), pk=group.pk)
        return Response(RingGroupSerializer(saved_group).data, status=status.HTTP_201_CREATED)


class RingGroupDetailView(OwnerView):
    def get_group(self, id: UUID) -> RingGroup:
        return get_object_or_404(list_ring_groups(self.business_id), pk=id)

    @extend_schema(request=RingGroupInputSerializer, responses=RingGroupSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        group = self.get_group(id)
        body = validate_input(RingGroupInputSerializer, request, request.data)
        save_ring_group(group=group, **body)
        return Response(RingGroupSerializer(self.get_group(id)).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_target(target=self.get_group(id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class GreetingListView(OwnerView):
    parser_classes = [MultiPartParser]

    @extend_schema(responses=GreetingSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(GreetingSerializer(list_greetings(self.business_id), many=True).data)

    @extend_schema(request=GreetingSerializer, responses={201: GreetingSerializer})
    def post(self, request: Request) -> Response:
        body = validate_input(GreetingSerializer, request, request.data)
        greeting = create_greeting(business_id=self.business_id, **body)
        return Response(GreetingSerializer(greeting).data, status=status.HTTP_201_CREATED)


class GreetingDetailView(OwnerView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_greeting(greeting=get_object_or_404(list_greetings(self.business_id), pk=id))
        return Response(status=status.HTTP_204_NO_CONTENT)
