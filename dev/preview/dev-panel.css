.dev-tools {
  font: 13px/1.35 system-ui;
  color: #f4f7f5;
  color-scheme: dark;
}

.dev-panel {
  position: fixed;
  top: 40%;
  right: 0;
  z-index: 10000;
  box-sizing: border-box;
  max-height: 100%;
  overflow-y: auto;
  background: #202624;
}

.dev-panel summary {
  padding: 8px 0;
  cursor: pointer;
  writing-mode: vertical-rl;
}

.dev-panel[open] {
  top: 0;
  width: 290px;
  padding: 0 12px 12px;
}

.dev-panel[open] summary {
  writing-mode: horizontal-tb;
}

@media (width >= 1020px) {
  .dev-panel {
    top: 0;
    right: auto;
    left: 100%;
  }

  .dev-panel:not([open]) {
    padding: 4px 6px;
  }
}

.dev-panel fieldset {
  display: grid;
  gap: 8px;
  margin: 8px 0 0;
  border: 1px solid #4d5954;
  border-radius: 8px;
}

.dev-panel label,
.dev-buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.dev-tools button {
  padding: 6px 8px;
  border: 0;
  border-radius: 8px;
  font: inherit;
  background: #39433f;
  cursor: pointer;
}

.dev-notification {
  display: grid;
  width: 100%;
  text-align: left;
}

.dev-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  visibility: hidden;
  transform: translateY(-150%);
  animation: show-banner 6s;
}

@keyframes show-banner {
  5%,
  95% {
    visibility: visible;
    transform: none;
  }
}
