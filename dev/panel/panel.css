.panel {
  display: grid;
  gap: 16px;
  box-sizing: border-box;
  width: 400px;
  max-height: calc(100vh - 40px);
  padding: 20px;
  overflow-y: auto;
  border: 2px solid var(--line);
  border-radius: 8px;
  background: var(--ground);
  color: var(--ink);
  font-size: 13px;
}

.panel :is(h1, h2) {
  margin: 0;
  font:
    13px Archivo_900Black,
    sans-serif;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.panel h1 {
  font-size: 22px;
}

.panel p {
  margin: 0;
  color: var(--muted);
  line-height: 1.4;
}

.panel :is(header, section) {
  display: grid;
  gap: 8px;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.chip,
.picker select {
  height: 34px;
  padding: 0 10px;
  border: 2px solid var(--line);
  border-radius: 4px;
  background: var(--ground);
  color: var(--ink);
  font:
    13px Archivo_700Bold,
    sans-serif;
  cursor: pointer;
}

.chip:active,
.chip[aria-pressed='true'] {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--on-brand);
}

.pickers {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.pickers.narrow {
  grid-template-columns: 1fr 1fr 1fr;
}

.picker {
  display: grid;
  gap: 3px;
  color: var(--muted);
}
