.preview {
  display: flex;
  flex: 1;
  min-width: 0;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: hidden;
}
.preview-wide {
  align-items: center;
  justify-content: center;
  gap: 40px;
  color-scheme: light dark;
  background: light-dark(#dde0ea, #05070a);
}
.preview-wide > * {
  height: min(844px, 100vh - 32px);
}
.preview-wide .phone {
  flex: 0 0 390px;
  border-radius: 28px;
  box-shadow: 0 0 0 6px light-dark(#171c30, #303944);
}
.panel {
  width: 300px;
  overflow-y: auto;
  font:
    14px/1.45 Inter_400Regular,
    system-ui,
    sans-serif;
  color: light-dark(#171c30, #f2f4f8);
}
.panel h1 {
  margin: 8px 0;
  font:
    22px DMSans_800ExtraBold,
    sans-serif;
}
.panel h2 {
  margin: 24px 0 8px;
  font:
    15px Inter_700Bold,
    sans-serif;
}
.panel p {
  margin: 0 0 16px;
  overflow-wrap: anywhere;
  color: light-dark(#4a5268, #a9b1bd);
}
.switches,
.notification {
  border-radius: 14px;
  background: light-dark(#ffffff, #161b22);
}
.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px 16px;
  cursor: pointer;
}
.switch input {
  width: 42px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, #ffffff 8.5px, transparent 9.5px) left / 24px no-repeat #7c869e;
  cursor: pointer;
  transition: background 0.15s;
}
.switch input:checked {
  background-color: light-dark(#213ea7, #5f7be0);
  background-position: right;
}
.notification {
  display: grid;
  width: 100%;
  margin-bottom: 8px;
  padding: 12px 16px;
  border: 0;
  font: inherit;
  color: inherit;
  text-align: left;
  cursor: pointer;
}
