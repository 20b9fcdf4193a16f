#preview-controls {
  position: fixed;
  top: 0;
  left: 50%;
  translate: -50%;
  padding: 0 8px;
  border-radius: 0 0 6px 6px;
  background: #333;
  color: white;
  font: 11px sans-serif;
  white-space: nowrap;
}
#preview-controls summary {
  cursor: pointer;
}
#preview-controls button {
  margin: 6px 4px 0 0;
}
#preview-controls output {
  display: block;
  max-width: 280px;
  max-height: 120px;
  margin: 6px 0;
  overflow: auto;
  white-space: pre-wrap;
}
