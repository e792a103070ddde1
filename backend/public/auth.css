:root {
  --background: #0f172a;
  --page-gradient: linear-gradient(#0f172a, #1e293b 60%, #0c4a6e);
  --surface: #1e293b;
  --text: #ffffff;
  --secondary-text: #a8b5c8;
  --border: rgb(255 255 255 / 10%);
  --input-border: #64748b;
  --primary: #22d3ee;
  --primary-tint: rgb(34 211 238 / 13%);
  --button-gradient: linear-gradient(90deg, #22d3ee, #06b6d4);
  --button-label: #0f172a;
  --danger: #fca5a5;
  --danger-tint: rgb(252 165 165 / 13%);
}

@media (prefers-color-scheme: light) {
  :root {
    --background: #f1f5f9;
    --page-gradient: linear-gradient(#f1f5f9 60%, #cfe7f3);
    --surface: #ffffff;
    --text: #0f172a;
    --secondary-text: #475569;
    --border: #dbe3ed;
    --input-border: #7c8ba1;
    --primary: #155e75;
    --primary-tint: rgb(21 94 117 / 10%);
    --button-gradient: linear-gradient(90deg, #0e7490, #155e75);
    --button-label: #ffffff;
    --danger: #b91c1c;
    --danger-tint: rgb(185 28 28 / 10%);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

html {
  background: var(--background);
}

body {
  display: grid;
  min-height: 100dvh;
  padding: 16px;
  background: var(--page-gradient);
  color: var(--text);
  font:
    0.9375rem / 1.45 Poppins,
    system-ui,
    sans-serif;
}

body::before {
  content: '';
  position: fixed;
  top: -160px;
  right: -210px;
  width: 500px;
  height: 500px;
  background: var(--primary);
  mask: url(wheel-thin.svg);
  opacity: 0.1;
}

main {
  position: relative;
  width: 100%;
  min-width: 0;
  max-width: 400px;
  margin: auto;
  text-align: center;
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  margin-bottom: 12px;
  font-size: 1.25rem;
  font-weight: 700;
}

.brand::before {
  content: '';
  width: 36px;
  aspect-ratio: 1;
  background: var(--primary);
  mask: url(wheel.svg);
}

@media (min-height: 740px) {
  .brand {
    flex-direction: column;
    gap: 4px;
    margin-bottom: 24px;
    font-size: 1.875rem;
  }

  .brand::before {
    width: 72px;
  }
}

h1 {
  font-size: 1.25rem;
  font-weight: 600;
}

.lead,
.card {
  text-wrap: balance;
}

.lead {
  color: var(--secondary-text);
}

form,
.card {
  display: grid;
  gap: 12px;
  margin-top: 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.card {
  margin-bottom: 16px;
}

.field {
  display: grid;
  gap: 4px;
  text-align: start;
}

label {
  font-size: 0.8125rem;
  font-weight: 500;
}

.control {
  position: relative;
}

input {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
  /* Safari on iOS zooms into an input whose text is under 16 px. */
  font-size: 1rem;
}

input[name='password'] {
  padding-right: 4rem;
}

input[name='recoveryCode'] {
  font-family: ui-monospace, Menlo, monospace;
  letter-spacing: -0.03em;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.hint,
.error,
.banner {
  font-size: 0.8125rem;
}

.hint {
  color: var(--secondary-text);
}

.error {
  color: var(--danger);
}

.banner {
  padding: 12px;
  border-radius: 12px;
  background: var(--danger-tint);
  color: var(--danger);
  font-weight: 500;
  text-align: start;
}

a,
button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

a:active,
button:active,
button:disabled {
  opacity: 0.7;
}

.password-toggle {
  position: absolute;
  inset: 0 0 0 auto;
  width: 4rem;
  border-radius: 12px;
  font-size: 0.8125rem;
}

.button {
  width: 100%;
  min-height: 52px;
  border-radius: 18px;
  background: var(--button-gradient);
  color: var(--button-label);
  font-size: 1rem;
}

form .button {
  margin-top: 4px;
}

.button.secondary {
  border: 1px solid var(--border);
  background: var(--surface);
  color: var(--text);
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: scale 200ms;
  }

  .button:active {
    scale: 0.98;
  }
}

nav {
  display: grid;
  gap: 8px;
  margin-top: 8px;
}

#recovery-code {
  /* The content box fits three groups of the code, so that it wraps into two equal lines. */
  padding: 16px max(8px, 50% - 7.75ch);
  border-radius: 12px;
  background: var(--primary-tint);
  color: var(--primary);
  font:
    600 1.375rem / 1.6 ui-monospace,
    Menlo,
    monospace;
  text-align: start;
  text-wrap: wrap;
  word-break: break-all;
  -webkit-user-select: all;
  user-select: all;
}
