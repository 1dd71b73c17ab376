/* The family names are ours, so that no system font of the same name replaces a bundled one. */
@font-face {
  font-family: 'Report Text';
  font-weight: 400;
  src: url(asset:Nunito_400Regular.ttf);
}
@font-face {
  font-family: 'Report Text';
  font-weight: 700;
  src: url(asset:Nunito_700Bold.ttf);
}
@font-face {
  font-family: 'Report Text';
  font-weight: 800;
  src: url(asset:Nunito_800ExtraBold.ttf);
}
@font-face {
  font-family: 'Report Greek';
  font-weight: 400;
  src: url(asset:NotoSans_400Regular.ttf);
}
@font-face {
  font-family: 'Report Greek';
  font-weight: 700;
  src: url(asset:NotoSans_700Bold.ttf);
}
@font-face {
  font-family: 'Report Arabic';
  font-weight: 400;
  src: url(asset:IBMPlexSansArabic_400Regular.ttf);
}
@font-face {
  font-family: 'Report Arabic';
  font-weight: 700;
  src: url(asset:IBMPlexSansArabic_700Bold.ttf);
}
/* All its ideographs embed in 2 MB. Those of Noto Sans SC take 6 MB of the PDF's 7. */
@font-face {
  font-family: 'Report Chinese';
  font-weight: 400;
  src: url(asset:DroidSansFallbackFull.ttf);
}
/* The characters of Noto Sans SC that Droid Sans Fallback lacks, such as arrows and shapes. */
@font-face {
  font-family: 'Report Symbols';
  font-weight: 400;
  src: url(asset:NotoSansSC_Subset.ttf);
}
/* Pango asks for the family "emoji" on every emoji, whatever font-family says. */
@font-face {
  font-family: 'emoji';
  font-weight: 400;
  src: url(asset:NotoEmoji_400Regular.ttf);
}

@page {
  size: A4;
  margin: 12mm 14mm 16mm;

  @bottom-left {
    content: string(footer);
    width: 154mm;
    overflow: hidden;
    text-overflow: ellipsis;
    margin: 1.5mm 0 7.5mm;
    border-top: 0.6pt solid #dfe7f0;
    font-size: 7.5pt;
    white-space: nowrap;
    color: #55657a;
  }
  @bottom-right {
    content: 'Page ' counter(page) ' ' string(page-count-separator) ' ' counter(pages);
    width: 28mm;
    margin: 1.5mm 0 7.5mm;
    border-top: 0.6pt solid #dfe7f0;
    font-size: 7.5pt;
    white-space: nowrap;
    color: #55657a;
  }
}

html {
  font-family:
    'Report Text', 'Report Greek', 'Report Arabic', 'Report Chinese', 'Report Symbols', 'emoji';
  font-size: 9.5pt;
  line-height: 1.4;
  color: #0f1f33;
  /* `anywhere` takes seconds on one long word. */
  overflow-wrap: break-word;
}
body,
p {
  margin: 0;
}
p + p {
  margin-top: 0.6mm;
}
b {
  display: block;
  color: #0f1f33;
}
a {
  color: inherit;
  text-decoration: none;
}
table {
  width: 100%;
  table-layout: fixed;
  border-spacing: 0;
}
h1 {
  margin: 0 0 4mm;
  font-size: 26pt;
  font-weight: 800;
  line-height: 1.2;
  bookmark-level: none;
}
h1.long {
  font-size: 19pt;
}
h2 {
  margin: 4mm 0 1.5mm;
  font-size: 12.5pt;
  font-weight: 800;
  bookmark-level: 1;
  break-inside: avoid;
  break-after: avoid;
}
h2[data-bookmark] {
  bookmark-label: attr(data-bookmark);
}
.rtl {
  direction: rtl;
}

