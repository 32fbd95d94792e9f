// The HTML of account deletion on the web. It needs no script, and each form posts to its own URL.

import {
  ONE_TIME_CODE_LENGTH,
  ONE_TIME_CODE_LIFETIME_MIN,
} from '@shoreline/shared';

const STYLE_SHEET = `
  :root { color-scheme: light dark; --page: #F3F5F9; --card: #FFF; --text: #0B1426; --link: #0A41B5; --danger: #961111; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #090E1A; --card: #151C2D; --text: #F5F7FC; --link: #9DBEFF; --danger: #FFB0A8; }
  }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--page); color: var(--text); font: 1.125rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
  header { background: #0A2A7A; color: #FFF; border-bottom: 6px solid #FFD23F; font-size: 1.5rem; font-weight: 800; }
  header p, main { max-width: 36rem; margin: 0 auto; padding: 1rem; }
  h1 { font-size: 2rem; line-height: 1.2; }
  h2 { font-size: 1.2rem; margin: 1.5rem 0 0; }
  a { display: inline-block; padding: 0.75rem 0; color: var(--link); }
  form { display: grid; gap: 0.75rem; padding: 1rem; border-radius: 22px; background: var(--card); }
  input, button { width: 100%; min-height: 56px; padding: 0 1rem; border-radius: 16px; font: inherit; }
  input { border: 2px solid #737F96; background: none; color: inherit; }
  button { border: 0; background: var(--link); color: var(--card); cursor: pointer; }
  button.danger { background: var(--danger); }
  label, button, #error { font-weight: 700; }
  #error { margin: 0; color: var(--danger); }
  :focus-visible { outline: 3px solid var(--link); outline-offset: 2px; }`;

const SUBSCRIPTION_SECTION = `
  <h2>Cancel your subscription in the store</h2>
  <p>If you subscribe, deleting your account does not stop the payments. Cancel in Google Play or the App Store.</p>`;

const CONSEQUENCES_SECTION = `
  <h2>What is deleted</h2>
  <p>Your e-mail address, password, saved places, notes, recent destinations, settings and subscription record, at once and for good.</p>
  ${SUBSCRIPTION_SECTION}`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** A screen reader reads the title first, so it starts with `errorMessage`. */
function renderPage(
  heading: string,
  content: string,
  errorMessage = ''
): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(errorMessage)} ${heading}</title>
<style>${STYLE_SHEET}</style>
<header><p>Shoreline</p></header>
<main><h1>${heading}</h1>${content}</main>
</html>`;
}

function renderField(
  label: string,
  attributes: string,
  errorMessage?: string
): string {
  const input = errorMessage
    ? `<input id="field" required ${attributes} aria-invalid="true" aria-describedby="error">
       <p id="error" role="alert">${escapeHtml(errorMessage)}</p>`
    : `<input id="field" required ${attributes}>`;
  return `<label for="field">${label}</label>${input}`;
}

export function renderEmailPage(email: string, errorMessage?: string): string {
  const attributes = `name="email" type="email" autocomplete="email" value="${escapeHtml(email)}"`;
  return renderPage(
    'Delete your Shoreline account',
    `<p>You don’t need the app. We’ll e-mail you a code to check that the account is yours.</p>
    <form method="post">
      ${renderField('E-mail', attributes, errorMessage)}
      <button>Send code</button>
    </form>${CONSEQUENCES_SECTION}`,
    errorMessage
  );
}

export function renderCodePage(email: string, errorMessage?: string): string {
  const attributes =
    'name="code" inputmode="numeric" autocomplete="one-time-code"';
  return renderPage(
    'Check your e-mail',
    `<p>If <strong>${escapeHtml(email)}</strong> has an account, we sent it a ${ONE_TIME_CODE_LENGTH}-digit code. It works for ${ONE_TIME_CODE_LIFETIME_MIN} minutes. Deleting can’t be undone.</p>
    <form method="post">
      <input type="hidden" name="email" value="${escapeHtml(email)}">
      ${renderField('Deletion code', attributes, errorMessage)}
      <button class="danger">Delete my account</button>
    </form>
    <a href="?">Start again for a new code</a>${CONSEQUENCES_SECTION}`,
    errorMessage
  );
}

export function renderDeletedPage(): string {
  return renderPage(
    'Your account is deleted',
    `<p>Your data is gone from Shoreline. A phone erases its copy when the app next connects.</p>${SUBSCRIPTION_SECTION}`
  );
}
