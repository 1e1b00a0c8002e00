{{define "date" -}}
<time datetime="{{formatTimestamp .}}">{{formatDate .}}</time>
{{- end}}

{{/* The argument is a locale.Rating. */}}
{{define "badge" -}}
<span class="badge tone-{{.Tone.Name}}">{{template "icon" .Icon}}{{.Label}}</span>
{{- end}}

{{/* The argument is a list of cards. The link holds the rating, so a list of links never has a claim alone. */}}
{{define "cards"}}
<ul class="cards">
  {{- range .}}
  <li>
    <a class="card verdict-card" href="{{.Link}}">
      <span class="card-row">{{template "badge" describeRating .Value}} {{template "date" .PublishedAt}}</span>
      <span class="card-title" dir="auto">{{truncateText .ClaimTitle 180}}</span>
      <span class="card-row">
        <span>{{.CategoryName}}</span>
        {{- if .PublisherName}}
        <span>{{t "verdict.checkedBy" .PublisherName}}</span>
        {{- else if gt .ReportCount 1}}
        <span class="with-icon">{{template "icon" "users"}}{{describeReportCount .ReportCount}}</span>
        {{- end}}
      </span>
    </a>
  </li>
  {{- end}}
</ul>
{{- end}}

{{/* The argument is AppLinks. */}}
{{define "invitation"}}
<div class="invitation-text">
  <p class="section-label">{{t "invitation.question"}}</p>
  <p class="invitation-title">{{t "invitation.action"}}</p>
  <p class="invitation-detail">{{t "invitation.detail"}}</p>
  {{- if or .AppStoreURL .PlayStoreURL}}
  <p class="store-links">
    {{- with .AppStoreURL}}<a class="button" href="{{.}}">{{template "icon" "smartphone"}}App Store</a>{{end}}
    {{- with .PlayStoreURL}}<a class="button" href="{{.}}">{{template "icon" "smartphone"}}Google Play</a>{{end -}}
  </p>
  {{- end}}
</div>
{{- end}}
