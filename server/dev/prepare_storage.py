"""Checks that PostgreSQL and Redis are reachable, and creates the database if it is missing.

Runs before Django can, and reads DATABASE_URL, REDIS_URL and REDIS_NAMESPACE. A failure exits with
one line that names the service and omits its credentials.
"""

import argparse
import os
import sys
from urllib.parse import unquote, urlsplit

import psycopg
import redis
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 3


def format_failure(*, service: str, variable_name: str, url: str, error: Exception) -> str:
    # The client's own message is omitted: a URL parsing error can quote the password.
    address = url.rpartition("@")[2].split("://")[-1].partition("?")[0]
    return (
        f"Cannot connect to {service} at {address} ({type(error).__name__}): "
        f"start it, or correct {variable_name}."
    )


def prepare_database(*, url: str, reset: bool) -> None:
    try:
        database_name = unquote(urlsplit(url).path.removeprefix("/"))
        connection = psycopg.connect(
            url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
    except (psycopg.Error, ValueError) as error:
        failure = format_failure(
            service="PostgreSQL", variable_name="DATABASE_URL", url=url, error=error
        )
        sys.exit(f"{failure} Its role, by default your user name, must exist and have CREATEDB.")

    if not database_name:
        sys.exit("DATABASE_URL must end with a database name, as in postgres://localhost/deskbell.")
    identifier = sql.Identifier(database_name)
    with connection:
        try:
            if reset:
                connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if connection.execute(query, [database_name]).fetchone() is None:
                connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
        except psycopg.Error as error:
            sys.exit(f"PostgreSQL cannot create {database_name}: {error.diag.message_primary}.")


def prepare_redis(*, url: str, namespace: str, reset: bool) -> None:
    try:
        client = redis.Redis.from_url(
            url,
            socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
            socket_timeout=CONNECT_TIMEOUT_SECONDS,
        )
        client.ping()
    except (redis.RedisError, ValueError) as error:
        sys.exit(format_failure(service="Redis", variable_name="REDIS_URL", url=url, error=error))

    if reset:
        for key in client.scan_iter(match=f"{namespace}:*"):
            client.delete(key)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--reset", action="store_true", help="drop the database and delete the namespace's keys"
    )
    reset = parser.parse_args().reset
    prepare_database(url=os.environ["DATABASE_URL"], reset=reset)
    prepare_redis(url=os.environ["REDIS_URL"], namespace=os.environ["REDIS_NAMESPACE"], reset=reset)


if __name__ == "__main__":
    main()
