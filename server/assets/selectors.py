from assets.models import Asset


def find_asset_by_code(code: str) -> Asset | None:
    return Asset.objects.filter(qr_code=code, is_archived=False).first()
