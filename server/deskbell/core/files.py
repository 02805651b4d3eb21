from django.db import models, transaction


def list_file_fields(model: type[models.Model]) -> list[models.FileField]:
    return [field for field in model._meta.fields if isinstance(field, models.FileField)]


def delete_files_on_commit(instance: models.Model, **_kwargs: object) -> None:
    files = [getattr(instance, field.name) for field in list_file_fields(type(instance))]

    def delete_files() -> None:
        for file in files:
            file.delete(save=False)

    transaction.on_commit(delete_files, robust=True)
