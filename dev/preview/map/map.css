.preview-map.maplibregl-map {
  position: absolute;
  inset: 0;
  /* Keeps the markers' layers under the app's controls. */
  isolation: isolate;
  user-select: none;
}

.preview-map .ground-overlay {
  position: absolute;
  pointer-events: none;
  will-change: transform;
}

.preview-map .maplibregl-marker {
  pointer-events: none;
}

.preview-map .maplibregl-marker > button {
  display: block;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  pointer-events: auto;
}

.preview-map .maplibregl-marker > button:active {
  opacity: 0.75;
}

.preview-map .maplibregl-ctrl-bottom-left {
  bottom: var(--covered-below);
  left: 14px;
  z-index: 0;
}

.preview-map .maplibregl-ctrl-scale {
  height: 5px;
  padding: 0;
  border-color: #4d493f;
  border-width: 0 1.5px 1.5px;
  background: none;
  color: #4d493f;
  font:
    10px/18px Inter-Regular,
    sans-serif;
  white-space: nowrap;
  pointer-events: none;
  display: flex;
  align-items: flex-end;
  justify-content: center;
}
