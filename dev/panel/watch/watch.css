.watch {
  --warning: #ffc257;
  padding: 10px;
  border-radius: 50%;
  background: #0a0b0c;
  box-shadow:
    inset 0 0 0 2px #4a5257,
    inset 0 0 0 4px #202427;
}

.watch-screen {
  width: 227px;
  height: 227px;
  overflow: hidden;
  border-radius: 50%;
  background: #000;
  color: var(--text-muted);
  font:
    14px/1.2 IBMPlexSans-Medium,
    IBMPlexSansArabic-Medium,
    sans-serif;
  text-align: center;
}

.watch-face,
.watch-screen .watch-launcher {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  width: 100%;
  height: 100%;
}

.watch-screen .watch-launcher {
  gap: 10px;
  background: none;
  font: inherit;
}

.watch-launcher span,
.watch-empty span {
  color: var(--primary);
}

.watch-face {
  --accent: var(--warning);
  --reading: var(--text-muted);
  position: relative;
  isolation: isolate;
}

.watch-face:is(
  [data-kind='ambient'],
  [data-kind='connecting'],
  [data-kind='noHeading'],
  [data-kind='unavailable']
) {
  --accent: var(--text-muted);
}

.watch-face[data-kind='ambient'] {
  gap: 6px;
}

.watch-face[data-kind='offCourse'] {
  --accent: var(--primary);
}

.watch-face:is([data-kind='offCourse'], [data-kind='noHeading']) {
  --reading: var(--text);
}

.watch-ring {
  position: absolute;
  inset: 0;
  z-index: -1;
  fill: none;

  path {
    stroke: var(--outline);
  }

  [data-emphasized='true'] {
    stroke: var(--primary);
  }
}

.watch-face:is([data-kind='onCourse'], [data-kind='arrived']) {
  --accent: var(--on-primary);
  --reading: var(--on-primary);
  color: var(--on-primary);

  .watch-name,
  .watch-caption {
    width: 50%;
  }

  circle {
    fill: var(--primary);
  }

  .watch-ring path {
    stroke: var(--primary);
    stroke-width: 2;
  }
}

.watch-name,
.watch-row-texts > * {
  max-width: 100%;
  overflow: hidden;
  line-height: 1.3;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.watch-name {
  width: 56%;
  font-size: 15px;
}

.watch-indicator {
  display: grid;
  place-items: center;
  height: 74px;
  color: var(--accent);
}

.watch-arrow {
  flex: none;
  fill: var(--reading, var(--primary));
}

.watch-arrival {
  margin-bottom: 6px;
  font-size: 22px;
}

.watch-distance {
  color: var(--reading);
  font-size: 32px;

  small {
    font-size: 16px;
  }
}

.watch-caption {
  width: 60%;
  color: var(--accent);
  text-wrap: balance;
}

.watch-list {
  display: grid;
  grid-template-columns: 100%;
  align-content: start;
  gap: 4px;
  height: 100%;
  padding: 14px 10px 80px;
  overflow-y: auto;
  scrollbar-width: none;

  h2 {
    font: inherit;
  }

  small {
    color: var(--text-muted);
    font-size: 13px;
  }

  button {
    gap: 8px;
    height: 50px;
    padding-inline: 9px 14px;
    border-radius: 25px;
    background: var(--surface);
    color: var(--text);
    font: inherit;
    font-size: 16px;
    animation: scale-at-edges linear both;
    animation-timeline: view();
  }
}

.watch-badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 50%;
  color: #000;
  text-transform: uppercase;
}

.watch-row-texts {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: start;
  min-width: 0;
}

.watch-warning {
  padding-inline: 24px;
  color: var(--warning);
}

.watch-empty {
  display: grid;
  gap: 4px;
  padding: 4px 20px;
  color: var(--text);
  font-size: 16px;
}

@keyframes scale-at-edges {
  0%,
  100% {
    scale: 0.55;
  }

  50% {
    scale: 1;
  }
}
