{% extends "billing/page.html" %}
{% load evidence %}
{% block title %}{{ words.title }} · {{ bill.contract.number }} · {{ bill.bill_no }}{% endblock %}
{% block content %}
<header>
  <div>
    <p class="muted">{{ agency_name }} · {{ words.title }}</p>
    <h1>{{ words.bill }} {{ bill.bill_no|localize_digits }}</h1>
  </div>
  <button onclick="print()">{{ words.print }}</button>
</header>

<div class="card">
  <div class="line">
    <p class="amount">{{ bill.amount|format_taka }}</p>
    <span class="chip {{ bill.status }}">{{ bill.status|translate_code }}</span>
  </div>
  <dl>
    <div class="line"><dt>{{ words.project }}</dt><dd>{{ bill.project.name }}</dd></div>
    {% if bill.project.external_ref %}<div class="line"><dt>{{ words.external_ref }}</dt><dd>{{ bill.project.external_ref }}</dd></div>{% endif %}
    <div class="line"><dt>{{ words.contract }}</dt><dd>{{ bill.contract.number }}</dd></div>
    <div class="line"><dt>{{ words.contractor }}</dt><dd>{{ bill.contract.contractor }}</dd></div>
    <div class="line"><dt>{{ words.claimed_progress }}</dt><dd>{{ bill.progress_pct|format_percent }}</dd></div>
  </dl>
</div>
{% if not bill.verified_at %}<p class="notice pending">{{ words.draft_warning }}</p>{% endif %}
{% if bill.is_flagged %}<p class="notice flag">{{ words.flag_warning }}</p>{% endif %}

<h2>{{ words.calculation }}</h2>
<dl class="card">
  <div class="line"><dt>{{ words.contract_value }}</dt><dd>{{ figures.contract_value|format_taka }}</dd></div>
  <div class="line"><dt>{{ words.highest_progress }}</dt><dd>{{ figures.highest_progress_pct|format_percent }}</dd></div>
  <div class="line"><dt>{{ words.earlier_amount }}</dt><dd>{{ figures.earlier_amount|format_taka }}</dd></div>
  <div class="line total"><dt>{{ words.limit }}</dt><dd>{{ figures.limit|format_taka }}</dd></div>
  {% if figures.mean_limit < figures.limit %}
  <div class="line"><dt>{{ words.mean_progress }}</dt><dd>{{ figures.mean_progress_pct|format_percent }}</dd></div>
  <div class="line"><dt>{{ words.mean_limit }}</dt><dd>{{ figures.mean_limit|format_taka }}</dd></div>
  {% endif %}
  {% if bill.override_reason %}
  <div class="line"><dt>{{ words.override_reason }}</dt><dd>{{ bill.override_reason }}</dd></div>
  {% endif %}
</dl>

{% if bill.verified_at %}
<h2>{{ words.approvals }}</h2>
<dl class="card">
  <div class="line"><dt>{{ words.verified_by }}</dt><dd>{{ bill.verified_by.name }}</dd></div>
  <div class="line"><dt>{{ words.verified_on }}</dt><dd>{{ bill.verified_at|format_timestamp }}</dd></div>
  {% if bill.paid_date %}
  <div class="line"><dt>{{ words.paid_on }}</dt><dd>{{ bill.paid_date|format_date }}</dd></div>
  <div class="line"><dt>{{ words.reference }}</dt><dd>{{ bill.payment_reference }}</dd></div>
  {% endif %}
</dl>
{% endif %}

<h2 id="updates">{{ words.evidence }}</h2>
<div class="updates">
  {% for update in updates %}
  {% include "billing/evidence_update.html" %}
  {% empty %}
  <p class="card">{{ words.no_updates }}</p>
  {% endfor %}
</div>

<footer class="muted">Nojor · {{ words.generated }} {{ generated_at|format_timestamp }} · {{ words.gross_note }}</footer>
{% endblock %}
