from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

# Loads the apps, which must precede the import of any model.
http_application = get_asgi_application()

from notifications.consumers import LiveUpdatesConsumer  # noqa: E402

# A socket authenticates with a message and never with a cookie, so its origin needs no check.
application = ProtocolTypeRouter(
    {
        "http": http_application,
        "websocket": URLRouter([path("ws", LiveUpdatesConsumer.as_asgi())]),
    }
)
