from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from deskbell.businesses.permissions import get_member
from deskbell.core.serialization import serialize_instance
from deskbell.core.validation import validate_input
from deskbell.messaging.search import get_search_page
from deskbell.messaging.search_serializers import InboxSearchQuerySerializer, SearchPageSerializer


class SearchView(APIView):
    @extend_schema(parameters=[InboxSearchQuerySerializer], responses=SearchPageSerializer)
    def get(self, request: Request) -> Response:
        query = validate_input(InboxSearchQuerySerializer, request, request.query_params)
        page = get_search_page(get_member(request), **query)
        return Response(serialize_instance(SearchPageSerializer, page))
