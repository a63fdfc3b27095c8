.workspace {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 100vh;
  background: #dedbe7;
}
.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #0f0d1a;
  border-radius: 40px;
  background: #0f0d1a;
}
.phone.landscape {
  width: min(844px, 100vw - 420px);
  height: 390px;
}
.control-panel {
  width: 340px;
  max-height: 100vh;
  overflow-y: auto;
  color: #1b1730;
  font: 14px Nunito-Bold;
}
.control-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 10px 0;
  padding: 4px 0 0;
  border: 0;
}
.control-panel button {
  padding: 6px 12px;
  border: 0;
  border-radius: 16px;
  background: white;
  color: #5b49d6;
  font: inherit;
  cursor: pointer;
}
.control-panel button:active {
  background: #5b49d6;
  color: white;
}
