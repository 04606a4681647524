const FIRST_NUMBER = /\+?\d[\d\s().-]*/;

/** Returns the `tel:` URL of the first number in the free text `phone`, or null. */
export function getPhoneUrl(phone) {
  const [number] = FIRST_NUMBER.exec(phone) ?? [];
  return number ? `tel:${number.replace(/[^+\d]/g, '')}` : null;
}
