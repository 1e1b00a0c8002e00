.verdict-layout {
  display: grid;
  grid-template-columns: minmax(0, 43rem);
  justify-content: center;
  gap: 2.5rem 3rem;
}
.verdict,
.sidebar {
  display: flex;
  flex-direction: column;
  gap: clamp(1.25rem, 3vw, 1.75rem);
}
.metadata {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 1rem;
  margin-bottom: 0.625rem;
  color: var(--foreground-muted);
  font-size: 0.875rem;
}

/* The padding enlarges the touch target, and the margin keeps it from moving the text. */
.metadata a {
  margin-block: -0.75rem;
  padding-block: 0.75rem;
  font-weight: 600;
  text-decoration: none;
}
.metadata a:hover {
  text-decoration: underline;
}
.claim {
  font-size: clamp(1.5rem, 4vw, 2.375rem);
  letter-spacing: -0.012em;
}
.claim-medium {
  font-size: clamp(1.1875rem, 2.6vw, 1.5rem);
  font-weight: 600;
  line-height: 1.35;
  letter-spacing: 0;
}
.claim-long {
  font: 500 clamp(1.0625rem, 2.2vw, 1.25rem) / 1.5 var(--font-text);
  letter-spacing: 0;
}
.claim-badge {
  margin-bottom: 0.625rem;
}
.multiline {
  white-space: pre-line;
}

.rating {
  padding: clamp(1rem, 3vw, 1.5rem);
  border-radius: var(--radius);
  background: var(--tone-background);
}
.rating h2 {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.4em;
  margin-bottom: 0.4rem;
  color: var(--tone);
  font-size: clamp(1.5rem, 3.5vw, 2rem);
}
.rating .caption {
  margin-top: 0.5rem;
}
.rating-scale {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  overflow-wrap: normal;
  gap: 0.25rem;
  margin-top: 1rem;
  color: var(--foreground-muted);
  font-size: clamp(0.6875rem, 2.2vw, 0.8125rem);
  line-height: 1.3;
}
.rating-scale span::before {
  display: block;
  height: 0.5rem;
  margin-bottom: 0.4rem;
  border-radius: 0.25rem;
  background: var(--tone);
  opacity: 0.18;
  content: "";
}
.rating-scale .is-current {
  color: var(--tone);
  font-weight: 600;
}
.rating-scale .is-current::before {
  opacity: 1;
}

.byline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem;
  font-size: 0.9375rem;
  line-height: 1.35;
}
.byline p {
  flex: 100 1 min(12rem, 60%);
  font-weight: 600;
}
.byline strong {
  font-weight: inherit;
}
.byline .button {
  flex-grow: 1;
  min-height: 2.75rem;
  padding-inline: 1rem;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75rem;
  height: 2.75rem;
  border-radius: 50%;
  background: var(--surface);
  color: var(--link);
  font-size: 1.0625rem;
}

.rows > * + * {
  border-top: 1px solid var(--border);
}
.question,
.correction,
.link-row {
  padding: 0.875rem clamp(1rem, 3vw, 1.5rem);
}
.question {
  padding-block: 1rem;
}
.question .section-label {
  margin-bottom: 0.375rem;
}
.link-row {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  border-radius: var(--radius);
  color: inherit;
  line-height: 1.4;
  text-decoration: none;
}
.rows > .link-row {
  border-radius: 0;
}
.link-row > span {
  flex: 1;
}
.link-row > .icon:first-child {
  color: var(--link);
}
.link-row > .icon:last-child {
  color: var(--foreground-muted);
  font-size: 0.875rem;
}
.link-row:hover {
  color: var(--link);
}

@media (max-width: 22.5rem) {
  .rating h2 {
    font-size: 1.25rem;
  }

  .rating-scale {
    grid-template-columns: 2fr 3fr 3.5fr 2fr;
  }
}

/* With enlarged text the labels do not fit, and the heading already names the rating. */
@media (max-width: 19rem) {
  .rating-scale {
    font-size: 0;
  }
}

@media (min-width: 64rem) {
  .verdict-layout {
    grid-template-columns: minmax(0, 43rem) 21rem;
    justify-content: space-between;
  }
}
