:root {
  color-scheme: light dark;
  --page: #ffffff;
  --card: #ffffff;
  --quiet: #f5f3ff;
  --line: #e8eaf5;
  --field-line: #858ba3;
  --primary: #111827;
  --muted: #5f6675;
  --accent: #4a3fd8;
  --accent-solid: #5b4cf0;
  --success: #047857;
  --success-wash: #ecfdf5;
  --danger: #b91c1c;
  --danger-wash: #fef2f2;
  --info: #1d4ed8;
  --info-wash: #eff6ff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b0b12;
    --card: #141625;
    --quiet: #1b1e31;
    --line: #262b40;
    --field-line: #6e7491;
    --primary: #f2f3f8;
    --muted: #a7adc6;
    --accent: #a69cff;
    --success: #34d399;
    --success-wash: #0f2e22;
    --danger: #f87171;
    --danger-wash: #3a1216;
    --info: #60a5fa;
    --info-wash: #10233d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--primary);
  font:
    500 0.9375rem/1.7 'Hiragino Sans',
    'Noto Sans JP',
    'Noto Sans CJK JP',
    sans-serif;
  overflow-wrap: anywhere;
}

body > header {
  padding: 16px;
  border-bottom: 1px solid var(--line);
  color: var(--accent);
  font-size: 1rem;
  font-weight: 700;
  text-align: center;
}

main,
form,
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

main {
  max-width: 640px;
  margin: 0 auto;
  padding: 24px 16px 48px;
}

h1 {
  font-size: 1.25rem;
  line-height: 1.5;
}
h2,
h3 {
  font-size: 1rem;
}
a {
  color: var(--accent);
}

.muted {
  color: var(--muted);
  font-size: 0.8125rem;
}
.multiline {
  white-space: pre-wrap;
}

.card {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 6px #0000000f;
}

.notice {
  padding: 12px;
  border-radius: 12px;
  background: var(--info-wash);
  color: var(--info);
}
.notice.success {
  background: var(--success-wash);
  color: var(--success);
}
.notice.danger {
  background: var(--danger-wash);
  color: var(--danger);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 56px;
  padding: 8px 20px;
  border: 0;
  border-radius: 18px;
  background: var(--accent-solid);
  color: #ffffff;
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  min-height: 48px;
  background: var(--quiet);
  color: var(--accent);
}
.button.danger {
  min-height: 48px;
  background: var(--danger-wash);
  color: var(--danger);
}
.button:active {
  opacity: 0.7;
}

h3 {
  margin: 8px 0 -8px;
  color: var(--accent);
  font-size: inherit;
}
dd + dt {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--line);
}

label {
  display: flex;
  flex-direction: column;
  gap: 6px;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 700;
}

input,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 10px 12px;
  border: 1px solid var(--field-line);
  border-radius: 12px;
  background: var(--card);
  color: var(--primary);
  font: inherit;
  /* iOS zooms in on a field whose text is smaller than 16px. */
  font-size: 1rem;
  font-weight: 500;
}
input.code {
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 0.3em;
  text-align: center;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

details.card {
  display: block;
  padding-block: 0;
}
details form {
  padding-bottom: 16px;
}
summary {
  padding: 14px 0;
  font-weight: 700;
  cursor: pointer;
}

.signature {
  width: 100%;
  max-width: 240px;
  border-radius: 12px;
  background: var(--quiet);
  fill: none;
  stroke: var(--primary);
  stroke-linecap: round;
  stroke-linejoin: round;
}
form .signature {
  max-width: none;
  border: 1px dashed var(--accent);
  cursor: crosshair;
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
}
