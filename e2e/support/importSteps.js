/** Opens the import of `resource` ('dealers' or 'products') from an admin's More tab. */
export function openImport(app, resource) {
  return app.openFromMore(
    new RegExp(`^${resource}`, 'i'),
    `Import ${resource}`,
  );
}

/** Presses `buttonName`, and answers the file dialog with `file`: a path or Playwright's file payload. */
export async function chooseFile(
  { page, app },
  file,
  buttonName = 'Choose file',
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.press(buttonName),
  ]);
  await chooser.setFiles(file);
}

export function chooseCsvFile(
  driver,
  lines,
  { name = 'dealers.csv', buttonName } = {},
) {
  const buffer = Buffer.from(lines.join('\r\n'));
  return chooseFile(driver, { name, mimeType: 'text/csv', buffer }, buttonName);
}
