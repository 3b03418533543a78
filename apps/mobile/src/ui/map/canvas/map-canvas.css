.map {
  position: absolute;
  inset: 0;
  border-radius: inherit;
  container-type: size;
  color: var(--onControl);
  font:
    500 13px/1.3 var(--font),
    system-ui,
    sans-serif;
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.map .map-drawing {
  height: 100%;
  font: inherit;
}

.map canvas {
  outline: none;
}

.map:has(canvas:focus-visible)::after {
  content: '';
  position: absolute;
  inset: 0;
  border: 2px solid var(--focus);
  border-radius: inherit;
  pointer-events: none;
}

.map-picking canvas {
  cursor: crosshair;
}

.map-buttons {
  position: absolute;
  bottom: 10px;
  left: 10px;
  display: grid;
  gap: 8px;
}

.map-buttons > * {
  border-radius: 22px;
  background: var(--control);
  box-shadow: 0 1px 4px var(--shadow);
}

.map-button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 22px;
  background: var(--control);
  color: inherit;
  cursor: pointer;
}

.map-button:active {
  background: var(--controlPressed);
}

.map-button:focus-visible {
  outline: 2px solid var(--focus);
}

.map-button svg {
  width: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
}

/* A low map has no room for three buttons. Pinching, a double tap and the keys still zoom. */
@container (max-height: 259px) {
  .map-zoom {
    display: none;
  }
}

.map-credits {
  position: absolute;
  right: 0;
  bottom: 0;
  padding: 2px 14px 3px 6px;
  border-top-left-radius: 6px;
  background: var(--land);
  color: var(--country);
  font-size: 10px;
  font-weight: 400;
  pointer-events: none;
}

/* Whoever picks by keyboard moves the map under a sight in its middle. */
.map-sight {
  position: absolute;
  inset: 0;
  background:
    linear-gradient(currentColor 0 0) center / 28px 2px no-repeat,
    linear-gradient(currentColor 0 0) center / 2px 28px no-repeat;
  opacity: 0;
  pointer-events: none;
}

.map-drawing:has(:focus-visible) + .map-sight {
  opacity: 1;
}

.map-sight p {
  width: fit-content;
  max-width: 80%;
  margin: 10px auto;
  padding: 6px 12px;
  border-radius: 14px;
  background: var(--control);
  box-shadow: 0 1px 4px var(--shadow);
  text-align: center;
}
