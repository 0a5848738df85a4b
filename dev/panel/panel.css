.dev-panel {
  color: #f5f5f4;
  color-scheme: dark;
  display: grid;
  font:
    14px/20px Inter_400Regular,
    sans-serif;
  gap: 24px;
  max-height: min(100%, 860px);
  overflow-y: auto;
  width: 300px;
}
.dev-panel fieldset {
  border: 0;
  display: grid;
  gap: 6px;
  margin: 0;
  min-width: 0;
  padding: 0;
}
.dev-panel legend {
  font-family: Inter_600SemiBold, sans-serif;
  margin-bottom: 8px;
  padding: 0;
}
.dev-panel label {
  align-items: center;
  display: grid;
  grid-template-columns: 1fr 1fr;
  text-transform: capitalize;
}
.dev-panel button,
.dev-panel select {
  background: #212123;
  border: 0;
  border-radius: 8px;
  color: inherit;
  cursor: pointer;
  font: inherit;
  padding: 6px 12px;
  text-align: left;
}
