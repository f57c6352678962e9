from django.db import connection


def release_connection() -> None:
    """Return this thread's connection to the pool before slow work; a later query takes another.

    Django otherwise holds it until the response ends, so a few slow requests would exhaust the
    pool. Must not be called inside a transaction.
    """
    connection.close()
