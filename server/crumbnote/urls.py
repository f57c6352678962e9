from django.urls import path, register_converter
from django.urls.converters import UUIDConverter

from crumbnote.accounts.views import AccountView, EntitlementView, PurchaseView, TokenRefreshView
from crumbnote.advisor.views import AdvisorView
from crumbnote.core.health import HealthView
from crumbnote.photos.views import PhotoView
from crumbnote.restore.views import RestoreConfirmView, RestoreRequestView


class AnyCaseUUIDConverter(UUIDConverter):
    regex = UUIDConverter.regex.replace("a-f", "a-fA-F")


register_converter(AnyCaseUUIDConverter, "any_case_uuid")

urlpatterns = [
    path("account", AccountView.as_view()),
    path("advisor", AdvisorView.as_view()),
    path("entitlement", EntitlementView.as_view()),
    path("health", HealthView.as_view()),
    path("photos/<any_case_uuid:id>", PhotoView.as_view()),
    path("purchases", PurchaseView.as_view()),
    path("restore/confirm", RestoreConfirmView.as_view()),
    path("restore/request", RestoreRequestView.as_view()),
    path("token/refresh", TokenRefreshView.as_view()),
]

handler400 = "crumbnote.core.error_handlers.handle_bad_request"
handler404 = "crumbnote.core.error_handlers.handle_not_found"
handler500 = "crumbnote.core.error_handlers.handle_server_error"
