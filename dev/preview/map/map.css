.preview-map.maplibregl-map {
  position: absolute;
  inset: 0;
  /* Keeps the markers' layers under the app's controls. */
  isolation: isolate;
  user-select: none;
}

.preview-map .overlay {
  position: absolute;
  pointer-events: none;
  will-change: transform;
}

.preview-map .middle {
  position: absolute;
  top: 50%;
  left: 50%;
}

.preview-map .marker {
  position: absolute;
}

.preview-map button.marker {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  pointer-events: auto;
}

.preview-map button.marker:active {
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
