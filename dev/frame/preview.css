:root {
  color-scheme: light dark;
  --desk: light-dark(#e4e8f0, #05070b);
  --ground: light-dark(#ffffff, #161b27);
  --line: light-dark(#c9cfdb, #39435a);
  --ink: light-dark(#0a0d14, #f4f6fa);
  --muted: light-dark(#545b69, #a3acbd);
  --brand: light-dark(#0a5cff, #5b9bff);
  --on-brand: light-dark(#ffffff, #0a0d14);
}

.desk {
  display: flex;
  flex: 1;
  min-width: 0;
  font-family: Archivo_500Medium, sans-serif;
}

.desk.framed {
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 0 16px;
  background: var(--desk);
}

.handset {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: clip;
  user-select: none;
}

.framed .handset {
  border: 8px solid light-dark(#0a0d14, #39435a);
  border-radius: 32px;
}

.dimmer,
.system-layer {
  position: absolute;
  inset: 0;
  background: #0a0d14;
}

.dimmer {
  pointer-events: none;
}

.system-layer {
  display: grid;
  place-content: center;
  gap: 12px;
  padding: 24px;
  color: #f4f6fa;
  font:
    20px Archivo_700Bold,
    sans-serif;
  text-align: center;
}

.system-layer.see-through {
  background: #0a0d14e6;
}

.system-layer button {
  min-height: 48px;
  padding: 0 24px;
  border: 0;
  border-radius: 24px;
  background: #f4f6fa;
  color: #0a0d14;
  font: inherit;
  font-size: 16px;
  cursor: pointer;
}

.spoken {
  position: absolute;
}

.apology {
  margin: auto;
  max-width: 30em;
  padding: 24px;
  font: 18px/1.4 sans-serif;
}
