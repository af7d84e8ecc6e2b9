/** Returns the gateways of the development server and the tests. */
export function createFakeGateways() {
  return {};
}

export type FakeGateways = ReturnType<typeof createFakeGateways>;
