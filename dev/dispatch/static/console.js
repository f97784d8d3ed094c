const REFRESH_INTERVAL_MS = 1500;
const RESULT_DURATION_MS = 6000;

const overview = document.querySelector('main');
const resultText = document.querySelector('#result');
const connectionError = document.querySelector('#connection-error');

let overviewHtml = '';
let resultTimerId;

async function refreshOverview() {
  const response = await fetch('/overview').catch(() => null);
  connectionError.hidden = Boolean(response?.ok);
  if (!response?.ok) {
    return;
  }
  const html = await response.text();
  // Replacing a button between mouse down and mouse up would discard the click.
  if (html !== overviewHtml && !overview.matches(':active')) {
    overviewHtml = html;
    overview.innerHTML = html;
  }
}

async function pollOverview() {
  await refreshOverview().finally(() => setTimeout(pollOverview, REFRESH_INTERVAL_MS));
}

function showResult({ isSuccess, message }) {
  resultText.textContent = message;
  resultText.classList.toggle('error', !isSuccess);
  clearTimeout(resultTimerId);
  resultTimerId = setTimeout(() => resultText.replaceChildren(), RESULT_DURATION_MS);
}

/** Disables `button` during the request, so that a double click sends one. */
async function sendAction(button, url, fields) {
  button.disabled = true;
  try {
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(fields) });
    const { message } = await response.json();
    await refreshOverview();
    return { isSuccess: response.ok, message };
  } catch {
    return { isSuccess: false, message: 'No answer from the server.' };
  } finally {
    button.disabled = false;
  }
}

function openDialog(dialogId, fields) {
  const dialog = document.getElementById(dialogId);
  for (const [name, value] of Object.entries(fields)) {
    dialog.querySelector('form').elements[name].value = value;
  }
  dialog.querySelector('.error').replaceChildren();
  dialog.showModal();
}

async function handleClick(event) {
  const { action, dialog, fields } = event.target.dataset;
  if (dialog) {
    openDialog(dialog, JSON.parse(fields));
  } else if (action) {
    showResult(await sendAction(event.target, action, JSON.parse(fields)));
  }
}

async function handleSubmit(event) {
  const { target: form, submitter } = event;
  if (submitter.formMethod === 'dialog') {
    return;
  }
  event.preventDefault();
  const result = await sendAction(submitter, form.action, Object.fromEntries(new FormData(form)));
  if (result.isSuccess) {
    form.reset();
    form.closest('dialog').close();
    showResult(result);
  } else {
    form.querySelector('.error').textContent = result.message;
  }
}

overview.addEventListener('click', handleClick);
document.addEventListener('submit', handleSubmit);
pollOverview();
