import { findSendBlocker, fitSettingToOven } from './ovens';

const SETTING = { program: 'fan', tempC: 200, minutes: 20 };
const OVEN = {
  status: 'idle',
  isRemoteStartEnabled: true,
  programs: [
    { program: 'fan', range: { minC: 50, maxC: 240, stepC: 5 } },
    { program: 'conventional', range: null },
  ],
};

test.each([
  [200, 200],
  [260, 240],
  [40, 50],
  [178, 180],
])('fits %i °C to the range as %i °C', (tempC, expectedTempC) => {
  expect(fitSettingToOven({ ...SETTING, tempC }, OVEN)).toEqual({ ...SETTING, tempC: expectedTempC });
});

test("does not apply another program's range", () => {
  expect(fitSettingToOven({ ...SETTING, program: 'conventional', tempC: 260 }, OVEN).tempC).toBe(260);
});

test.each([
  [null, {}, {}],
  ['oven_offline', {}, { status: 'offline', programs: [] }],
  ['oven_error', {}, { status: 'error' }],
  ['oven_busy', {}, { status: 'running' }],
  ['oven_busy', {}, { status: 'waiting' }],
  ['remote_start_disabled', {}, { isRemoteStartEnabled: false, programs: [] }],
  ['program_unsupported', { program: 'grill' }, {}],
  ['duration_unsupported', { minutes: 721 }, {}],
])('finds the blocker %s for %j and the oven %j', (expectedBlocker, setting, oven) => {
  expect(findSendBlocker({ ...SETTING, ...setting }, { ...OVEN, ...oven })).toBe(expectedBlocker);
});
