export const KITCHEN_OVEN = {
  id: 'kitchen',
  brand: 'Bosch',
  name: 'Kitchen oven',
  online: true,
  status: 'idle',
  isRemoteStartEnabled: true,
  programs: [{ program: 'fan', range: { minC: 30, maxC: 230, stepC: 5 } }],
};

export const OFFLINE_OVEN = {
  ...KITCHEN_OVEN,
  id: 'steam',
  name: 'Steam oven',
  online: false,
  status: 'offline',
};

export const NO_LINK = { isEnabled: true, link: null, items: [] };

/** Returns a response of `GET /appliances`. */
export function createAppliances(items = [KITCHEN_OVEN], status = 'active') {
  return { isEnabled: true, link: { accountRef: 'https://home.example', status }, items };
}
