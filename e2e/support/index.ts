export { expect } from '@playwright/test';
export { KNOWN_BARCODE, UNKNOWN_BARCODE } from '../../dev/fakes/fakeDevice';
export { createApiClient } from './api';
export { captureScreen } from './captureScreen';
export { readFakeDevice } from './device';
export { test } from './fixtures';
export { addMember, createEmail, createOwner, createRows, createUser, logIn } from './users';
export type { TestMember, TestUser } from './users';
