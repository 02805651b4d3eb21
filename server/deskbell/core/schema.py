from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers
from rest_framework.views import APIView


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    detail = serializers.CharField()
    attr = serializers.CharField(allow_null=True)


class ErrorResponseSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(["validation_error", "client_error", "server_error"])
    errors = ErrorSerializer(many=True)  # type: ignore[assignment]


def register_component(
    result: dict[str, Any], generator: SchemaGenerator, serializer: serializers.Serializer[Any]
) -> dict[str, str]:
    """Add a `serializer` that no view declares to the OpenAPI `result`, and return its $ref."""
    inspector = AutoSchema()
    inspector.registry = generator.registry
    inspector.view = APIView(request=None)
    inspector.method = "GET"
    component = inspector.resolve_serializer(serializer, "response")
    result["components"] = generator.registry.build({})
    return dict(component.ref)


def add_error_responses(
    result: dict[str, Any], generator: SchemaGenerator, **_kwargs: object
) -> dict[str, Any]:
    """Declare the error envelope as the default response of every operation."""
    reference = register_component(result, generator, ErrorResponseSerializer())
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": dict(reference)}},
            }
    return result
