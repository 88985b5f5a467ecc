from assets.labels import render_label_sheet
from assets.models import Asset


def test_label_shows_the_code_beside_its_image():
    html = render_label_sheet([Asset(name="School pump", qr_code="7K2M-9QXD-4T")])

    assert "<code>7K2M-9QXD-4T</code>" in html
    assert '<img src="data:image/svg+xml' in html


def test_label_keeps_a_name_as_text():
    assert "&lt;b&gt;Pump" in render_label_sheet([Asset(name="<b>Pump")])
