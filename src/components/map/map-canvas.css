/* The layout that Leaflet's layers need. Its own sheet names pictures that Metro cannot serve. */
.leaflet-container {
  overflow: hidden;
  touch-action: none;
  user-select: none;
  cursor: grab;
}
.leaflet-dragging .leaflet-container {
  cursor: grabbing;
}
.leaflet-container :is(.leaflet-pane, .leaflet-pane > *, .leaflet-tile-container, .leaflet-tile) {
  position: absolute;
  top: 0;
  left: 0;
  max-width: none;
  pointer-events: none;
}
.leaflet-tile-pane {
  z-index: 200;
}
.leaflet-overlay-pane {
  z-index: 400;
}
.leaflet-marker-pane {
  z-index: 600;
}
.leaflet-zoom-animated {
  transform-origin: 0 0;
}
.leaflet-tile:not(.leaflet-tile-loaded) {
  visibility: hidden;
}
