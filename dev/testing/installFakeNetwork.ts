// Replaces React Native's networking globals. Import this before any module that imports axios.
import type * as FakeNetwork from '../fakes/native/fakeNetwork';

// axios checks that the global exists when it is loaded, and fakeNetwork loads axios.
Object.assign(globalThis, {XMLHttpRequest: Object});
const {FakeWebSocket, FakeXmlHttpRequest} = jest.requireActual<
  typeof FakeNetwork
>('../fakes/native/fakeNetwork');
Object.assign(globalThis, {
  XMLHttpRequest: FakeXmlHttpRequest,
  WebSocket: FakeWebSocket,
});
