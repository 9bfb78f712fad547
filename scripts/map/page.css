html,
body,
#map {
  height: 100%;
  margin: 0;
}
#map {
  background: var(--sea);
  font:
    13px system-ui,
    sans-serif;
}
/* Until the app sends its colours, its own background shows through. */
#map:not(.themed) {
  opacity: 0;
}
.leaflet-tile svg {
  display: block;
}
.land {
  fill: var(--land);
}
.borders {
  fill: none;
  stroke: var(--border);
  stroke-opacity: 0.6;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}
.label {
  position: absolute;
  width: max-content;
  max-width: 168px;
  line-height: 1.25;
  text-align: center;
  overflow-wrap: break-word;
}
.country,
.town {
  color: var(--border);
  font-size: 12px;
  text-shadow:
    0 0 2px var(--land),
    0 0 2px var(--land);
}
.country {
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.town-dot {
  fill: var(--border);
  fill-opacity: 1;
  stroke: none;
}
.company {
  padding: 3px 6px;
  border: 1px solid var(--border);
  border-radius: 6px;
  font-weight: 600;
}
/* The button is the touch target; the smaller disc inside it is what shows. */
.marker {
  position: relative;
  display: block;
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  background: none;
  color: var(--onPin);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.marker::before {
  content: '';
  position: absolute;
  z-index: -1;
  border: 2px solid var(--land);
  border-radius: 50%;
  background: var(--pin);
}
.pin::before {
  inset: 11px;
}
.group::before {
  inset: 5px;
}
.company,
#map .leaflet-bar a,
#map .leaflet-control-scale-line,
#map .leaflet-control-attribution {
  background: var(--land);
  color: var(--text);
  text-shadow: none;
}
#map .leaflet-bar a {
  width: 44px;
  height: 44px;
  line-height: 44px;
}
#map .leaflet-control-attribution {
  padding-right: 12px;
  font-size: 11px;
}
