{% extends "layout.html" %}
{% block overline %}
<p style="margin:0 0 4px;font-size:13px;line-height:18px;font-weight:800;letter-spacing:.4px;text-transform:uppercase;color:#0A62D0">{{ report_title }}</p>
{% endblock %}
{% block heading %}{{ document.subject }}{% endblock %}
{% block content %}
<p style="margin:0 0 16px">{{ introduction }}</p>
<table width="100%" cellpadding="0" cellspacing="0" style="table-layout:fixed;margin-bottom:12px;font-size:14px;line-height:20px">
  {% for label, value in details %}
  <tr>
    <th scope="row" width="92" align="left" valign="top" style="padding:10px 0;border-top:1px solid #DFE7F0;font-weight:400;color:#55657A">{{ label }}</th>
    <td dir="auto" align="left" style="padding:10px 0;border-top:1px solid #DFE7F0;font-weight:700">{{ value }}</td>
  </tr>
  {% endfor %}
</table>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout:fixed;padding:14px;border-radius:12px;background:#E4F0FE;font-size:14px;line-height:20px"><tr>
  <td width="56"><div style="width:44px;border-radius:10px;background:#0A62D0;font-size:12px;line-height:44px;font-weight:800;text-align:center;color:#FFFFFF">PDF</div></td>
  <td><span style="color:#55657A">{{ text.attachment }}</span><br><strong>{{ file_name }}</strong></td>
</tr></table>
{% endblock %}
