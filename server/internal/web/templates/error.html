{{define "main"}}
<div class="empty-state">
  <span class="empty-state-icon">{{template "icon" .Icon}}</span>
  <h1>{{.Title}}</h1>
  <p>{{.Description}}</p>
  {{- if .RetryLink}}
  <a class="button" href="{{.RetryLink}}">{{t "error.retry"}}</a>
  {{- else}}
  <a class="button" href="{{.BuildLink "/"}}">{{template "icon" "arrow-left"}}{{t "error.backToList"}}</a>
  {{- end}}
</div>
{{- end}}
