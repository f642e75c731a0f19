:root {
  --background: #f9fafb;
  --surface: #ffffff;
  --surface-muted: #f3f4f6;
  --border-subtle: #eef0f3;
  --border: #e5e7eb;
  --border-control: #868f9d;
  --text-primary: #111827;
  --text-secondary: #666d7b;
  --primary: #fa8c4c;
  --on-primary: #111827;
  --primary-text: #bc4805;
  --primary-container: #fff0e5;
  --no-sale-text: #581c87;
  --no-sale-fill: #f3e8ff;
  --void-text: #b0177a;
  --void-fill: #fce7f3;
  --refund-text: #1d4ed8;
  --refund-fill: #dbeafe;
  --override-text: #155e75;
  --override-fill: #cffafe;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #0b0f19;
    --surface: #161d2b;
    --surface-muted: #1f2937;
    --border-subtle: #252f3f;
    --border: #374151;
    --border-control: #6b7280;
    --text-primary: #f9fafb;
    --text-secondary: #9ca3af;
    --primary-text: #fb9d66;
    --primary-container: #33231b;
    --no-sale-text: #c084fc;
    --no-sale-fill: #2e1a4d;
    --void-text: #f472b6;
    --void-fill: #42152f;
    --refund-text: #93c5fd;
    --refund-fill: #172b54;
    --override-text: #a5f3fc;
    --override-fill: #0c3440;
  }
}

.no-sale {
  --flag-text: var(--no-sale-text);
  --flag-fill: var(--no-sale-fill);
}
.void {
  --flag-text: var(--void-text);
  --flag-fill: var(--void-fill);
}
.refund {
  --flag-text: var(--refund-text);
  --flag-fill: var(--refund-fill);
}
.override {
  --flag-text: var(--override-text);
  --flag-fill: var(--override-fill);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}
html {
  background: var(--background);
  color: var(--text-primary);
  font-family: -apple-system, BlinkMacSystemFont, Inter, 'Segoe UI', Roboto, system-ui, sans-serif;
  -webkit-text-size-adjust: 100%;
}
body {
  font-size: 0.875rem;
  font-weight: 500;
  line-height: 1.4;
  overflow-wrap: anywhere;
}
h1 {
  margin: 2px 0 4px;
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}
h2 {
  font-size: inherit;
}
ul,
ol {
  list-style: none;
}
b {
  font-weight: 600;
}
strong {
  font-weight: 700;
}
code {
  font-family: ui-monospace, Menlo, Consolas, monospace;
  font-size: 0.95em;
}
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
}
button:enabled {
  cursor: pointer;
}

.secondary,
.caption,
.overline,
dt {
  color: var(--text-secondary);
}
.caption,
dt {
  font-size: 0.75rem;
  font-weight: 500;
}
.overline {
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.nowrap {
  white-space: nowrap;
}
.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}
