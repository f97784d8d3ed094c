// "Ruth" as SVG path data, with y = 0 on the baseline.
const SIGNATURE_PATH =
  'M48 4L74-104C150-132 146-58 72-54C100-50 102 4 128 0Q144-4 152-44C132 16 172 8 184-44C166 24 214 4 228-96' +
  'L214-20L220-60L198-56L244-64L220-58C196 50 290-60 284-104C280-136 258-60 252 0C276-70 298-44 292-16Q290 10 322-14';
const BASELINE_HEIGHT_RATIO = 0.7;

/** Runs in the page, and returns evenly spaced points along `pathData`. */
function samplePath(pathData) {
  const stepPx = 10;
  const path = document.createElementNS('http://www.w3.org/2000/svg', 'path');
  path.setAttribute('d', pathData);

  return Array.from({ length: path.getTotalLength() / stepPx }, (_, index) => {
    const { x, y } = path.getPointAtLength(index * stepPx);
    return { x, y };
  });
}

export async function drawSignature(phone) {
  const padBox = await phone.getByLabel('Signature pad').boundingBox();
  const points = await phone.evaluate(samplePath, SIGNATURE_PATH);
  const movePointer = ({ x, y }) =>
    phone.mouse.move(padBox.x + x, padBox.y + padBox.height * BASELINE_HEIGHT_RATIO + y);

  await movePointer(points[0]);
  await phone.mouse.down();
  for (const point of points) {
    await movePointer(point);
  }
  await phone.mouse.up();
}
