import { cleanupAsync } from '@testing-library/react-native';
import { stopAllServers } from '../support/server';

afterEach(async () => {
  await cleanupAsync();
  await stopAllServers();
});
