"""Tests against a uvicorn process and a Celery worker, over real sockets."""
