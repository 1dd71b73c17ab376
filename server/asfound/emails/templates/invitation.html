{% extends "layout.html" %}
{% block heading %}{{ heading }}{% endblock %}
{% block content %}
<p style="margin:0 0 20px">{{ introduction }}</p>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout:fixed;padding:10px 16px;border-radius:12px;background:#F4F8FC">
  {% for step in steps %}
  <tr>
    <td width="40" valign="top" style="padding:8px 0"><div style="width:28px;border-radius:14px;background:#0A62D0;font-size:14px;line-height:28px;font-weight:800;text-align:center;color:#FFFFFF">{{ loop.index }}</div></td>
    <td style="padding:8px 0;font-weight:700">{{ step }}</td>
  </tr>
  {% endfor %}
</table>
{% endblock %}
