import { screen } from '@testing-library/react-native';
import { createErrorResponse, createNoContentResponse } from '../../test/fakeApi';
import { fillField, pressButton } from '../../test/interactions';
import { createAppliances, KITCHEN_OVEN, NO_LINK, OFFLINE_OVEN } from '../../test/ovenFixtures';
import { renderScreen } from '../../test/renderScreen';
import { LinkOvensScreen } from './LinkOvensScreen';
import { OvenSection } from './OvenSection';

describe('OvenSection', () => {
  test.each([
    ['Not enabled on this Sorrel server', { ...NO_LINK, isEnabled: false }],
    ['No ovens found yet', createAppliances([])],
    ['Online', createAppliances()],
    ['Offline', createAppliances([OFFLINE_OVEN])],
    ['Bosch · Remote start is off', createAppliances([{ ...KITCHEN_OVEN, isRemoteStartEnabled: false }])],
    ["Can't reach Home Assistant", createAppliances([OFFLINE_OVEN], 'unreachable')],
    ['Oven link expired', createAppliances([OFFLINE_OVEN], 'expired')],
  ])('shows "%s"', async (expectedText, appliances) => {
    renderScreen(OvenSection, { api: { 'GET /appliances': () => appliances } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('offers a retry after a failed request', async () => {
    const api = {};
    renderScreen(OvenSection, { api });
    await screen.findByText("Couldn't load your ovens");
    api['GET /appliances'] = () => NO_LINK;

    await pressButton('Try again');

    expect(await screen.findByText('Link your ovens')).toBeOnTheScreen();
  });

  test('unlinks after a confirmation', async () => {
    const api = {
      'GET /appliances': () => createAppliances(),
      'DELETE /appliance-link': createNoContentResponse,
    };
    renderScreen(OvenSection, { api });

    await pressButton('Unlink ovens');
    await pressButton('Unlink');

    expect(await screen.findByText('Link your ovens')).toBeOnTheScreen();
    expect(screen.getByText('Ovens unlinked')).toBeOnTheScreen();
  });
});

describe('LinkOvensScreen', () => {
  test('sends nothing without a token', async () => {
    const { requests } = renderScreen(LinkOvensScreen, { params: { address: 'https://home.example' } });

    await pressButton('Link Home Assistant');

    expect(screen.getByText('Paste your access token')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test.each([
    ['address_not_allowed', /This address isn't allowed yet/],
    ['token_rejected', /didn't accept the token/],
  ])('shows %s and keeps the input', async (code, expectedMessage) => {
    renderScreen(LinkOvensScreen, { api: { 'PUT /appliance-link': () => createErrorResponse(409, code) } });
    await fillField('Home Assistant address', 'home.example');
    await fillField('Access token', 'token');

    await pressButton('Link Home Assistant');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('home.example')).toBeOnTheScreen();
  });
});
