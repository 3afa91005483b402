import { html } from './html'

export const PAGE_STYLES = html`<style>
  :root {
    --background: #12100d;
    --glow: #3d2a10;
    --sunken: #0f0d0a;
    --panel: #1b1814;
    --text: #f4efe6;
    --secondary: #b3a894;
    --accent: #ffa028;
    --on-accent: #241705;
    --success: #58d68a;
    --danger: #ff7a5c;
    --line: rgb(255 240 214 / 8%);
    color-scheme: dark;
  }
  * {
    box-sizing: border-box;
  }
  html {
    background: radial-gradient(130% 22rem at 50% 0, var(--glow), transparent) no-repeat
      var(--background);
    color: var(--text);
    font:
      100%/1.65 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  body {
    max-width: 42rem;
    margin: 0 auto;
    padding: 12px 20px 32px;
  }
  header,
  nav {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0 20px;
  }
  header {
    justify-content: space-between;
  }
  header strong {
    color: var(--accent);
    font-size: 1.25rem;
    letter-spacing: -0.02em;
  }
  header a,
  nav a {
    display: inline-flex;
    align-items: center;
    min-width: 44px;
    min-height: 44px;
  }
  footer {
    margin-top: 36px;
    padding-top: 12px;
    border-top: 1px solid var(--line);
    font-size: 0.875rem;
  }
  h1 {
    margin: 24px 0 12px;
    font-size: 1.75rem;
    line-height: 1.2;
    letter-spacing: -0.02em;
  }
  h2 {
    margin: 32px 0 8px;
    font-size: 1.125rem;
    line-height: 1.35;
  }
  p {
    margin: 0 0 12px;
    color: var(--secondary);
  }
  a {
    color: var(--accent);
    text-underline-offset: 3px;
  }
  a[aria-current='page'] {
    color: var(--text);
    text-decoration: none;
  }
  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
  .summary {
    color: var(--text);
  }
  .card {
    margin-top: 20px;
    padding: 20px;
    border: 1px solid var(--line);
    border-radius: 17px;
    background: var(--panel);
  }
  .card h2 {
    margin-top: 0;
  }
  .card > :last-child {
    margin-bottom: 0;
  }
  .notice {
    background: rgb(255 160 40 / 13%);
  }
  .notice p {
    color: var(--text);
  }
  .success {
    color: var(--success);
  }
  .error {
    margin: 8px 0 0;
    color: var(--danger);
  }
  label {
    display: block;
    margin-bottom: 6px;
    font-weight: 600;
  }
  input,
  button {
    width: 100%;
    min-height: 50px;
    padding: 10px 14px;
    border-radius: 14px;
    font: inherit;
  }
  input {
    border: 1px solid var(--secondary);
    background: var(--sunken);
    color: var(--text);
  }
  button {
    margin-top: 16px;
    border: 0;
    background: var(--accent);
    color: var(--on-accent);
    font-weight: 700;
    cursor: pointer;
  }
  button:active {
    opacity: 0.8;
  }
  button.destructive {
    background: var(--danger);
  }
  .confirmation {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 44px;
    margin: 16px 0 0;
    font-weight: 400;
  }
  .confirmation input {
    flex: none;
    width: 24px;
    min-height: 24px;
    margin: 0;
    accent-color: var(--accent);
  }
  .restart {
    display: block;
    margin-top: 8px;
    padding: 10px;
    text-align: center;
  }
</style>`
