export async function pressButton(container, name) {
  await container.getByRole('button', { name, exact: true }).click();
}

/** Waits until the button `name` is visible and enabled. */
export async function waitForButton(container, name) {
  await container.getByRole('button', { name, exact: true, disabled: false }).waitFor();
}

/** Excludes the screens below the current one, which stay in the document. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function getTripCard(dispatchPage, tripId) {
  return dispatchPage.getByRole('article', { name: `Trip ${tripId}` });
}

function getDriverCard(dispatchPage, driver) {
  return dispatchPage.getByRole('article', { name: /^Driver/ }).filter({ hasText: driver.id });
}

export async function signIn(phone, { username, password }) {
  await phone.getByRole('textbox', { name: /^Username/ }).fill(username);
  await phone.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(phone, 'Sign in');
}

/** Goes online for the first time, which passes through the permissions primer. */
export async function startShift(phone) {
  await pressButton(phone, 'GO ONLINE');
  await pressButton(phone, 'Continue');
  await getVisibleText(phone, 'Online–Available').waitFor();
}

/** Offers a new trip from the dispatch console, and returns the trip's id. */
export async function pushOffer(dispatchPage, driver, kindLabel) {
  await pressButton(getDriverCard(dispatchPage, driver), kindLabel);
  const resultText = await dispatchPage.getByText(/^Offered trip/).textContent();
  return resultText.match(/T-\w+/)[0];
}

/** Signs in, goes online and accepts a new trip. Returns the trip's id. */
export async function startTrip({ phone, dispatchPage, driver }, kindLabel = 'Medical') {
  await signIn(phone, driver);
  await startShift(phone);
  const tripId = await pushOffer(dispatchPage, driver, kindLabel);
  await pressButton(phone, 'Accept');
  await waitForButton(phone, 'Arrived at pickup');
  return tripId;
}

export async function pressStageButtons(phone) {
  await pressButton(phone, 'Arrived at pickup');
  await pressButton(phone, 'Passenger on board');
  await pressButton(phone, 'Completed');
}
