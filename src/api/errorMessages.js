const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';
const FALLBACK_FIELD_MESSAGE = 'Check this value';

const MESSAGES = {
  offline: "You're offline",
  timeout: 'The server is taking too long. Please try again.',
  unreachable: "Can't reach the server. Check your connection and try again.",
  suspended:
    "The server's answer didn't arrive. Retry on another connection instead of entering this again.",
  storage_failed: "Couldn't save on this phone. Free up space and try again.",
  invalid_credentials: 'Wrong email or password.',
  account_disabled: 'This account is disabled. Contact your admin.',
  unauthenticated: 'Your session has ended. Please sign in again.',
  forbidden: "You don't have permission to do this. Contact your admin.",
  own_record: 'Another admin must decide on what you created.',
  not_found: 'This item is no longer available.',
  stale_record: 'This item was already updated',
  already_exists: 'This already exists.',
  too_large: 'This is too large to send.',
  invalid_request: 'Some details need correcting.',
  validation_failed: 'Some details need correcting.',
  price_changed: 'Prices have changed since this order was written.',
  vehicle_changed:
    'Your vehicle has changed. Check it and the odometer reading.',
  unsupported_file: "This kind of file isn't supported.",
  file_missing: 'The photo is no longer on this phone. Attach it again.',
  update_required: 'Update Tillbook to continue.',
  invalid_code:
    'This code is wrong or has expired. Check it, or ask for a new one.',
  last_superadmin: 'The company needs at least one active superadmin.',
  too_many_attempts: 'Too many attempts. Try again in a few minutes.',
  internal_error: 'The server had a problem. Please try again.',
  unavailable: 'The server is busy. Please try again shortly.',
};

const FIELD_MESSAGES = {
  required: 'This is required',
  too_short: 'This is too short',
  too_long: 'This is too long',
  too_small: 'This is too low',
  too_large: 'This is too high',
  too_many_decimals: 'Use fewer decimal places',
  not_found: 'This is no longer available',
  inactive: 'This has been deactivated',
  duplicate: 'This is already in use',
  incorrect: 'This is incorrect',
  not_allowed: "This isn't allowed",
  date_in_future: "The date can't be in the future",
  date_too_old: 'The date is more than 90 days ago',
  odometer_too_low: "The reading is below the vehicle's last reading",
  odometer_too_high: 'The reading is more than 20,000 km above the last one',
  no_vehicle: 'No vehicle assigned — contact admin',
};

// Keyed by the last segment of the field's path, then the code.
const SPECIFIC_FIELD_MESSAGES = {
  'email.duplicate': 'Another user has this email',
  'email.invalid': 'Enter a valid email address',
  'password.too_short': 'Use at least 8 characters',
  'newPassword.too_short': 'Use at least 8 characters',
  'currentPassword.incorrect': 'This is not your current password',
  'dealerId.required': 'Choose a dealer',
  'dealerId.inactive': 'This dealer has been deactivated',
  'dealerId.not_found': 'This dealer is no longer available',
  'productId.inactive': 'This product has been deactivated',
  'productId.not_found': 'This product is no longer available',
  'lines.required': 'Add at least one product',
  'qty.too_small': 'The quantity must be more than 0',
  'qty.too_large': 'The quantity is too high',
  'dealerId.not_allowed': "The dealer can't be changed on this record",
  'orderId.not_found': 'The linked order is no longer available',
  'orderId.invalid': 'The linked order is for another dealer',
  'orderId.not_allowed': 'The linked order is still a draft',
  'vehicleId.inactive': 'Your vehicle has been deactivated',
  'amount.required': 'Enter the amount',
  'reference.required': 'Enter the reference number',
  'subcategories.required': 'Choose at least one kind of work',
  'registration.duplicate': 'Another vehicle has this registration',
  'reason.too_short': 'Use at least 5 characters',
  'reason.too_long': 'Use at most 300 characters',
};

function getFieldMessage({ field, code }) {
  const fieldName = field.split('.').pop();
  return (
    SPECIFIC_FIELD_MESSAGES[`${fieldName}.${code}`] ??
    FIELD_MESSAGES[code] ??
    FALLBACK_FIELD_MESSAGE
  );
}

/** Returns the text that users see for any error. */
export function getErrorMessage(error) {
  return MESSAGES[error?.code] ?? FALLBACK_MESSAGE;
}

/** Returns the text for each refused field, keyed by its dotted path, such as `lines.0.qty`. */
export function getFieldErrors(error) {
  return Object.fromEntries(
    (error?.fieldErrors ?? []).map(fieldError => [
      fieldError.field,
      getFieldMessage(fieldError),
    ]),
  );
}
