.stage,
.drawer {
  color-scheme: light dark;
  color: light-dark(#111827, #f9fafb);
  background: light-dark(#cbd5e1, #030712);
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.stage {
  box-sizing: border-box;
  display: flex;
  justify-content: center;
  gap: 24px;
  width: 100%;
  height: 100%;
  padding: 16px;
}

.stage iframe {
  flex: none;
  width: 390px;
  max-height: 844px;
  border: 0;
  border-radius: 24px;
  box-shadow: 0 0 0 6px light-dark(#0f172a, #374151);
}

.drawer {
  position: fixed;
  top: 38%;
  left: 0;
  z-index: 10000;
}

.drawer[open] {
  inset: 0;
  padding: 12px;
  overflow-y: auto;
}

.drawer summary {
  width: 12px;
  padding: 14px 0;
  font-size: 11px;
  cursor: pointer;
}

.drawer[open] summary {
  width: auto;
  font-size: inherit;
}

.drawer[open] summary::after {
  content: 'Back to the app';
}

.panel {
  display: grid;
  align-content: start;
  gap: 12px;
  width: min(380px, 100%);
  overflow-y: auto;
}

.panel section {
  display: grid;
  gap: 6px;
  padding: 14px;
  border-radius: 16px;
  background: light-dark(#fff, #1f2937);
}

.panel :is(h2, p) {
  margin: 0;
  font-size: inherit;
}

.panel small {
  display: block;
  color: light-dark(#5b6472, #a7afbc);
}

.panel a {
  color: light-dark(#1d4ed8, #93c5fd);
}

.panel label {
  display: grid;
  grid-template-columns: 120px minmax(0, 1fr);
  align-items: center;
}

.panel :is(button, select, input) {
  padding: 5px 8px;
  border: 1px solid light-dark(#e5e7eb, #374151);
  border-radius: 8px;
  color: inherit;
  background: light-dark(#f3f4f6, #2b3646);
  font: inherit;
  text-align: start;
}

.panel button {
  cursor: pointer;
}

.logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.actions {
  display: flex;
  align-items: center;
  gap: 12px;
}

.actions input {
  flex: 1;
}

.mail p {
  max-height: 84px;
  overflow: auto;
  white-space: pre-wrap;
}
