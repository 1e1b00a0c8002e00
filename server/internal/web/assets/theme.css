/* Fonts and color tokens. The values are those of the app's theme, in src/lib/theme. */

/* A browser tries the last matching face first, so the latin subset follows the ranges it overlaps. */
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("fonts/inter-cyrillic.woff2") format("woff2");
  unicode-range: U+400-45F, U+490-491, U+2116;
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("fonts/inter-latin-ext.woff2") format("woff2");
  unicode-range: U+100-2FF, U+1E00-1EFF, U+20A0-20BF;
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("fonts/inter-latin.woff2") format("woff2");
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2212;
}

@font-face {
  font-family: "Spline Sans";
  font-weight: 300 700;
  font-display: swap;
  src: url("fonts/spline-sans-latin-ext.woff2") format("woff2");
  unicode-range: U+100-2FF, U+1E00-1EFF, U+20A0-20BF;
}

@font-face {
  font-family: "Spline Sans";
  font-weight: 300 700;
  font-display: swap;
  src: url("fonts/spline-sans-latin.woff2") format("woff2");
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2212;
}

:root {
  --font-text: Inter, system-ui, sans-serif;
  --font-title: "Spline Sans", Inter, system-ui, sans-serif;
  --radius: 1rem;

  --background: #f3f1fa;
  --surface: #ffffff;
  --foreground: #1a1433;
  --foreground-muted: #5b5575;
  --border: #e2def0;
  --primary: #2e1a7a;
  --primary-foreground: #ffd95a;
  --on-primary: #ffffff;
  --link: #4b32c3;
  --link-background: #e7e2fb;
  --success: #0b6236;
  --success-background: #ddf3e6;
  --info: #0b5c6b;
  --info-background: #dbf0f4;
  --warning: #874900;
  --warning-background: #fdf0d5;
  --danger: #b01818;
  --danger-background: #fde6e6;
  --neutral: #4e4b5e;
  --neutral-background: #e9e8ef;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e0b1c;
    --surface: #1b1731;
    --foreground: #efecfa;
    --foreground-muted: #aaa4c5;
    --border: #2d274a;
    --primary: #4a31c4;
    --link: #bbacff;
    --link-background: #2b2356;
    --success: #74dda5;
    --success-background: #12362a;
    --info: #7ad5e6;
    --info-background: #12343f;
    --warning: #fbcf6b;
    --warning-background: #3e2c10;
    --danger: #ffa8a8;
    --danger-background: #451a22;
    --neutral: #c5c1d6;
    --neutral-background: #2e2b41;
  }
}

.tone-success {
  --tone: var(--success);
  --tone-background: var(--success-background);
}

.tone-info {
  --tone: var(--info);
  --tone-background: var(--info-background);
}

.tone-warning {
  --tone: var(--warning);
  --tone-background: var(--warning-background);
}

.tone-danger {
  --tone: var(--danger);
  --tone-background: var(--danger-background);
}

.tone-neutral {
  --tone: var(--neutral);
  --tone-background: var(--neutral-background);
}
