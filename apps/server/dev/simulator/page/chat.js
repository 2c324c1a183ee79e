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

function renderMessage({ direction, text, boldRanges, attachments }) {
  const item = createElement('li', { className: direction });
  item.append(...attachments.map(renderAttachment));
  let offset = 0;
  for (const { start, length } of boldRanges) {
    item.append(
      text.slice(offset, start),
      createElement('b', { textContent: text.slice(start, start + length) }),
    );
    offset = start + length;
  }
  item.append(text.slice(offset));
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
  await fetch('/messages', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(message),
  });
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
