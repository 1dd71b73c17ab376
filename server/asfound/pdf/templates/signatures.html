{% macro render_signature(role, name, signature, time_label) -%}
<div class="signature detail">
  {{ role }}<b>{{ name }}</b>
  <svg viewBox="-5 -5 {{ drawing.SIGNATURE_WIDTH + 10 }} {{ drawing.SIGNATURE_HEIGHT + 10 }}">
    <path d="{{ drawing.build_signature_path(signature) }}" fill="none" stroke="#0F1F33" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>
  {{ time_label.format(time=dates.format_timestamp(document.signed_at)) }}
</div>
{%- endmacro %}
<section class="signatures">
  <h2>{{ (2 if document.author_signature else 1) | format_count(labels.signature_heading) }}</h2>
  <p>{{ labels.agreement.format(subject=document.subject) }}</p>
  <div>
    {{- render_signature(labels.client, document.signer_name, document.signature, labels.signed_at) -}}
    {{- render_signature(labels.author, document.author_name, document.author_signature, labels.closed_at) if document.author_signature -}}
  </div>
  <div class="receipt">{{ labels.received_at.format(time=dates.format_timestamp(document.received_at)) }}</div>
</section>
