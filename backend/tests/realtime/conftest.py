from tests.support.unshared_app import started_app

__all__ = ["started_app"]
