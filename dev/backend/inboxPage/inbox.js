/* global document */
const POLL_INTERVAL_MS = 1000;
const CHANNEL_NAMES = { email: 'E-mail', sms: 'SMS' };

const statusElement = document.querySelector('#status');
const listElement = document.querySelector('#messages');
const messageTemplate = document.querySelector('#message-template');
let renderedJson;

function renderMessage({ channel, to, subject, text, signInCode, receivedAt }) {
  const item = messageTemplate.content.cloneNode(true);
  item.querySelector('.channel').textContent = CHANNEL_NAMES[channel];
  item.querySelector('.recipient').textContent = to;
  item.querySelector('time').textContent = new Date(receivedAt).toLocaleTimeString();
  item.querySelector('h2').textContent = subject;
  item.querySelector('.text').textContent = text;
  item.querySelector('.code').textContent = signInCode;
  return item;
}

async function refreshMessages() {
  try {
    const json = await (await fetch('messages')).text();
    // Rendering an unchanged list would clear the user's text selection.
    if (json === renderedJson) return;
    renderedJson = json;
    const messages = JSON.parse(json);
    listElement.replaceChildren(...messages.map(renderMessage));
    statusElement.textContent = messages.length
      ? 'Every e-mail and SMS that the server sends, newest first.'
      : 'No messages yet. Ask for a sign-in code in the app or the console.';
  } catch {
    renderedJson = undefined;
    statusElement.textContent = 'The inbox is not running. Start it with "npm run dev".';
  } finally {
    setTimeout(refreshMessages, POLL_INTERVAL_MS);
  }
}

await refreshMessages();
