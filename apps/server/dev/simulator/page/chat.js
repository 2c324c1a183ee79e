const POLL_INTERVAL_MS = 1000;

const senderNameInput = document.querySelector('#sender-name');
const transcript = document.querySelector('#transcript');
const composer = document.querySelector('#composer');
const messageInput = document.querySelector('#message-text');

let renderedKey = '';

function getSenderId() {
  return `simulator:${senderNameInput.value.trim()}`;
}

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

function renderAttachment({ fileName, mimeType, base64 }) {
  const url = `data:${mimeType};base64,${base64}`;
  return mimeType.startsWith('image/')
    ? createElement('img', { src: url, alt: fileName })
    : createElement('a', { href: url, download: fileName, textContent: `${fileName}\n` });
}

function postJson(path, body) {
  const headers = { 'content-type': 'application/json' };
  return fetch(path, { method: 'POST', headers, body: JSON.stringify(body) });
}

function renderTextWithLinks(text) {
  return text.split(/(https?:\/\/\S+)/).map((segment, index) => {
    const isUrl = index % 2 === 1;
    return isUrl
      ? createElement('a', { href: segment, target: '_blank', textContent: segment })
      : segment;
  });
}

/** Stands in for the customer's wallet. The amount is editable, to try a wrong one. */
function renderTransferForm(address, instructionText) {
  const value = /(\d+\.\d+) USDC/.exec(instructionText)?.[1] ?? '';
  const amountInput = createElement('input', {
    value,
    ariaLabel: 'Amount in USDC',
    required: true,
  });
  const result = createElement('output');
  const form = createElement('form');
  form.append(amountInput, createElement('button', { textContent: 'Send test USDC' }), result);
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    const response = await postJson('/transfers', { address, amount: amountInput.value });
    result.textContent = (await response.json()).message;
  });
  return form;
}

function renderMessage({ direction, text, boldRanges, attachments }, index, messages) {
  const item = createElement('li', { className: direction });
  item.append(...attachments.map(renderAttachment));
  let offset = 0;
  for (const { start, length } of boldRanges) {
    item.append(
      ...renderTextWithLinks(text.slice(offset, start)),
      createElement('b', { textContent: text.slice(start, start + length) }),
    );
    offset = start + length;
  }
  item.append(...renderTextWithLinks(text.slice(offset)));
  if (direction === 'outgoing' && /^0x[0-9a-fA-F]{40}$/.test(text)) {
    item.append(renderTransferForm(text, messages[index - 1]?.text));
  }
  return item;
}

async function refreshTranscript() {
  const senderId = getSenderId();
  const response = await fetch(`/messages?${new URLSearchParams({ senderId })}`);
  const { items } = await response.json();
  const key = `${senderId}:${items.length}`;
  if (key === renderedKey) return;
  renderedKey = key;
  transcript.replaceChildren(...items.map(renderMessage));
  transcript.scrollTop = transcript.scrollHeight;
}

async function handleSubmit(event) {
  event.preventDefault();
  const message = {
    senderId: getSenderId(),
    senderName: senderNameInput.value,
    text: messageInput.value,
  };
  messageInput.value = '';
  await postJson('/messages', message);
  await refreshTranscript();
}

function handleKeyDown(event) {
  if (event.key !== 'Enter' || event.shiftKey) return;
  event.preventDefault();
  composer.requestSubmit();
}

composer.addEventListener('submit', handleSubmit);
messageInput.addEventListener('keydown', handleKeyDown);
setInterval(refreshTranscript, POLL_INTERVAL_MS);
await refreshTranscript();
