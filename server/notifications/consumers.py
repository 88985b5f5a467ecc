"""The /ws endpoint. docs/notifications.md describes its messages and close codes."""

import asyncio
import json
from contextlib import suppress
from enum import IntEnum
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.apps import apps
from redis.exceptions import RedisError
from rest_framework.exceptions import ValidationError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.callers import Caller, hash_device_id
from accounts.models import AuthSession, User
from accounts.scoping import scope_queryset
from accounts.tasks import build_session_group
from accounts.tokens import find_session_by_id, get_session
from core.errors import InvalidInputError, UnauthenticatedError
from notifications.groups import list_caller_groups
from notifications.serializers import SocketMessageSerializer

MAX_MESSAGE_LENGTH = 2000
AUTHENTICATION_TIMEOUT_SECONDS = 20
# Each ping rechecks the session, so this bounds how long a revoked socket outlives a Redis outage.
PING_TIMEOUT_SECONDS = 75


class CloseCode(IntEnum):
    INVALID_MESSAGE = 4400
    UNAUTHENTICATED = 4401
    TIMEOUT = 4408
    UNAVAILABLE = 4503


def parse_message(text: str | None) -> dict[str, str]:
    if text is None or len(text) > MAX_MESSAGE_LENGTH:
        raise ValueError(f"A message must be text of at most {MAX_MESSAGE_LENGTH} characters")
    serializer = SocketMessageSerializer(data=json.loads(text))
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def list_session_groups(session: AuthSession) -> list[str]:
    return [build_session_group(session.id), *list_caller_groups(Caller(user=session.user))]


def is_record_readable(user: User, *, model_label: str, record_id: str) -> bool:
    records = apps.get_model(model_label)._default_manager.filter(pk=record_id)
    return scope_queryset(records, user).exists()


class LiveUpdatesConsumer(AsyncJsonWebsocketConsumer):  # type: ignore[misc]
    def __init__(self) -> None:
        super().__init__()
        self.session: AuthSession | None = None
        self.joined_groups: list[str] = []
        self.timeout_task: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        await self.accept()
        self.restart_timeout(AUTHENTICATION_TIMEOUT_SECONDS)

    async def disconnect(self, code: int) -> None:
        self.cancel_timeout()
        for group in self.joined_groups:
            with suppress(RedisError):
                await self.channel_layer.group_discard(group, self.channel_name)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        try:
            message = parse_message(text_data)
            if message["type"] == "authenticate" and not self.joined_groups:
                await self.authenticate(message)
            elif message["type"] == "ping" and self.joined_groups:
                await self.answer_ping()
            else:
                raise ValueError(f"A message of type {message['type']} is out of order")
            self.restart_timeout(PING_TIMEOUT_SECONDS)
        except (ValueError, RecursionError, ValidationError, InvalidInputError):
            await self.close(CloseCode.INVALID_MESSAGE)
        except UnauthenticatedError:
            await self.close(CloseCode.UNAUTHENTICATED)
        except RedisError:
            await self.close(CloseCode.UNAVAILABLE)

    async def authenticate(self, message: dict[str, str]) -> None:
        if "access" in message:
            self.session = await database_sync_to_async(get_session)(AccessToken, message["access"])
        if self.session is not None:
            self.joined_groups = list_session_groups(self.session)
        else:
            device = Caller(device_hash=hash_device_id(message.get("device_id", "")))
            self.joined_groups = list_caller_groups(device)
        for group in self.joined_groups:
            await self.channel_layer.group_add(group, self.channel_name)
        await self.send_json({"type": "ready"})

    async def answer_ping(self) -> None:
        if self.session is not None:
            session = await database_sync_to_async(find_session_by_id)(self.session.id)
            if session is None or list_session_groups(session) != self.joined_groups:
                raise UnauthenticatedError("not_authenticated", "The session or role has changed")
        # The pong travels through Redis, so that it proves the path that events take.
        await self.channel_layer.send(self.channel_name, {"type": "send_pong"})

    def cancel_timeout(self) -> None:
        if self.timeout_task is not None:
            self.timeout_task.cancel()

    def restart_timeout(self, seconds: float) -> None:
        async def close_after_timeout() -> None:
            await asyncio.sleep(seconds)
            await self.close(CloseCode.TIMEOUT)

        self.cancel_timeout()
        self.timeout_task = asyncio.create_task(close_after_timeout())

    # Channels calls each method below for the channel layer message whose `type` is its name.

    async def send_pong(self, event: dict[str, Any]) -> None:
        await self.send_json({"type": "pong"})

    async def end_session(self, event: dict[str, Any]) -> None:
        await self.close(CloseCode.UNAUTHENTICATED)

    async def send_notification(self, event: dict[str, Any]) -> None:
        await self.send_json({"type": "notification", "id": event["notification_id"]})

    async def send_change(self, event: dict[str, Any]) -> None:
        await self.send_json(
            {"type": "change", "entityType": event["entity_type"], "id": event["entity_id"]}
        )

    async def send_staff_change(self, event: dict[str, Any]) -> None:
        if self.session is None:
            return
        user = self.session.user
        if not user.is_contractor or await database_sync_to_async(is_record_readable)(
            user, model_label=event["model"], record_id=event["entity_id"]
        ):
            await self.send_change(event)
