/* The account linking page. The colors are those of theme/colors.ts. */
@font-face {
  font-family: Fraunces;
  font-weight: 700;
  font-display: swap;
  src: url('Fraunces-Bold.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  font-display: swap;
  src: url('PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  font-display: swap;
  src: url('PlusJakartaSans-Bold.ttf');
}

:root {
  --background: #faf7f2;
  --surface: #ffffff;
  --outline: #8f847c;
  --foreground: #1c1512;
  --foreground-muted: #6e635c;
  --primary: #b04e24;
  --primary-subtle: #fff0e8;
  --on-primary: #ffffff;
  --danger: #b23636;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #17120f;
    --surface: #231c18;
    --outline: #857970;
    --foreground: #f6f0e9;
    --foreground-muted: #b5aaa1;
    --primary: #ee9268;
    --primary-subtle: #3a2419;
    --on-primary: #1c1512;
    --danger: #f29191;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  padding: calc(env(safe-area-inset-top) + 28px) 20px calc(env(safe-area-inset-bottom) + 28px);
  background: var(--background);
  color: var(--foreground);
  font:
    0.9375rem/1.5 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
}

main,
form,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

main {
  gap: 16px;
  max-width: 420px;
  margin: auto;
}

h1,
.brand {
  font:
    700 1.875rem/1.2 Fraunces,
    Georgia,
    serif;
}

p {
  color: var(--foreground-muted);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 12px;
  color: var(--primary);
  font-size: 1.25rem;
}

.brand::before {
  content: '';
  width: 32px;
  height: 32px;
  background: currentColor;
  mask: url('sorrel-leaf.svg') center / contain;
}

.card {
  gap: 12px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 2px 10px rgb(28 21 18 / 6%);
}

li {
  display: flex;
  align-items: baseline;
  gap: 12px;
  counter-increment: step;
}

li::before {
  content: counter(step);
  flex: none;
  width: 1.75rem;
  border-radius: 50%;
  background: var(--primary-subtle);
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 1.75rem;
  text-align: center;
}

form {
  gap: 8px;
  margin-top: 4px;
}

label {
  font-size: 0.8125rem;
  font-weight: 700;
}

input {
  min-height: 60px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 0.15em;
  text-align: center;
  text-transform: uppercase;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

button,
a {
  display: grid;
  place-items: center;
  border-radius: 26px;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

button {
  min-height: 52px;
  margin-top: 12px;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
}

a {
  min-height: 44px;
  margin-top: -8px;
  color: var(--primary);
  text-decoration: none;
}

button:active,
a:active {
  opacity: 0.7;
}

.error,
.note,
code {
  font-size: 0.8125rem;
}

.error {
  color: var(--danger);
}

main > .note {
  text-align: center;
}

code {
  overflow-wrap: anywhere;
}
