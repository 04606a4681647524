import { mountApp } from '../../test/mountApp';
import { createNodeServices } from './createNodeServices';

/** Starts the app on a new phone that talks to `server`. */
export async function launchApp(server, { signedInAs, services } = {}) {
  const phone = await mountApp(createNodeServices(server, services));
  if (signedInAs) {
    await phone.signIn(signedInAs);
  }
  return phone;
}
