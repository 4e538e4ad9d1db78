:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  background: #000;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

/* A small phone has no notch and no home bar. */
@media (max-width: 359px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .home-bar {
    display: none;
  }
}

* {
  scrollbar-width: none;
}

/* On a phone, a double tap or a drag selects only an input or a text that is `selectable`. */
body {
  user-select: none;
}

/* A phone's text input has no intrinsic width and no focus ring; its frame shows the focus. */
input,
textarea {
  min-width: 0;
  outline: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A native text field has no focus ring. */
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* As on the phone, a text's content decides its bidirectional order but not its layout. */
[dir='rtl'] [dir='auto'] {
  direction: inherit;
  unicode-bidi: plaintext;
}

:where([dir='rtl']) :is(input, textarea) {
  --input-left: left;
  --input-right: right;
  text-align: var(--start-side);
}

/* Neither the system text size nor the layout direction applies inside an SVG. */
svg {
  --font-scale: 1;
}

svg > * {
  direction: ltr;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  color: #f2f5f4;
  font: 15px IBMPlexSans-Medium;
  pointer-events: none;
}

/* The light theme has dark screens too, such as the sky map. */
.system-bars[data-theme='light'] {
  mix-blend-mode: difference;
}

.system-bars[data-theme='night'] {
  color: #ff3624;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  padding-inline: 24px;
}

.status-bar::before {
  content: attr(data-time);
  flex: 1;
}

.home-bar {
  position: absolute;
  inset: auto 0 8px;
  width: 108px;
  height: 4px;
  margin: auto;
  border-radius: 2px;
  background: currentColor;
  opacity: 0.55;
}

.background-cover,
.waiting-for-lock::after {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  place-content: center;
  background: #000d;
  color: #a0aaaf;
  font:
    16px IBMPlexSans-Regular,
    sans-serif;
}

.background-cover {
  animation: appear 0.15s 0.4s backwards;
}

.waiting-for-lock::after {
  content: 'This phone is open in another tab';
  animation: appear 0.15s 1s backwards;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}

.system-prompt {
  box-sizing: border-box;
  width: 288px;
  padding: 20px 16px 16px;
  border: 0;
  border-radius: 28px;
  background: #2b2f36;
  color: #f2f5f4;
  font: 17px/24px IBMPlexSans-Medium;
  text-align: center;
}

.system-prompt::backdrop {
  background: #0009;
}

.system-prompt::before {
  content: attr(aria-label);
  color: #b4bdc6;
  font-size: 12px;
}

.system-prompt p {
  margin: 4px 8px 20px;
}

.system-prompt button {
  width: 100%;
  height: 48px;
  margin-top: 4px;
  border: 0;
  border-radius: 12px;
  background: #3c4757;
  color: #d8e6ff;
  font: inherit;
  font-size: 15px;
  cursor: pointer;
}

.system-prompt button:hover {
  background: #4a576a;
}

/* react-native-web ignores `selectionColor`, and the browser's blue would break the night theme. */
::selection {
  background: color-mix(in srgb, currentColor 30%, transparent);
}

/*
 * Without a GPU, Chromium skips the part of a WebGL canvas that an opaque scrolling panel covers, but
 * flips that part vertically and so blanks the opposite end. A blur filter disables the culling.
 */
canvas {
  filter: blur(0.01px);
}
