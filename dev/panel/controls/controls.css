button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border: 0;
  background: none;
  color: inherit;
  font:
    13px IBMPlexSans-Medium,
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
  transition: background 0.15s;
}

.button {
  position: relative;
  height: 32px;
  padding: 0 12px;
  border-radius: 16px;
  background: var(--control);
}

button:hover,
.button:hover {
  background: var(--control-hover);
}

.button:active,
.button:disabled,
button[aria-pressed='true'],
button[aria-selected='true'] {
  background: var(--primary-container);
  color: var(--primary);
}

.button:disabled {
  cursor: progress;
}

.button:has(:focus-visible) {
  outline: 2px solid var(--primary);
}

.button input {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 2px;
}

.buttons .button {
  flex: 1 0 auto;
}

.hint,
[role='alert'] {
  color: var(--text-muted);
  font-size: 13px;
  overflow-wrap: anywhere;
}

[role='alert'] {
  color: var(--error);
}

progress {
  width: 100%;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 32px;
}

.slider {
  display: grid;
  grid-template-columns: minmax(60px, auto) 1fr minmax(42px, auto);
}

.slider input {
  width: 100%;
  cursor: pointer;
}

.slider :last-child {
  text-align: end;
  white-space: nowrap;
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 12px;
  background: var(--control);
}

.segments button {
  height: 28px;
  padding: 0 14px;
  border-radius: 10px;
}

select,
input:is([type='text'], [type='number'], [type='datetime-local']) {
  width: 60%;
  height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: var(--control);
  color: inherit;
  font: inherit;
  font-size: 13px;
}

input[type='datetime-local'] {
  width: 72%;
}

[role='switch'] {
  width: 38px;
  height: 22px;
  border-radius: 11px;
  background: radial-gradient(circle, currentColor 7px, transparent 8px) left / 22px no-repeat
    var(--control-hover);
  color: var(--text-muted);
  appearance: none;
  cursor: pointer;
  transition: 0.15s;
}

[role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
  color: var(--on-primary);
}

.heading-dial {
  position: relative;
  align-self: center;
  width: 176px;
  height: 176px;
  margin: 2px 0 6px;
  border-radius: 50%;
  background:
    radial-gradient(closest-side, var(--page) 86%, var(--surface) 87% 93%, transparent 94%),
    repeating-conic-gradient(
      from -0.5deg,
      var(--outline) 0 1deg,
      transparent 1.3deg 9.7deg,
      var(--outline) 10deg
    );
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.heading-dial::before {
  content: 'N';
  position: absolute;
  inset: 16px 0 auto;
  color: var(--text-muted);
  text-align: center;
}

.heading-pointer {
  display: grid;
  place-items: center;
  height: 100%;
  background: radial-gradient(circle at 50% 7px, var(--primary) 6px, transparent 7px);
  perspective: 200px;
}

.heading-pointer div {
  width: 40px;
  height: 80px;
  border: 2px solid var(--primary);
  border-top-width: 8px;
  border-radius: 9px;
  background: var(--primary-container);
}
