:root {
  --page: #16191b;
  --surface: #1e2326;
  --control: #2b3135;
  --control-hover: #394146;
  --outline: #707a80;
  --text: #f2f5f4;
  --text-muted: #a0aaaf;
  --primary: #5cebbb;
  --on-primary: #00241a;
  --primary-container: #10392e;
  --error: #ff8f85;

  color-scheme: dark;
  accent-color: var(--primary);
  background: var(--page);
  color: var(--text);
  font:
    14px/20px IBMPlexSans-Regular,
    IBMPlexSansArabic-Regular,
    sans-serif;
  scrollbar-color: var(--control-hover) transparent;
}

* {
  box-sizing: border-box;
  margin: 0;
  scrollbar-width: thin;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.preview {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 32px;
  min-height: 100vh;
  padding: 16px 24px;
  overflow: clip;
}

.stage {
  display: grid;
  justify-items: center;
  gap: 10px;
  color: var(--text-muted);
}

/* Above the phone's shadow. */
.stage .row {
  position: relative;
}

.phone {
  --screen-radius: 40px;
  width: max-content;
  border-radius: calc(var(--screen-radius) + 10px);
  background: #0a0b0c;
  box-shadow:
    inset 0 0 0 2px #4a5257,
    inset 0 0 0 4px #202427,
    0 20px 50px #0008;
  transform-origin: top left;
}

.phone[data-size='small'] {
  --screen-radius: 14px;
}

.phone iframe {
  display: block;
  border: 0;
  border-radius: var(--screen-radius);
  background: #000;
  color-scheme: normal;
}

.panel {
  display: flex;
  flex: 1 1 340px;
  flex-direction: column;
  gap: 12px;
  max-width: 660px;
  height: clamp(560px, 100vh - 32px, 800px);
}

.panel-loading {
  margin: auto;
}

.panel header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

h1 {
  flex: 1;
  font:
    22px/28px IBMPlexSans-Medium,
    sans-serif;
  white-space: nowrap;
}

h1 small,
h2 {
  color: var(--text-muted);
  font:
    12px/20px IBMPlexSans-Medium,
    sans-serif;
}

[role='tablist'] {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

[role='tab'] {
  height: 36px;
  padding: 0 12px;
  border-radius: 12px;
  color: var(--text-muted);
}

[role='tabpanel'] {
  flex: 0 1 auto;
  overflow-y: auto;
}

.cards {
  columns: 280px;
  column-gap: 12px;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 12px 16px 14px;
  border-radius: 20px;
  background: var(--surface);
  break-inside: avoid;
}

.cards .card + .card {
  margin-top: 12px;
}

.event-feed {
  flex: 1 0 132px;
  min-height: 0;
}

.event-feed ul {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: end;
  gap: 4px;
  padding: 0;
  list-style: none;
}

.event-feed ul li {
  padding: 0 8px;
  border-radius: 8px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 12px;
}

.event-feed ol {
  margin: 0 -8px;
  padding: 0;
  overflow-y: auto;
}

.event-feed ol li {
  display: grid;
  grid-template-columns: 60px 124px 1fr;
  gap: 8px;
  padding: 2px 8px;
  border-radius: 8px;
  font-size: 13px;
  overflow-wrap: anywhere;
  animation: highlight 1.2s;
}

.event-feed time {
  color: var(--text-muted);
}

.event-feed b {
  color: var(--primary);
}

@keyframes highlight {
  from {
    background: var(--primary-container);
  }
}
