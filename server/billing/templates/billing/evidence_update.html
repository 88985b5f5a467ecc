{% load evidence %}
<article class="card">
  <figure>
    <img src="{{ update.photo_id|build_photo_url }}" alt="{{ update.package.name }}">
    <figcaption>
      <strong>{{ update.captured_at|format_timestamp }} · {{ update.submitter.name }}</strong><br>
      {{ update.photo_lat|stringformat:".5f"|localize_digits }}, {{ update.photo_lng|stringformat:".5f"|localize_digits }}
      {% if update.accuracy_m is not None %}· ±{{ update.accuracy_m|stringformat:".0f"|localize_digits }} {{ words.meters }}{% endif %}
    </figcaption>
  </figure>
  <div class="line">
    <strong>{{ update.package.name }} · {{ update.progress_pct|format_percent }}</strong>
    <span class="chip {{ update.review_status }}">{{ update.review_status|translate_code }}</span>
  </div>
  {% if update.site %}<p class="muted">{{ update.site.name }}</p>{% endif %}
  <p class="muted">{{ words.distance }}: {{ update.distance_m|stringformat:".0f"|localize_digits }} {{ words.meters }} ({{ words.radius }} {{ update.radius_m|localize_digits }} {{ words.meters }})</p>
  <p class="muted">{{ words.received }}: {{ update.synced_at|format_timestamp }}</p>
  {% if update.reviewed_at and update.review_status != "pending" %}
  <p class="muted">{{ update.review_status|translate_code }}: {{ update.reviewed_by.name }} · {{ update.reviewed_at|format_timestamp }}</p>
  {% endif %}
  {% for flag in update.flags %}<span class="chip flag">{{ flag|translate_code }}</span> {% endfor %}
  {% if update.note %}<p class="quote">{{ update.note }}</p>{% endif %}
</article>
