.preview-map {
  position: absolute;
  inset: 0;
  overflow: clip;
  user-select: none;
}

.preview-map > svg {
  width: 100%;
  height: 100%;
  cursor: grab;
  touch-action: none;
}

.preview-map-marker {
  position: absolute;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  translate: -50% -50%;
  pointer-events: none;
}

button.preview-map-marker {
  cursor: pointer;
  pointer-events: auto;
}