/* Letterhead */
header {
  display: flex;
  align-items: center;
  font-size: 8pt;
  color: #55657a;
  string-set:
    footer attr(data-footer),
    page-count-separator attr(data-page-count-separator);
}
.emblem {
  flex: none;
}
.logo {
  display: block;
  max-width: 48mm;
  max-height: 14mm;
}
.initials {
  width: 12mm;
  border-radius: 3mm;
  background: #0f1f33;
  font-size: 13pt;
  font-weight: 800;
  line-height: 12mm;
  text-align: center;
  white-space: nowrap;
  color: #ffffff;
}
.issuer {
  flex: 1;
  min-width: 0;
  padding: 0 4mm;
}
.reference {
  flex: none;
  text-align: right;
}
.issuer b {
  font-size: 12.5pt;
  font-weight: 800;
}
.rule {
  height: 0.9mm;
  margin: 4.5mm 0 5.5mm;
  background: linear-gradient(to right, #0a62d0, #007f78) no-repeat;
}
.overline {
  font-weight: 700;
  text-transform: uppercase;
  color: #0a62d0;
}

/* Parties and fields */
.details {
  padding: 2mm 5mm;
  border-radius: 3mm;
  background: #f4f8fc;
  box-decoration-break: clone;
}
.detail {
  display: inline-block;
  box-sizing: border-box;
  width: 57.3mm;
  padding: 1.3mm 3mm 1.3mm 0;
  vertical-align: top;
  font-size: 8pt;
  color: #55657a;
}
.detail b {
  font-size: 10pt;
}
.fields {
  margin-top: 1.3mm;
  padding-top: 1.3mm;
  border-top: 0.6pt solid #dfe7f0;
  orphans: 1;
  widows: 1;
}

/* Summary */
.totals {
  margin-left: 3.5mm;
  font-size: 8pt;
  font-weight: 400;
  color: #55657a;
}
.summary {
  margin-bottom: 5mm;
}
.summary td,
.summary th {
  box-sizing: border-box;
  padding: 1.5mm 1.5mm 1.5mm 0;
  border-bottom: 0.6pt solid #dfe7f0;
  font-size: 9pt;
  line-height: 5mm;
  text-align: left;
  vertical-align: top;
}
.summary tr {
  break-inside: avoid;
}
.summary th {
  padding: 0;
  font-size: 7.5pt;
  font-weight: 400;
  text-transform: uppercase;
  color: #55657a;
}
.summary .name {
  width: 38mm;
  font-weight: 700;
}
.summary .condition {
  width: 28mm;
}
.summary .count {
  width: 15mm;
  padding-right: 0;
  font-size: 8pt;
  text-align: right;
  color: #55657a;
}
.notice {
  margin-top: 4mm;
  padding: 2.5mm 5mm;
  border-radius: 3mm;
  background: #fff1d6;
  font-size: 8.5pt;
  color: #9a5200;
}

/* Badges */
.badge {
  padding: 0.7mm 2.5mm;
  border-radius: 2.5mm;
  background: #e9eff6 no-repeat 2.2mm 1.1mm / 2.8mm 2.8mm;
  font-size: 7.5pt;
  font-weight: 700;
  line-height: 5mm;
  vertical-align: top;
  white-space: nowrap;
  color: #55657a;
}
h2 .badge {
  margin-left: 3.5mm;
  line-height: 6mm;
}
.good,
.worn,
.damaged,
.degraded {
  padding-left: 6.2mm;
}
.good {
  background-color: #dcf7e8;
  background-image: url(asset:good.svg);
  color: #067647;
}
.worn {
  background-color: #fff1d6;
  background-image: url(asset:worn.svg);
  color: #9a5200;
}
.damaged {
  background-color: #fde7e7;
  background-image: url(asset:damaged.svg);
  color: #be2323;
}
.degraded {
  background-color: #be2323;
  background-image: url(asset:degraded.svg);
  color: #ffffff;
}
.added {
  background-color: #e4f0fe;
  color: #0a62d0;
}

/* Zones */
.compared {
  background: url(asset:divider.svg) no-repeat 50% 0 / 0.6pt 100%;
}
.note {
  break-inside: avoid;
}
.note td {
  padding: 0;
  vertical-align: top;
}
.note .earlier {
  padding-right: 1.5mm;
}
.note .current {
  padding-left: 1.5mm;
}
.before-photos {
  margin-bottom: 2mm;
  break-after: avoid;
}
.placeholder {
  color: #55657a;
}
.photos,
.stages {
  margin: 0 -4mm 1.5mm 0;
}
.stages {
  margin-top: -1mm;
  break-after: avoid;
}
.stage {
  display: inline-block;
  width: 89.5mm;
  margin-right: 3mm;
  font-size: 8pt;
  line-height: 5mm;
  vertical-align: top;
  color: #55657a;
}
.stage .badge {
  float: right;
  line-height: 3.6mm;
}
/* A line of frames over a line of captions: a box around each photo makes layout slower. */
.photos {
  font-size: 7pt;
  color: #55657a;
  white-space: pre;
  overflow-wrap: normal;
  break-inside: avoid;
}
.photos > img,
.photos > svg,
.photos > span {
  display: inline-block;
  margin-right: 3mm;
}
.photos > img {
  border-radius: 1.5mm;
}
.letterboxed {
  background: #f4f8fc;
  object-fit: contain;
}

/* Signatures */
.signatures {
  margin-top: 5mm;
  break-inside: avoid;
}
.signature {
  width: 89.4mm;
  margin: 2mm 0 1.5mm;
  padding: 3mm 5mm;
  border: 0.6pt solid #c9d4e1;
  border-radius: 3mm;
}
.signature + .signature {
  margin-left: 3mm;
}
.signature svg {
  display: block;
  width: 72mm;
  height: 19mm;
  margin: 1mm auto;
}
.receipt {
  font-size: 8pt;
  color: #55657a;
}
