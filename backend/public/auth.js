// Optional enhancements: every page works without this script.

for (const toggle of document.querySelectorAll('.password-toggle')) {
  const input = document.getElementById(toggle.getAttribute('aria-controls'));
  toggle.hidden = false;
  toggle.addEventListener('click', () => {
    const isMasked = input.type === 'password';
    input.type = isMasked ? 'text' : 'password';
    toggle.textContent = isMasked ? 'Hide' : 'Show';
  });
}

// A second submission would discard the first response, which holds the only copy of the recovery code.
for (const form of document.forms) {
  const submitButton = form.querySelector('.button');
  form.addEventListener('submit', () => (submitButton.disabled = true));
  form.addEventListener('input', () => (submitButton.disabled = false));
  window.addEventListener('pageshow', () => (submitButton.disabled = false));
}

// The clipboard API exists only in a secure context.
const copyButton = document.getElementById('copy-code');
if (copyButton && navigator.clipboard) {
  copyButton.hidden = false;
  copyButton.addEventListener('click', async () => {
    await navigator.clipboard.writeText(document.getElementById('recovery-code').textContent);
    copyButton.textContent = 'Copied';
  });
}
