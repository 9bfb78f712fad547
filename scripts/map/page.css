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
.country {
  color: var(--border);
  text-align: center;
}
.pin {
  fill: var(--pin);
  fill-opacity: 1;
  stroke: var(--pin);
  stroke-opacity: 0.12;
  outline: none;
}
#map .leaflet-tooltip {
  max-width: 140px;
  overflow: hidden;
  padding: 2px 6px;
  border: 1px solid var(--border);
  box-shadow: none;
  font-weight: 600;
  text-overflow: ellipsis;
}
#map .leaflet-tooltip,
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
