export const press = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

/** Taps a control in the app, and gives the in-app browser that it opens. */
export const handOff = async (page, name) => {
  const opened = page.waitForEvent('popup');
  await page
    .getByRole('button', { name, exact: true })
    .or(page.getByRole('link', { name, exact: true }))
    .first()
    .click();
  return opened;
};
