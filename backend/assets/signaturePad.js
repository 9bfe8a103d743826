/* global document, DOMPoint */
const form = document.getElementById('sign');
const pad = form.querySelector('svg');
const { signatureImage, signerName, clear } = form.elements;
const { width, height } = pad.viewBox.baseVal;

const clampCoordinate = (value, max) => Math.round(Math.min(Math.max(value, 0), max));

function setPath(path) {
  signatureImage.value = path;
  pad.querySelector('path').setAttribute('d', path);
}

function formatPoint({ clientX, clientY }) {
  const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(pad.getScreenCTM().inverse());
  return `${clampCoordinate(x, width)} ${clampCoordinate(y, height)}`;
}

pad.addEventListener('pointerdown', (event) => {
  if (!event.isPrimary) return;
  event.preventDefault();
  pad.setPointerCapture(event.pointerId);
  const point = formatPoint(event);
  setPath(`${signatureImage.value}M${point}L${point}`);
});

pad.addEventListener('pointermove', (event) => {
  if (event.isPrimary && pad.hasPointerCapture(event.pointerId)) {
    setPath(`${signatureImage.value}L${formatPoint(event)}`);
  }
});

clear.addEventListener('click', () => setPath(''));

// Enter would submit the form, and only the button expresses consent.
signerName.addEventListener('keydown', (event) => {
  if (event.key === 'Enter' && !event.isComposing) event.preventDefault();
});
