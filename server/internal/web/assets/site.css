/* The layout and the parts that several pages share. */

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
html {
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--foreground);
  font: 1rem/1.5 var(--font-text);
  overflow-wrap: anywhere;
}
h1,
h2 {
  font-family: var(--font-title);
  font-weight: 700;
  line-height: 1.2;
}
ul {
  list-style: none;
}
a {
  color: var(--link);
  text-underline-offset: 0.2em;
}
a:active {
  opacity: 0.75;
}
:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}
.container {
  width: 100%;
  max-width: 72rem;
  margin-inline: auto;
  padding-inline: clamp(1rem, 4vw, 2rem);
}
main.container {
  flex: 1;
  padding-block: clamp(1rem, 3vw, 2.5rem) clamp(2.5rem, 6vw, 4.5rem);
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  min-height: 0;
  padding: 0;
  overflow: hidden;
  clip-path: inset(50%);
}
.skip-link {
  position: absolute;
  top: 0.5rem;
  left: 0.5rem;
}
.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.with-icon {
  display: inline-flex;
  align-items: center;
  gap: 0.35em;
}
.page-title {
  font-size: clamp(1.5rem, 3vw, 2rem);
  letter-spacing: -0.01em;
}
.section-label {
  margin-bottom: 0.625rem;
  color: var(--foreground-muted);
  font: 600 0.75rem/1.35 var(--font-text);
  letter-spacing: 0.07em;
  text-transform: uppercase;
}
.caption {
  display: block;
  color: var(--foreground-muted);
  font-size: 0.8125rem;
  font-weight: 400;
}
.prose {
  font-size: clamp(1rem, 2vw, 1.125rem);
  line-height: 1.62;
}
.prose p + p {
  margin-top: 0.85em;
}

/* Header and footer */

.site-header {
  border-bottom: 1px solid var(--border);
}
.site-header .container {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 1rem;
  min-height: clamp(3.75rem, 8vw, 4.25rem);
}
.brand {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: 2.75rem;
  color: inherit;
  font: 700 1.25rem var(--font-title);
  text-decoration: none;
}
.language-switch {
  display: flex;
  flex-wrap: wrap;
  border-radius: 2rem;
  background: var(--link-background);
}
.language-switch a {
  display: grid;
  place-items: center;
  min-height: 2.75rem;
  padding-inline: 0.75rem;
  border: 0.25rem solid transparent;
  border-radius: 2rem;
  color: var(--foreground-muted);
  font-size: 0.8125rem;
  font-weight: 600;
  text-decoration: none;
}
.language-switch a + a {
  margin-left: -0.5rem;
}
.language-switch a:hover {
  color: var(--foreground);
}
.language-switch a[aria-current] {
  background: var(--surface) padding-box;
  color: var(--foreground);
}
.site-footer {
  border-top: 1px solid var(--border);
  color: var(--foreground-muted);
  font-size: 0.875rem;
}
.site-footer .container {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem 3rem;
  padding-block: 1.75rem;
}
.site-footer p {
  max-width: 26rem;
}
.site-footer strong {
  display: block;
  color: var(--foreground);
  font: 700 1rem/1.6 var(--font-title);
}
.site-footer nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.5rem;
}
.site-footer a {
  padding-block: 0.75rem;
  font-weight: 600;
  text-decoration: none;
}
.site-footer a:hover {
  text-decoration: underline;
}

/* Buttons, badges and cards */

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 3rem;
  padding: 0.5rem 1.25rem;
  border-radius: 0.875rem;
  background: var(--primary);
  color: var(--primary-foreground);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}
.button:hover {
  text-decoration: underline;
}
.button-tonal {
  background: var(--link-background);
  color: var(--link);
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: 0.35em;
  padding: 0.25rem 0.7rem 0.25rem 0.55rem;
  border-radius: 2rem;
  background: var(--tone-background);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 700;
}
.card {
  border-radius: var(--radius);
  background: var(--surface);
}
.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr));
  gap: clamp(0.625rem, 1.5vw, 1rem);
}
.verdict-card {
  display: flex;
  flex-direction: column;
  gap: 0.625rem;
  height: 100%;
  padding: clamp(1rem, 2vw, 1.25rem);
  color: inherit;
  text-decoration: none;
}
.verdict-card:hover .card-title {
  text-wrap: pretty;
  color: var(--link);
  text-decoration: underline;
}
.card-title {
  text-wrap: pretty;
  flex: 1;
  font: 600 1.0625rem/1.35 var(--font-title);
}
.card-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.25rem 0.75rem;
  color: var(--foreground-muted);
  font-size: 0.8125rem;
}

/* The invitation to send a report */

.invitation {
  padding: 1.25rem;
  border-radius: 1.5rem;
  background: var(--primary);
  color: var(--on-primary);
}
.invitation .section-label {
  margin-bottom: 0.5rem;
  color: var(--primary-foreground);
}
.invitation :focus-visible {
  outline-color: var(--on-primary);
}
.invitation-title {
  font: 700 1.25rem/1.25 var(--font-title);
  text-wrap: balance;
}
.invitation-detail {
  margin-top: 0.5rem;
  font-size: 0.9375rem;
}
.store-links {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  margin-top: 1rem;
}
.store-links .button {
  flex: auto;
  min-height: 2.75rem;
  padding-inline: 0.5rem;
  background: var(--primary-foreground);
  color: var(--primary);
}

/* Empty lists and errors */

.empty-state {
  display: grid;
  justify-items: center;
  gap: 0.75rem;
  max-width: 26rem;
  margin-inline: auto;
  padding-block: clamp(3rem, 10vh, 6rem);
  text-align: center;
}
.empty-state-icon {
  display: grid;
  place-items: center;
  width: 4.5rem;
  height: 4.5rem;
  margin-bottom: 0.5rem;
  border-radius: 1.5rem;
  background: var(--link-background);
  color: var(--link);
  font-size: 1.625rem;
}
.empty-state h1 {
  font-size: 1.625rem;
}
.empty-state h2 {
  font-size: 1.125rem;
}
.empty-state p {
  color: var(--foreground-muted);
  text-wrap: balance;
}
.empty-state .button {
  margin-top: 0.75rem;
}

/* Privacy page */

.document {
  max-width: 42rem;
  margin: 0.5rem auto 0;
}
.document .lead {
  margin-block: 0.75rem 1.5rem;
  color: var(--foreground-muted);
  font-size: 1.15em;
  line-height: 1.5;
}
.document h2 {
  margin-block: 2rem 0.5rem;
  font-size: 1.2em;
}
.document .card {
  padding: clamp(1rem, 3vw, 1.5rem);
}
.document .card h2 {
  margin-top: 0;
}
