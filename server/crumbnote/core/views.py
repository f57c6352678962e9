from rest_framework.views import APIView


class PublicView(APIView):
    # Ignores the Authorization header, so a stale token cannot block the request.
    authentication_classes = []
    permission_classes = []
