from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.permissions import allow_anyone
from assets import selectors
from assets.search import list_asset_matches, rank_assets
from assets.serializers import AssetMatchSerializer, AssetQuerySerializer, AssetSerializer
from core.pagination import PagePagination


class AssetPagination(PagePagination):
    page_size = 25


class AssetListView(ApiView):
    access_rules = {"GET": allow_anyone}
    pagination_class = AssetPagination

    @extend_schema(parameters=[AssetQuerySerializer], responses=AssetMatchSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Assets that match `q`, ignoring case, Unicode form and digit script."""
        query = self.parse_query(AssetQuerySerializer)
        limit = AssetPagination.get_row_limit(query["page"])
        ranks = rank_assets(query["q"], limit=limit, agency_id=query.get("agency_id", ""))
        page = list_asset_matches(dict(self.get_page(ranks)), query["q"])
        return self.get_paginated_response(AssetMatchSerializer(page, many=True).data)


class AssetDetailView(ApiView):
    access_rules = {"GET": allow_anyone}

    @extend_schema(responses=AssetSerializer)
    def get(self, request: Request, id: str) -> Response:
        return self.build_response(AssetSerializer, selectors.get_asset_detail(id))


class AssetByCodeView(ApiView):
    access_rules = {"GET": allow_anyone}

    @extend_schema(responses=AssetSerializer)
    def get(self, request: Request, code: str) -> Response:
        """The asset with a scanned or typed code. 404 means that the code is not registered."""
        return self.build_response(AssetSerializer, selectors.get_asset_detail_by_code(code))
