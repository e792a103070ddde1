.system-dialog {
  color-scheme: light dark;
  box-sizing: border-box;
  width: min(320px, 100vw - 48px);
  padding: 24px 20px 20px;
  border: 1px solid light-dark(#dbe3ed, #ffffff1a);
  border-radius: 28px;
  background: light-dark(#ffffff, #1e293b);
  color: light-dark(#0f172a, #ffffff);
  box-shadow: 0 24px 48px #00000059;
  text-align: center;
  overflow-wrap: anywhere;
}

.system-dialog::backdrop {
  background: #02061799;
}

.system-dialog h2 {
  margin: 0 0 8px;
  outline: none;
  font:
    18px/26px Poppins_600SemiBold,
    system-ui;
}

.system-dialog p {
  margin: 0 0 20px;
  color: light-dark(#475569, #a8b5c8);
  font:
    14px/21px Poppins_400Regular,
    system-ui;
  white-space: pre-line;
}

.system-dialog button {
  display: block;
  width: 100%;
  min-height: 48px;
  margin-top: 8px;
  border: 0;
  border-radius: 16px;
  background: color-mix(in srgb, currentColor 10%, transparent);
  color: inherit;
  font:
    15px/22px Poppins_600SemiBold,
    system-ui;
  cursor: pointer;
}

.system-dialog button:active {
  opacity: 0.7;
}

.system-dialog .primary {
  color: light-dark(#155e75, #22d3ee);
}

.system-dialog .destructive {
  color: light-dark(#b91c1c, #fca5a5);
}
