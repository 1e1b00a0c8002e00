.hero {
  display: flex;
  justify-content: space-between;
  gap: 2rem;
  margin-bottom: clamp(1.5rem, 4vw, 2.5rem);
  overflow: hidden;
}

/* Litmus strips, one for each rating, hang from the top edge of the hero. */
.test-strips {
  display: none;
}
.test-strip {
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  width: clamp(2.5rem, 5vw, 3.5rem);
  height: 78%;
  border-radius: 0 0 0.75rem 0.75rem;
  overflow: hidden;
  background: var(--on-primary);
}
.test-strip:nth-child(2) {
  height: 60%;
}
.test-strip:nth-child(3) {
  height: 70%;
}
.test-strip:nth-child(4) {
  height: 88%;
}
.test-strip:nth-child(5) {
  height: 54%;
}
.test-strip > span {
  display: grid;
  place-items: center;
  height: 5rem;
  background: var(--strip);
  color: #1a1433;
  font-size: 1.375rem;
}
.test-strip .tone-success {
  --strip: #74dda5;
}
.test-strip .tone-info {
  --strip: #7ad5e6;
}
.test-strip .tone-warning {
  --strip: #fbcf6b;
}
.test-strip .tone-danger {
  --strip: #ffa8a8;
}
.test-strip .tone-neutral {
  --strip: #c5c1d6;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  margin-block: 0.875rem 1.25rem;
}
.chips a {
  display: grid;
  place-items: center;
  min-width: 3.25rem;
  min-height: 2.75rem;
  padding-inline: clamp(0.875rem, 2vw, 1.125rem);
  border-radius: 2rem;
  background: var(--surface);
  color: var(--foreground-muted);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
.chips a:hover {
  background: var(--link-background);
  color: var(--link);
}
.chips a[aria-current] {
  background: var(--primary);
  color: var(--primary-foreground);
}
.pagination {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0.5rem;
  margin-top: 1.75rem;
}
.legend {
  margin-top: clamp(2.5rem, 5vw, 3.5rem);
}
.legend dl {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(11rem, 100%), 1fr));
  gap: 1.25rem;
  padding: clamp(1rem, 2vw, 1.5rem);
}
.legend dd {
  margin-top: 0.375rem;
  color: var(--foreground-muted);
  font-size: 0.875rem;
}

@media (max-width: 40rem) {
  .chips {
    flex-wrap: nowrap;
    margin: 0.5rem -1rem 0.625rem;
    padding: 0.375rem 1rem;
    overflow-x: auto;
    scroll-padding-inline: 3rem;
    scrollbar-width: none;
  }
  .chips a {
    flex: none;
  }
  .chips a + a[aria-current] {
    scroll-initial-target: nearest;
  }
}

@media (min-width: 48rem) {
  .hero {
    padding: 0 clamp(2rem, 5vw, 3.5rem);
  }
  .hero .invitation-text {
    max-width: 33rem;
    padding-block: 3rem;
  }
  .hero .section-label {
    font-size: 0.875rem;
  }
  .hero .invitation-title {
    font-size: clamp(2rem, 4vw, 2.75rem);
    line-height: 1.1;
    letter-spacing: -0.015em;
  }
  .hero .invitation-detail {
    max-width: 27rem;
    margin-top: 1rem;
    font-size: 1.0625rem;
  }
  .hero .store-links .button {
    flex: none;
    padding-inline: 1.25rem;
  }
  .hero .store-links {
    margin-top: 1.5rem;
  }
  .test-strips {
    display: flex;
    gap: clamp(0.5rem, 1.4vw, 1rem);
  }
}
