{{- /* Tables and inline styles, since mail clients drop most CSS. The mark is drawn with borders,
because a remote image would be blocked or would reveal that the mail was opened. */ -}}
<!doctype html>
<html lang="{{.Language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{.Heading}}</title>
<style>
@media (prefers-color-scheme: dark) {
  .background { background-color: #0E0B1C !important; }
  .surface { background-color: #1B1731 !important; }
  .foreground { color: #EFECFA !important; }
  .muted { color: #AAA4C5 !important; }
  .divider { border-color: #2D274A !important; }
  .primary { background-color: #4A31C4 !important; }
  {{- with .Rating}}
  .rating { color: {{.Tone.Dark.Text}} !important; }
  .rating-background { background-color: {{.Tone.Dark.Background}} !important; }
  {{- end}}
}
</style>
</head>
<body class="background" style="margin:0;background-color:#F3F1FA">
<div style="display:none">{{with .Rating}}{{.Label}}. {{.Description}}{{else}}{{.Introduction}}{{end}}</div>
<table role="presentation" class="background" width="100%" cellpadding="0" cellspacing="0" style="background-color:#F3F1FA">
<tr><td align="center" style="padding:24px 16px">
<table role="presentation" class="foreground" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;table-layout:fixed;overflow-wrap:break-word;color:#1A1433;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:16px;line-height:25px">
  <tr><td style="padding-bottom:16px">
    <table role="presentation" cellpadding="0" cellspacing="0"><tr>
      <td class="primary" style="padding:7px 8px 7px 9px;border-radius:9px;background-color:#2E1A7A;font-size:0;line-height:0">
        <div style="width:6px;border-top:12px solid #FFFFFF"></div>
        <div style="width:15px;border-top:6px solid #FFD95A"></div>
      </td>
      <td class="foreground" style="padding-left:10px;color:#1A1433;font-size:20px;font-weight:700">Lakmus</td>
    </tr></table>
  </td></tr>
  <tr><td class="surface" style="padding:24px;border-radius:16px;background-color:#FFFFFF">
    <h1 style="margin:0;font-size:24px;line-height:30px">{{.Heading}}</h1>
    <p class="muted" style="margin:8px 0 24px;color:#5B5575">{{.Introduction}}</p>
    {{- if .Rating}}
    {{template "label" .ClaimLabel}}
    <p dir="auto" style="margin:0 0 12px;font-size:18px;font-weight:700">{{.ClaimTitle}}</p>
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr>
      <td class="rating-background" style="padding:16px;border-radius:16px;background-color:{{.Rating.Tone.Light.Background}}">
        <p class="rating" style="margin:0 0 4px;color:{{.Rating.Tone.Light.Text}};font-size:20px;line-height:26px;font-weight:700"><span aria-hidden="true">{{.Rating.Symbol}}&nbsp;</span> {{.Rating.Label}}</p>
        <p class="foreground" style="margin:0;color:#1A1433;font-size:15px;line-height:21px">{{.Rating.Description}}</p>
      </td>
    </tr></table>
    {{- end}}
    {{- with .Credit}}
    <p class="muted" style="margin:12px 0 0;color:#5B5575;font-size:13px;line-height:18px">{{.}}</p>
    {{- end}}
    {{- if .ReasonLines}}
    <div class="background" style="padding:16px 16px 8px;border-radius:16px;background-color:#F3F1FA">
      {{template "label" .ReasonLabel}}
      {{- range .ReasonLines}}
      <p dir="auto" style="margin:0 0 8px">{{.}}</p>
      {{- end}}
    </div>
    {{- end}}
    {{- if .Link}}
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top:20px"><tr>
      <td class="primary" align="center" style="border-radius:14px;background-color:#2E1A7A">
        <a href="{{.Link}}" style="display:block;padding:13px 12px;color:#FFD95A;font-weight:700;text-decoration:none">{{.LinkLabel}}</a>
      </td>
    </tr></table>
    {{- end}}
    <div class="divider" style="margin-top:24px;padding-top:16px;border-top:1px solid #E2DEF0">
      {{template "label" .RefCodesLabel}}
      <p style="margin:0;font-weight:700;letter-spacing:1px">{{.RefCodes}}</p>
    </div>
  </td></tr>
  <tr><td class="muted" style="padding:16px 8px 0;color:#5B5575;font-size:13px;line-height:18px">{{.PrivacyNote}}</td></tr>
</table>
</td></tr>
</table>
</body>
</html>
{{- define "label" -}}
<p class="muted" style="margin:0 0 4px;color:#5B5575;font-size:12px;line-height:18px;font-weight:600;letter-spacing:1px;text-transform:uppercase">{{.}}</p>
{{- end}}
