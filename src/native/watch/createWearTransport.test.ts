import { createWearTransport } from './createWearTransport';

const NEARBY_NODE = { id: 'a', isNearby: true };
const RELAYED_NODE = { id: 'a', isNearby: false };

function createDataLayer(connectedNodes, appNodes) {
  return {
    hasPlayServices: () => true,
    startListening: jest.fn(),
    listConnectedNodes: async () => connectedNodes,
    listAppNodes: async () => appNodes,
    sendMessage: jest.fn(),
  };
}

test('reports a relayed node as out of range', async () => {
  const transport = createWearTransport(createDataLayer([RELAYED_NODE], [RELAYED_NODE]));

  expect(await transport.getConnection()).toBe('outOfRange');
});

test('reports no watch while the data layer is unavailable', async () => {
  const rejectCall = () => Promise.reject(new Error('API_UNAVAILABLE'));
  const dataLayer = {
    ...createDataLayer([], []),
    listConnectedNodes: rejectCall,
    listAppNodes: rejectCall,
  };

  expect(await createWearTransport(dataLayer).getConnection()).toBe('noWatch');
});

test('does not use the data layer without Play services', async () => {
  const dataLayer = { ...createDataLayer([], []), hasPlayServices: () => false };

  await createWearTransport(dataLayer).getConnection();

  expect(dataLayer.startListening).not.toHaveBeenCalled();
});

test('sends to the nearby node that has the app', async () => {
  const appNode = { id: 'b', isNearby: true };
  const dataLayer = createDataLayer([NEARBY_NODE, appNode], [appNode]);

  await createWearTransport(dataLayer).sendMessage('text');

  expect(dataLayer.sendMessage.mock.calls).toEqual([['b', 'text']]);
});

test('sends nothing once the node is reachable only through a relay', async () => {
  const nodes = [NEARBY_NODE];
  const dataLayer = createDataLayer(nodes, nodes);
  const transport = createWearTransport(dataLayer);
  await transport.getConnection();

  nodes[0] = RELAYED_NODE;

  await expect(transport.sendMessage('text')).rejects.toThrow('No Wear OS node is nearby');
  expect(dataLayer.sendMessage).not.toHaveBeenCalled();
});
