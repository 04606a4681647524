import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const SERVER_BINARY = path.join(ROOT_DIRECTORY, 'dist/dev-server');
export const RECEIPT_IMAGE = path.join(__dirname, 'receipt.png');
